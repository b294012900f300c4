- id: osm-relation-10241242
  duplicateIds:
    - osm-way-341901437
  subcategory: national_park
  lat: 43.135
  lon: 19.065
  town: zabljak
  featured: true
  name:
    ru: Национальный парк Дурмитор
    en: Durmitor National Park
    local: Nacionalni park Durmitor
  aliases:
    - Дурмитор
    - Durmitor
    - Горы Дурмитор
    - Durmitor mountains
  description:
    ru: >-
      Известняковые стены, хвойные леса и высокогорные пастбища со всех сторон
      обрезаны каньонами. Это главный горный район страны: здесь есть и прогулки
      на час, и восхождения на целый день, и рафтинг, и лыжи. Базой служит
      городок Жабляк.
    en: >-
      Limestone walls, conifer forests and high pastures are cut off on every
      side by canyons. This is the country’s prime mountain area, with hour-long
      strolls, full-day ascents, rafting and skiing. The little town of Žabljak
      is the base.
  facts:
    - ru: Парк основан в 1952 году, а в 1980-м включён в список ЮНЕСКО.
      en: The park was founded in 1952 and listed by UNESCO in 1980.
    - ru: В массиве 48 вершин выше 2000 м.
      en: The massif has 48 peaks above 2,000 m.
    - ru: Восемнадцать ледниковых озёр здесь называют «горными глазами».
      en: Its eighteen glacial lakes are known as ‘mountain eyes’.
  tip:
    ru: >-
      Высокие тропы свободны от снега примерно с конца июня по сентябрь. Вечера
      холодные даже летом.
    en: >-
      High trails are clear of snow from about late June to September. Evenings
      are cold even in summer.

- id: osm-way-56693189
  subcategory: lake
  lat: 43.14528
  lon: 19.09088
  town: zabljak
  featured: true
  name:
    ru: Чёрное озеро
    en: Black Lake
    local: Crno jezero
  aliases:
    - Црно езеро
    - Черное озеро Дурмитор
    - Црно језеро
    - Crno Jezero Durmitor
  description:
    ru: >-
      В тёмной от елей воде отражается скалистая громада Меджеда. Это самое
      доступное чудо Дурмитора: от Жабляка сюда доходят пешком, а вокруг озера
      идёт лесная тропа.
    en: >-
      The rocky bulk of Međed is mirrored in water darkened by spruce forest. It
      is Durmitor’s most accessible wonder: you can walk here from Žabljak, and
      a woodland path circles the shore.
  facts:
    - ru: Озеро лежит на высоте 1416 м.
      en: The lake lies at 1,416 m.
    - ru: >-
        На самом деле озёр два, Большое и Малое; летом протока между ними
        пересыхает.
      en: >-
        It is really two lakes, Big and Small, and the channel between them
        dries up in summer.
    - ru: Тропа вокруг — чуть больше 3 км.
      en: The path round it is a little over 3 km long.
  tip:
    ru: Дальняя часть тропы каменистая, а весной её заливают ручьи.
    en: The far side of the path is rocky, and streams flood it in spring.

- id: osm-node-26862595
  subcategory: peak
  lat: 43.12812
  lon: 19.03466
  town: zabljak
  name:
    ru: Боботов-Кук
    en: Bobotov Kuk
    local: Bobotov kuk
  aliases:
    - Боботов Кук
    - Bobotov
    - Вершина Дурмитора
  description:
    ru: >-
      Высшая точка Дурмитора — цель для тех, кто уже ходил в горах. Последние
      метры идут по скальным полкам над обрывом, зато с вершины видны Шкрчские
      озёра внизу и хребты соседних стран.
    en: >-
      Durmitor’s highest point is a goal for those with mountain experience. The
      last stretch follows rock ledges above a drop, and the reward is a view
      down to the Škrčka lakes and out to ranges in neighbouring countries.
  facts:
    - ru: Высота — 2523 м.
      en: It is 2,523 m high.
    - ru: >-
        Гору долго считали высшей в стране, но в Проклетие нашлись вершины на
        несколько метров выше.
      en: >-
        It was long thought the country’s highest, but peaks in Prokletije
        turned out a few metres taller.
  tip:
    ru: >-
      Кратчайший путь начинается на перевале Седло. Закладывайте целый день и не
      выходите при угрозе грозы.
    en: >-
      The shortest route starts at Sedlo pass. Allow a full day and stay off it
      if thunder is forecast.

