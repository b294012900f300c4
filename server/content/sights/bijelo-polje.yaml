- id: osm-way-344360170
  subcategory: church
  lat: 43.03569
  lon: 19.74472
  town: bijelo-polje
  name:
    ru: Церковь Петра и Павла
    en: Church of Sts Peter and Paul
    local: Crkva Svetih Petra i Pavla
  aliases:
    - Мирославово Евангелие
    - Церковь в Биело-Поле
    - Miroslav Gospel
    - St Peter’s Bijelo Polje
    - Црква Светих Петра и Павла
  description:
    ru: >-
      Для этой небольшой церкви с непомерно высокой колокольней было написано
      Мирославово Евангелие — самая знаменитая рукопись сербского Средневековья.
      Оригинал хранится в Белграде, а здесь можно рассмотреть его точную копию.
    en: >-
      The Miroslav Gospel, the most celebrated manuscript of medieval Serbia,
      was written for this small church with its outsize bell tower. The
      original is in Belgrade, but you can study a facsimile here.
  facts:
    - ru: >-
        Храм построил в конце XII века хумский князь Мирослав, брат Стефана
        Немани.
      en: >-
        Prince Miroslav of Hum, Stefan Nemanja’s brother, built it in the late
        12th century.
    - ru: Больше двух веков, до 1912 года, здание служило мечетью.
      en: For more than two centuries, until 1912, it served as a mosque.
