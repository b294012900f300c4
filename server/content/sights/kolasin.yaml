- id: osm-way-206609465
  duplicateIds:
    - osm-node-5257837471
    - osm-way-295635519
  subcategory: monastery
  lat: 42.76614
  lon: 19.39071
  town: kolasin
  featured: true
  name:
    ru: Монастырь Морача
    en: Morača Monastery
    local: Manastir Morača
  aliases:
    - Морача
    - Морачский монастырь
    - Moraca
    - Манастир Морача
  description:
    ru: >-
      Белая церковь, кельи, розы и ульи уместились на зелёной террасе над
      каньоном. Внутри сохранилась одна из вершин средневековой сербской
      живописи — фреска с пророком Илией, которого кормит ворон.
    en: >-
      A white church, monks’ quarters, roses and beehives share a green terrace
      above the canyon. Inside is a high point of medieval Serbian painting, the
      fresco of the prophet Elijah fed by a raven.
  facts:
    - ru: Монастырь основал в 1252 году Стефан, внук Стефана Немани.
      en: Stefan, a grandson of Stefan Nemanja, founded it in 1252.
    - ru: От росписи XIII века уцелели одиннадцать сцен из жизни Илии.
      en: >-
        Eleven scenes from the life of Elijah survive from the 13th-century
        frescoes.
    - ru: Сразу за стенами в Морачу падает водопад Светигора.
      en: The Svetigora waterfall drops into the Morača just behind the walls.
  tip:
    ru: >-
      Монастырь стоит на старой дороге Подгорица — Колашин, с автомагистрали к
      нему не съехать. Прикройте плечи и колени.
    en: >-
      It is on the old Podgorica–Kolašin road, not the motorway. Cover shoulders
      and knees.

- id: osm-node-7820075250
  duplicateIds:
    - osm-node-7820247944
  subcategory: canyon
  lat: 42.67417
  lon: 19.3693
  town: kolasin
  name:
    ru: Каньон Морачи
    en: Morača Canyon
    local: Kanjon Morače
  aliases:
    - Платие
    - Каньон реки Морача
    - Platije
    - Kanjon Platije
    - Moraca canyon
    - Кањон Мораче
  description:
    ru: >-
      Старая дорога из Подгорицы на север идёт по карнизу, вырубленному в стене
      ущелья. В теснине Платие скалы почти смыкаются, и далеко внизу мелькает
      зелёная вода.
    en: >-
      The old road north from Podgorica runs along a ledge cut into the wall of
      a gorge. In the Platije narrows the cliffs almost meet, with green water
      glinting far below.
  facts:
    - ru: Глубина каньона достигает 1000 м.
      en: The canyon is up to 1,000 m deep.
    - ru: >-
        Морача — главный приток Скадарского озера; в ней водится мраморная
        форель.
      en: >-
        The Morača is Lake Skadar’s main tributary and is home to marble trout.
  tip:
    ru: >-
      Останавливайтесь только в карманах и не обгоняйте: здесь много тоннелей и
      слепых поворотов.
    en: >-
      Stop only in lay-bys and do not overtake: there are many tunnels and blind
      bends.

- id: osm-node-790234762
  duplicateIds:
    - osm-node-2418326301
  subcategory: canyon
  lat: 42.73359
  lon: 19.33353
  town: kolasin
  name:
    ru: Каньон Мртвицы
    en: Mrtvica Canyon
    local: Kanjon Mrtvice
  aliases:
    - Мртвица
    - Ворота желаний
    - Врата желаний
    - Kapija želja
    - Gate of Wishes
    - Кањон Мртвице
  description:
    ru: >-
      Одна из лучших пеших троп страны идёт вдоль ледяной бирюзовой реки через
      лес, сплошь обросший мхом. В самом узком месте путь вырублен прямо в
      отвесной стене, наподобие тоннеля с открытым боком.
    en: >-
      One of the country’s best walks follows an icy turquoise river through a
      forest draped in moss. At the narrowest point the path is cut into the
      sheer wall like a tunnel with one side open.
  facts:
    - ru: >-
        Каменный мост у начала тропы построил в 1858 году князь Данило в честь
        матери.
      en: >-
        Prince Danilo built the stone bridge near the start in 1858, in honour
        of his mother.
    - ru: У скальной арки «Ворота желаний» принято молча бросить в реку камешек.
      en: >-
        At the Gate of Wishes, a rock arch, the custom is to throw a pebble into
        the river in silence.
  tip:
    ru: >-
      Начало — в Меджуречье; закладывайте не меньше пяти часов. После дождя
      камни очень скользкие.
    en: >-
      Start at Međuriječje and allow at least five hours. The rocks are very
      slippery after rain.

- id: osm-relation-7126576
  subcategory: national_park
  lat: 42.88218
  lon: 19.6395
  town: kolasin
  featured: true
  name:
    ru: Национальный парк Биоградска-Гора
    en: Biogradska Gora National Park
    local: Nacionalni park Biogradska gora
  aliases:
    - Биоградская гора
    - Биоградска Гора
    - Biogradska Gora
    - Београдска гора
    - Девственный лес
  description:
    ru: >-
      Здесь сохранился один из последних девственных лесов Европы: деревья никто
      не рубит и не убирает, когда они падают. Выше чащи начинаются мягкие луга
      Беласицы с пастушьими катунами, где можно заночевать.
    en: >-
      One of Europe’s last primeval forests survives here: nobody fells the
      trees or clears them when they fall. Above the woods begin the soft
      pastures of Bjelasica, with shepherds’ settlements where you can stay the
      night.
  facts:
    - ru: >-
        Лес охраняется с 1878 года, когда его подарили князю Николе; парком он
        стал в 1952-м.
      en: >-
        The forest has been protected since it was given to Prince Nikola in
        1878, and became a park in 1952.
    - ru: Нетронутая часть занимает 16 км², многим деревьям больше 500 лет.
      en: >-
        The untouched core covers 16 km², and many trees are over 500 years old.
  tip:
    ru: Въезд — с дороги Колашин — Мойковац. Лучшие краски бывают в октябре.
    en: >-
      The entrance is off the Kolašin–Mojkovac road. The colours are best in
      October.