- id: osm-node-307060789
  duplicateIds:
    - osm-node-2439782516
    - osm-node-4623252718
  subcategory: scenic_route
  lat: 43.09852
  lon: 19.05054
  town: zabljak
  featured: true
  name:
    ru: Перевал Седло
    en: Sedlo Pass
    local: Prevoj Sedlo
  aliases:
    - Седло
    - Дурмиторское кольцо
    - Дорога Жабляк — Плужине
    - Durmitor Ring
    - Durmitorski prsten
    - Sedlo
  description:
    ru: >-
      Узкая асфальтовая лента поднимается выше леса, к лугам и смятым в складки
      скалам. Это самый эффектный участок Дурмиторского кольца и способ увидеть
      настоящее высокогорье, не выходя из машины.
    en: >-
      A thin ribbon of asphalt climbs above the trees to meadows and cliffs
      crumpled into folds. It is the most spectacular part of the Durmitor Ring,
      and a way to see true high country without leaving the car.
  facts:
    - ru: Высота перевала — 1907 м.
      en: The pass is 1,907 m high.
    - ru: >-
        Всё кольцо вокруг массива — 76 км; оно размечено коричневыми указателями
        с цифрой 2.
      en: >-
        The whole ring round the massif is 76 km, marked by brown signs with the
        number 2.
  tip:
    ru: >-
      Зимой дорога закрыта, обычно проехать можно с конца мая по октябрь.
      Заправок на кольце нет.
    en: >-
      The road closes in winter and is usually passable from late May to
      October. There is no fuel along the ring.

- id: osm-node-828563778
  subcategory: peak
  lat: 43.12674
  lon: 19.00144
  town: zabljak
  name:
    ru: Пруташ
    en: Prutaš
    local: Prutaš
  aliases:
    - Гора Пруташ
    - Prutas
  description:
    ru: >-
      Пласты породы на склоне этой горы поставлены вертикально, как прутья в
      плетне. Подъём проще, чем на Боботов-Кук, а вид многие считают лучшим на
      Дурмиторе.
    en: >-
      The rock strata on this mountain stand on end like rods in a wattle fence.
      The climb is easier than Bobotov Kuk, and many rate the view the best in
      Durmitor.
  facts:
    - ru: Высота — 2393 м.
      en: It is 2,393 m high.
    - ru: С травянистой вершины видны оба Шкрчских озера и стена Боботова-Кука.
      en: >-
        The grassy summit overlooks both Škrčka lakes and the face of Bobotov
        Kuk.
  tip:
    ru: >-
      Пологая тропа начинается в долине Добри-До; путь из Тодорова-Дола короче,
      но круче.
    en: >-
      The gentler trail starts at Dobri Do; the one from Todorov Do is shorter
      but steeper.

- id: osm-node-1730666486
  duplicateIds:
    - osm-node-4867561638
  subcategory: ski_resort
  lat: 43.1227
  lon: 19.08085
  town: zabljak
  name:
    ru: Савин-Кук
    en: Savin Kuk
    local: Savin kuk
  aliases:
    - Савин Кук
    - Горнолыжный центр Дурмитор
    - Подъёмник Жабляк
    - Ski centar Savin kuk
    - Žabljak ski
    - Durmitor chairlift
  description:
    ru: >-
      Зимой это горнолыжный склон Жабляка, а летом — самый лёгкий путь на одну
      из вершин Дурмитора. Две кресельные канатки поднимают почти до верха,
      откуда видны Чёрное озеро и всё плато.
    en: >-
      In winter this is Žabljak’s ski slope, and in summer the easiest way up a
      Durmitor peak. Two chairlifts take you most of the way to a view of the
      Black Lake and the whole plateau.
  facts:
    - ru: Высота вершины — 2313 м.
      en: The summit is 2,313 m high.
    - ru: Гора и родник под вершиной носят имя святого Саввы.
      en: The mountain and a spring just below the top are named after St Sava.
  tip:
    ru: >-
      Подъёмники останавливают в ветер и в межсезонье — узнайте в Жабляке,
      работают ли они.
    en: >-
      The lifts stop in wind and between seasons; ask in Žabljak whether they
      are running.

