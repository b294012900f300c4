- id: osm-relation-11538700
  subcategory: lake
  lat: 43.166
  lon: 18.856
  town: pluzine
  featured: true
  name:
    ru: Пивское озеро
    en: Lake Piva
    local: Pivsko jezero
  aliases:
    - Пива
    - Каньон Пивы
    - Озеро Пива
    - Piva Lake
    - Piva Canyon
    - Пивско језеро
  description:
    ru: >-
      Вода невероятного бирюзового цвета заполнила узкий каньон и стала похожа
      на фьорд. Дорога вдоль берега ныряет из одного вырубленного в скале
      тоннеля в другой, а из Плужине можно выйти на лодке.
    en: >-
      Water of an improbable turquoise has filled a narrow canyon and made it
      look like a fjord. The shore road dives from one rough-hewn tunnel into
      the next, and boats go out from Plužine.
  facts:
    - ru: Это водохранилище длиной около 45 км и глубиной до 180 м.
      en: It is a reservoir about 45 km long and up to 180 m deep.
    - ru: >-
        Старый городок Плужине остался на дне; нынешний построен выше по склону.
      en: >-
        The old town of Plužine lies on the bottom; the present one was built
        higher up.
  tip:
    ru: >-
      Лучший вид — с первых витков дороги на Трсу. Тоннели не освещены, в
      некоторых есть развилки.
    en: >-
      The best view is from the first bends of the road to Trsa. The tunnels are
      unlit, and some have junctions inside.

- id: osm-node-709020553
  subcategory: monastery
  lat: 43.11009
  lon: 18.81838
  town: pluzine
  name:
    ru: Пивский монастырь
    en: Piva Monastery
    local: Pivski manastir
  aliases:
    - Монастырь Пива
    - Manastir Piva
    - Пивски манастир
  description:
    ru: >-
      Снаружи это строгая церковь без купола, а внутри — сплошной ковёр фресок и
      золочёный иконостас. Когда строили плотину, храм разобрали и по камню
      перенесли на новое место вместе с росписью.
    en: >-
      Outside it is a plain church without a dome; inside, an unbroken carpet of
      frescoes and a gilded iconostasis. When the dam was built, the church was
      taken apart and moved stone by stone, paintings and all.
  facts:
    - ru: Монастырь построен в 1573–1586 годах, под властью турок.
      en: It was built in 1573–86, under Ottoman rule.
    - ru: Переезд занял около 12 лет и закончился в 1982 году.
      en: The move took some 12 years and ended in 1982.
    - ru: >-
        На одной из фресок изображён османский визирь — родственник основателя.
      en: One fresco shows an Ottoman vizier, a relative of the founder.
  tip:
    ru: Плечи и колени должны быть закрыты.
    en: Cover shoulders and knees.

- id: osm-way-317535248
  subcategory: landmark
  lat: 43.2727
  lon: 18.8422
  town: pluzine
  name:
    ru: Плотина Мратине
    en: Mratinje Dam
    local: Brana Mratinje
  aliases:
    - Мратинье
    - Пивская ГЭС
    - Плотина Пива
    - Piva dam
    - Брана Мратиње
  description:
    ru: >-
      Бетонная арка перегораживает каньон Пивы в самом тесном месте, и шоссе
      идёт прямо по её гребню. С одной стороны спокойное озеро, с другой —
      пропасть, от которой кружится голова.
    en: >-
      A concrete arch blocks the Piva canyon at its tightest point, and the main
      road runs along the crest. On one side is a calm lake, on the other a
      dizzying drop.
  facts:
    - ru: Высота плотины — 220 м, она одна из самых высоких в Европе.
      en: At 220 m, it is one of the tallest dams in Europe.
    - ru: В 10 км ниже по течению Пива сливается с Тарой, образуя Дрину.
      en: Ten kilometres downstream, the Piva joins the Tara to form the Drina.
  tip:
    ru: На самой плотине останавливаться нельзя; оставьте машину перед въездом.
    en: Do not stop on the dam itself; park before you reach it.

- id: osm-relation-17905562
  subcategory: lake
  lat: 43.25191
  lon: 18.72563
  town: pluzine
  name:
    ru: Трновачкое озеро
    en: Lake Trnovačko
    local: Trnovačko jezero
  aliases:
    - Трновацкое озеро
    - Озеро-сердце
    - Heart-shaped lake
    - Trnovacko
    - Трновачко језеро
  description:
    ru: >-
      Изумрудное озеро в форме сердца лежит в кольце скал у боснийской границы.
      Дойти до него можно только пешком, а чтобы увидеть само «сердце», придётся
      подняться ещё выше, по тропе на Маглич.
    en: >-
      An emerald, heart-shaped lake lies in a ring of cliffs by the Bosnian
      border. It can be reached only on foot, and to see the heart you must
      climb higher still, up the trail to Maglić.
  facts:
    - ru: Озеро находится на высоте 1517 м и зимой замерзает.
      en: The lake lies at 1,517 m and freezes in winter.
    - ru: Над ним поднимается Маглич — высшая гора Боснии и Герцеговины.
      en: Above it rises Maglić, the highest mountain of Bosnia and Herzegovina.
  tip:
    ru: >-
      Самая простая тропа идёт из боснийского парка Сутьеска. Возьмите паспорт:
      у озера его проверяют.
    en: >-
      The easiest trail comes from Sutjeska park in Bosnia. Carry your passport,
      as it is checked at the lake.

- id: osm-way-440712348
  duplicateIds:
    - osm-way-227064784
  subcategory: lake
  lat: 43.13577
  lon: 19.01509
  town: zabljak
  name:
    ru: Шкрчские озёра
    en: Škrčka Lakes
    local: Škrčka jezera
  aliases:
    - Шкрчка езера
    - Большое Шкрчское озеро
    - Veliko Škrčko jezero
    - Skrcko lake
    - Шкрчка језера
  description:
    ru: >-
      Два озера лежат на дне глубокой ледниковой долины в самом сердце
      Дурмитора. Дорог сюда нет, и над водой почти отвесно встают стены
      высочайших вершин массива.
    en: >-
      Two lakes lie at the bottom of a deep glacial valley in the very heart of
      Durmitor. No road reaches them, and the walls of the massif’s highest
      peaks rise almost sheer from the water.
  facts:
    - ru: Долина зажата между Боботовым-Куком и Пруташем.
      en: The valley is squeezed between Bobotov Kuk and Prutaš.
    - ru: Тропа из Добри-До переваливает через седловину высотой 2114 м.
      en: The trail from Dobri Do crosses a saddle at 2,114 m.
  tip:
    ru: Обратный путь идёт в гору — оставьте на него силы и светлое время.
    en: The way back is uphill, so save energy and daylight for it.