- id: osm-relation-12851982
  subcategory: lake
  lat: 42.89706
  lon: 19.60271
  town: kolasin
  name:
    ru: Биоградское озеро
    en: Lake Biograd
    local: Biogradsko jezero
  aliases:
    - Биоградско езеро
    - Biograd Lake
    - Biogradsko lake
    - Биоградско језеро
  description:
    ru: >-
      Ледниковое озеро окружено вековыми буками и пихтами, от которых вода
      кажется густо-зелёной. Его можно обойти за час с небольшим по тропе и
      деревянным мосткам или переплыть на вёсельной лодке.
    en: >-
      A glacial lake is ringed by ancient beeches and firs that turn its water a
      deep green. You can circle it in an hour or so on a path and boardwalks,
      or cross it in a rowing boat.
  facts:
    - ru: Озеро лежит на высоте 1094 м.
      en: The lake lies at 1,094 m.
    - ru: Тропа вокруг него — около 3 км.
      en: The path round it is about 3 km long.
  tip:
    ru: К концу сухого лета озеро сильно мелеет.
    en: The water level drops sharply by the end of a dry summer.

- id: osm-way-1446758558
  duplicateIds:
    - osm-way-1446758559
    - osm-way-893812560
  subcategory: ski_resort
  lat: 42.81963
  lon: 19.6331
  town: kolasin
  name:
    ru: Горнолыжный курорт Колашин
    en: Kolašin Ski Resort
    local: Ski centar Kolašin
  aliases:
    - Колашин 1450
    - Колашин 1600
    - Беласица
    - Лыжи Колашин
    - Kolašin 1450
    - Kolašin 1600
    - Bjelasica
    - Jezerine
  description:
    ru: >-
      Главный зимний курорт страны — два соседних центра на округлых склонах
      Беласицы. Трассы идут через буковый лес и по открытым гребням и больше
      всего подходят новичкам и уверенным любителям.
    en: >-
      The country’s main winter resort consists of two neighbouring centres on
      the rounded slopes of Bjelasica. The runs pass through beech forest and
      along open ridges, and best suit beginners and intermediates.
  facts:
    - ru: >-
        Числа в названиях «Колашин 1450» и «Колашин 1600» — высота нижних
        станций.
      en: >-
        The numbers in Kolašin 1450 and Kolašin 1600 are the altitudes of their
        base stations.
    - ru: Шестиместный подъёмник идёт на Троглав, до отметки 2035 м.
      en: A six-seat chairlift climbs Troglav to 2,035 m.
  tip:
    ru: >-
      Сезон зависит от снега: перед поездкой узнайте, какие подъёмники открыты.
    en: >-
      The season depends on snowfall, so check which lifts are open before you
      travel.

- id: osm-node-10948880460
  subcategory: park
  lat: 42.81936
  lon: 19.52732
  town: kolasin
  name:
    ru: Ботанический сад Дуловине
    en: Dulovine Botanical Garden
    local: Botanička bašta Dulovine
  aliases:
    - Ботанический сад Колашин
    - Kolašin Botanical Garden
    - Daniel Vincek
  description:
    ru: >-
      На шести сотках собраны растения со всех гор северной Черногории. Сад
      создал ботаник-любитель Даниэль Винцек. Загляните сюда перед походом, чтобы
      потом узнавать цветы на тропах.
    en: >-
      Plants from all the mountains of northern Montenegro are gathered on a
      plot the size of a back garden. It was created by the amateur botanist
      Daniel Vincek, and a visit helps you name the flowers on the trails
      afterwards.
  facts:
    - ru: Сад основан в 1981 году.
      en: The garden was founded in 1981.
    - ru: На 646 м² растёт около 400 видов.
      en: About 400 species grow on its 646 m².
  tip:
    ru: >-
      Калитка часто заперта; о визите лучше договориться через туристический
      офис Колашина.
    en: >-
      The gate is often locked; ask the Kolašin tourist office to arrange a
      visit.

- id: osm-way-28279877
  duplicateIds:
    - osm-node-9134523604
  subcategory: lake
  lat: 42.81426
  lon: 19.23161
  town: niksic
  name:
    ru: Капитаново озеро
    en: Captain’s Lake
    local: Kapetanovo jezero
  aliases:
    - Капетаново озеро
    - Капитанское озеро
    - Лукавица
    - Lukavica
    - Капетаново језеро
  description:
    ru: >-
      Холодное зелёное озеро лежит среди безлесных пастбищ Лукавицы, в окружении
      пастушьих домиков с цветными крышами. Сама дорога через плато, мимо
      табунов и острых вершин, стоит не меньше цели.
    en: >-
      A cold green lake lies among the treeless pastures of Lukavica, surrounded
      by shepherds’ huts with coloured roofs. The drive across the plateau, past
      horses and pointed peaks, is as good as the destination.
  facts:
    - ru: Озеро находится на высоте 1678 м, его глубина — до 37 м.
      en: It lies at 1,678 m and is up to 37 m deep.
    - ru: Ещё на сотню метров выше прячется озеро Манито.
      en: Lake Manito hides about a hundred metres higher up.
  tip:
    ru: >-
      Подъезжают со стороны Никшича и только в бесснежный сезон; последний
      участок дороги может быть разбит.
    en: >-
      Approach from Nikšić, and only when the snow has gone; the last stretch of
      road can be rough.
