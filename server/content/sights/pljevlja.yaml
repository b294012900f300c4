- id: osm-way-241217010
  subcategory: mosque
  lat: 43.35673
  lon: 19.35773
  town: pljevlja
  featured: true
  name:
    ru: Мечеть Хусейн-паши
    en: Husein-paša Mosque
    local: Husein-pašina džamija
  aliases:
    - Мечеть в Плевле
    - Хусейн-паша
    - Hussein Pasha Mosque
    - Pljevlja mosque
    - Хусеин-пашина џамија
  description:
    ru: >-
      Самая красивая мечеть Черногории стоит в центре шахтёрской Плевли. Под
      невысоким куполом стены сплошь расписаны цветами и строками Корана, а
      рядом взлетает тонкий, как карандаш, минарет.
    en: >-
      Montenegro’s most beautiful mosque stands in the centre of the mining town
      of Pljevlja. Under its low dome the walls are painted all over with
      flowers and lines from the Qur’an, and a pencil-thin minaret soars
      alongside.
  facts:
    - ru: >-
        Её построил во второй половине XVI века Хусейн-паша Болянич, уроженец
        соседнего села.
      en: >-
        Husein-paša Boljanić, born in a nearby village, built it in the second
        half of the 16th century.
    - ru: >-
        Минарет высотой 42 м возвели после того, как в 1911 году в прежний
        ударила молния.
      en: The 42 m minaret replaced one struck by lightning in 1911.
    - ru: В мечети хранится рукописный Коран с золочёными миниатюрами.
      en: It keeps a handwritten Qur’an with gilded illumination.
  tip:
    ru: Заходите между молитвами и снимайте обувь; женщинам нужен платок.
    en: Visit between prayers and take off your shoes; women need a headscarf.

- id: osm-node-782798995
  subcategory: monastery
  lat: 43.36973
  lon: 19.35825
  town: pljevlja
  name:
    ru: Монастырь Святой Троицы
    en: Holy Trinity Monastery
    local: Manastir Svete Trojice
  aliases:
    - Троицкий монастырь Плевля
    - Света Троица
    - Sveta Trojica Pljevlja
    - Манастир Свете Тројице
  description:
    ru: >-
      В лесистой лощине на окраине Плевли церковь обступают белые корпуса с
      деревянными галереями. При турках здесь работала знаменитая книгописная
      мастерская, и ризница до сих пор одна из богатейших в стране.
    en: >-
      In a wooded hollow on the edge of Pljevlja, white buildings with wooden
      galleries crowd around a church. A famous scriptorium worked here under
      the Ottomans, and the treasury is still among the richest in the country.
  facts:
    - ru: Церковь расписана в 1592–1595 годах.
      en: The church was frescoed in 1592–95.
    - ru: >-
        Среди реликвий — окованный серебром посох, который считают посохом
        святого Саввы.
      en: Its relics include a silver-clad staff believed to be St Sava’s.