- id: osm-node-828564076
  subcategory: cave
  lat: 43.13961
  lon: 19.04965
  town: zabljak
  name:
    ru: Ледяная пещера
    en: Ice Cave
    local: Ledena pećina
  aliases:
    - Ледена печина
    - Ледяная пещера Дурмитор
    - Durmitor Ice Cave
    - Ледена пећина
  description:
    ru: >-
      Высоко на склоне Обла-Главы открывается провал, на дне которого даже в
      августе стоят ледяные колонны. Сюда ведёт долгий и красивый поход от
      Чёрного озера, мимо пастушьих хижин.
    en: >-
      High on the side of Obla Glava gapes a hollow where columns of ice stand
      even in August. It is reached by a long, beautiful hike from the Black
      Lake, past shepherds’ huts.
  facts:
    - ru: Вход находится на высоте более 2100 м.
      en: The entrance is more than 2,100 m up.
    - ru: Ледяные сталагмиты нарастают из капель, падающих со свода.
      en: The ice stalagmites grow from drips falling off the roof.
  tip:
    ru: >-
      Поход занимает весь день. Спуск внутрь — крутой снежный склон, без кошек
      он опасен.
    en: >-
      The hike takes all day. The way in is a steep snow slope, dangerous
      without crampons.

- id: osm-node-4811345194
  duplicateIds:
    - osm-node-1730591485
  subcategory: viewpoint
  lat: 43.20155
  lon: 19.09298
  town: zabljak
  name:
    ru: Смотровая Чуревац
    en: Ćurevac Viewpoint
    local: Ćurevac
  aliases:
    - Чуревац
    - Чуровац
    - Вид на каньон Тары
    - Curevac
    - Tara canyon viewpoint
    - Ћуревац
  description:
    ru: >-
      С моста каньон Тары кажется глубоким, но настоящий его размер понимаешь
      только здесь. Скала нависает над лесистой пропастью, и река внизу выглядит
      бирюзовой ниткой.
    en: >-
      The Tara canyon looks deep from the bridge, but only here do you grasp its
      real size. The crag juts over a forested gulf, with the river a turquoise
      thread at the bottom.
  facts:
    - ru: Вершина Чуреваца находится на высоте 1625 м.
      en: The top of Ćurevac stands at 1,625 m.
    - ru: На террасе внизу видно село Тепца.
      en: The village of Tepca can be seen on a terrace far below.
  tip:
    ru: От парковки нужно пройти по тропе вдоль обрыва; ограждений нет.
    en: From the car park a path follows the cliff edge, with no railings.

- id: osm-way-839466645
  duplicateIds:
    - osm-node-4828648821
    - osm-node-8022445185
  subcategory: bridge
  lat: 43.14971
  lon: 19.29447
  town: zabljak
  featured: true
  name:
    ru: Мост Джурджевича
    en: Đurđevića Tara Bridge
    local: Most na Đurđevića Tari
  aliases:
    - Мост через Тару
    - Мост Джурджевича-Тара
    - Джурджевич
    - Tara Bridge
    - Djurdjevica Tara
    - Мост на Ђурђевића Тари
  description:
    ru: >-
      Пять лёгких бетонных арок перекинуты через каньон Тары. По мосту стоит
      пройти пешком, чтобы почувствовать высоту, а кому этого мало, тот
      перелетает ущелье рядом на зиплайне.
    en: >-
      Five slender concrete arches leap the Tara canyon. Walk across to feel the
      height or, if that is not enough, fly over the gorge on one of the zip
      lines alongside.
  facts:
    - ru: Длина моста — 365 м, главный пролёт — 116 м.
      en: The bridge is 365 m long, with a main span of 116 m.
    - ru: >-
        Мост достроили в 1940 году, и тогда он был крупнейшим в Европе среди
        автомобильных мостов с бетонными арками.
      en: >-
        When finished in 1940 it was Europe’s largest concrete arch road bridge.
    - ru: >-
        В 1942 году инженер Лазар Яукович, строивший мост, взорвал одну арку,
        чтобы задержать итальянцев, и был расстрелян.
      en: >-
        In 1942 Lazar Jauković, one of its engineers, blew up an arch to halt
        the Italians and was shot for it.
  tip:
    ru: Тротуары очень узкие, а движение оживлённое.
    en: The pavements are very narrow and the traffic is busy.

- id: osm-way-1426207879
  subcategory: canyon
  lat: 43.18574
  lon: 19.23936
  town: zabljak
  featured: true
  name:
    ru: Каньон реки Тары
    en: Tara River Canyon
    local: Kanjon Tare
  aliases:
    - Тара
    - Каньон Тары
    - Рафтинг на Таре
    - Tara Canyon
    - Tara rafting
    - Tara Gorge
    - Кањон Таре
  description:
    ru: >-
      Самый глубокий каньон Европы зарос лесом от воды до кромки, а река на его
      дне прозрачна до последнего камня. Дороги вдоль большей его части нет,
      поэтому лучший способ увидеть ущелье — сплав.
    en: >-
      Europe’s deepest canyon is forested from waterline to rim, and the river
      at the bottom is clear to the last pebble. No road follows most of it, so
      the best way to see the gorge is from a raft.
  facts:
    - ru: Глубина достигает 1300 м.
      en: It is up to 1,300 m deep.
    - ru: Бассейн Тары — биосферный резерват ЮНЕСКО с 1977 года.
      en: The Tara basin has been a UNESCO biosphere reserve since 1977.
    - ru: За чистоту реку называют «слезой Европы».
      en: The river’s purity has earned it the name ‘Tear of Europe’.
  tip:
    ru: >-
      В мае вода высокая и бурная, к августу сплав подходит и семьям. Самые
      сильные пороги — перед Шчепан-Полем.
    en: >-
      The water is high and wild in May and suits families by August. The
      biggest rapids come just above Šćepan Polje.

- id: osm-way-63314316
  subcategory: lake
  lat: 43.1556
  lon: 19.07045
  town: zabljak
  name:
    ru: Змеиное озеро
    en: Snake Lake
    local: Zminje jezero
  aliases:
    - Зминье езеро
    - Зминье
    - Zmijinje jezero
    - Змиње језеро
  description:
    ru: >-
      Маленькое зелёное озеро спрятано в старом еловом лесу. Сюда стоит
      продолжить прогулку от Чёрного озера: тропа несложная, а людей в разы
      меньше.
    en: >-
      A small green lake hides in old spruce forest. It makes a good extension
      of the Black Lake walk: the path is easy and there are far fewer people.
  facts:
    - ru: >-
        Тропа идёт вдоль Мельничного ручья, где когда-то работали водяные
        мельницы.
      en: The path follows Mlinski Potok, a stream that once drove watermills.
    - ru: Весь круг от входа в парк занимает около трёх часов.
      en: The round trip from the park entrance takes about three hours.

- id: osm-way-62935319
  subcategory: lake
  lat: 43.084
  lon: 19.14555
  town: zabljak
  name:
    ru: Вражье озеро
    en: Devil’s Lake
    local: Vražje jezero
  aliases:
    - Чёртово озеро
    - Дьявольское озеро
    - Вражье езеро
    - Vrazje
    - Вражје језеро
  description:
    ru: >-
      Озеро лежит прямо среди открытых лугов, и весь Дурмитор выстраивается за
      ним на горизонте. Тёмная глубокая середина окружена светлым кольцом
      отмели, с которой летом купаются.
    en: >-
      The lake lies in open grassland, with the whole of Durmitor lined up on
      the horizon. Its dark, deep centre is ringed by pale shallows where people
      swim in summer.
  facts:
    - ru: По легенде, на дне стоит дворец дьявола, отсюда и название.
      en: Legend puts the devil’s palace on the bottom, hence the name.
    - ru: >-
        По соседству находятся Рыбье озеро и средневековое кладбище со стечками.
      en: Fish Lake and a medieval stećci graveyard are close by.

- id: osm-node-782985215
  subcategory: archaeological_site
  lat: 43.09451
  lon: 19.14945
  town: zabljak
  name:
    ru: Стечки Греческого кладбища
    en: Stećci at Grčko Groblje
    local: Grčko groblje
  aliases:
    - Стечки
    - Стечаки
    - Греческое кладбище
    - Stećci
    - Stecci
    - Greek Graveyard
    - Novakovići
    - Стећци
  description:
    ru: >-
      На пустом холме над Рыбьим озером лежат тяжёлые средневековые надгробия.
      На их боках можно разобрать виноградные лозы, сцены охоты и воина с мечом
      и щитом.
    en: >-
      Heavy medieval tombstones lie on a bare hill above Fish Lake. On their
      sides you can make out vines, hunting scenes and a warrior with sword and
      shield.
  facts:
    - ru: Здесь 49 камней, многие украшены резьбой.
      en: There are 49 stones, many of them carved.
    - ru: С 2016 года некрополь входит в список Всемирного наследия ЮНЕСКО.
      en: The graveyard has been a UNESCO World Heritage Site since 2016.
    - ru: Дальше по той же дороге, в Баре-Жугича, лежат ещё около 300 стечков.
      en: Some 300 more stećci lie further along the road at Bare Žugića.
