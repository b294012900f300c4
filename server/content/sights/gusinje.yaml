- id: osm-relation-13996294
  subcategory: national_park
  lat: 42.515
  lon: 19.82
  town: gusinje
  featured: true
  name:
    ru: Национальный парк Проклетие
    en: Prokletije National Park
    local: Nacionalni park Prokletije
  aliases:
    - Проклетие
    - Проклятые горы
    - Проклетије
    - Accursed Mountains
    - Albanian Alps
    - Bjeshkët e Nemuna
    - Peaks of the Balkans
  description:
    ru: >-
      «Проклятые горы» на границе с Албанией — самые суровые в стране: серые
      зубцы, снежники и глубокие ледниковые долины. Туристов здесь пока намного
      меньше, чем на Дурмиторе, а пастушья жизнь идёт своим чередом.
    en: >-
      The ‘Accursed Mountains’ on the Albanian border are the fiercest in the
      country, all grey spires, snowfields and deep glacial valleys. They still
      see far fewer visitors than Durmitor, and shepherds’ life carries on
      regardless.
  facts:
    - ru: >-
        Это самый молодой национальный парк Черногории, он основан в 2009 году.
      en: Founded in 2009, it is Montenegro’s youngest national park.
    - ru: Здесь растёт более 1700 видов растений — около половины флоры страны.
      en: >-
        More than 1,700 plant species grow here, about half the country’s flora.
  tip:
    ru: >-
      Для перехода границы по горным тропам нужно заранее получить разрешение
      пограничной полиции.
    en: >-
      Crossing the border on mountain trails requires an advance permit from the
      border police.

- id: osm-node-1927167879
  subcategory: town
  lat: 42.56377
  lon: 19.83325
  town: gusinje
  name:
    ru: Гусине
    en: Gusinje
    local: Gusinje
  aliases:
    - Гусинье
    - Гусиње
    - Gucia
    - Guci
    - Везирова мечеть
    - Vizier’s Mosque
  description:
    ru: >-
      Городок в конце всех дорог когда-то был оживлённой стоянкой караванов.
      Сегодня это база для походов по Проклетие, с кофейнями на главной улице и
      горами в каждом просвете между домами.
    en: >-
      This little town at the end of the road was once a busy caravan stop.
      Today it is the base for hiking in Prokletije, with coffee houses along
      the main street and mountains in every gap between buildings.
  facts:
    - ru: Везирову мечеть построил скадарский визирь из рода Бушати.
      en: >-
        The Vizier’s Mosque was built by a governor of Shkodër from the Bushati
        family.
    - ru: Кроме мечетей, здесь есть и православная, и католическая церковь.
      en: >-
        Besides its mosques, the town has both an Orthodox and a Catholic
        church.
  tip:
    ru: >-
      Запаситесь здесь наличными и продуктами: в долинах магазинов нет.
    en: Stock up on cash and food here, as the valleys have no shops.

- id: osm-node-4220097110
  duplicateIds:
    - osm-node-3946419788
  subcategory: spring
  lat: 42.54985
  lon: 19.82476
  town: gusinje
  name:
    ru: Источники Али-паши
    en: Ali Pasha’s Springs
    local: Ali-pašini izvori
  aliases:
    - Али-пашины источники
    - Али-пашини извори
    - Ali Pasha Springs
    - Krojet e Ali Pashës
  description:
    ru: >-
      Вода выбивается из-под горы сразу в десятках мест и тут же разливается
      широкой прозрачной рекой. От Гусине сюда ведёт лёгкая прогулка по ровной
      дороге.
    en: >-
      Water wells up from under the mountain in dozens of places at once and
      spreads straight into a broad, clear river. It is an easy, level walk from
      Gusinje.
  facts:
    - ru: Источники носят имя Али-паши Гусиньского, местного правителя XIX века.
      en: >-
        They are named after Ali Pasha of Gusinje, a 19th-century local leader.
    - ru: Каждый год 2 августа здесь собираются выходцы из Гусине со всего мира.
      en: >-
        Every 2 August, Gusinje’s emigrants gather here from all over the world.

- id: osm-way-396937034
  duplicateIds:
    - osm-way-374448727
  subcategory: valley
  lat: 42.51649
  lon: 19.78412
  town: gusinje
  featured: true
  name:
    ru: Долина Гребае
    en: Grebaje Valley
    local: Dolina Grebaje
  aliases:
    - Грбая
    - Гребайе
    - Каранфили
    - Grbaja
    - Karanfili
    - Долина Гребаје
  description:
    ru: >-
      Асфальт заканчивается на ровном лугу, над которым полукругом встают
      скальные башни Каранфили. Это самый альпийский пейзаж страны, и увидеть
      его можно без всякого подъёма.
    en: >-
      The asphalt ends at a flat meadow overhung by a half-circle of rock
      towers, the Karanfili. It is the most alpine scene in the country, and
      seeing it takes no climbing at all.
  facts:
    - ru: Пики Каранфили поднимаются до 2490 м; их название значит «гвоздики».
      en: >-
        The Karanfili peaks rise to 2,490 m, and their name means ‘carnations’.
    - ru: Долину выпахал ледник; здесь начинается большинство маршрутов парка.
      en: A glacier carved the valley, and most of the park’s trails start here.
  tip:
    ru: Солнце рано уходит за стены, и сразу холодает.
    en: The sun drops behind the walls early, and it turns cold at once.

- id: osm-node-5157105256
  duplicateIds:
    - osm-node-8014258888
    - osm-node-8018833687
    - osm-node-5103071522
  subcategory: viewpoint
  lat: 42.51386
  lon: 19.76649
  town: gusinje
  name:
    ru: Волушница и Талиянка
    en: Volušnica and Talijanka
    local: Volušnica i Talijanka
  aliases:
    - Волушница
    - Талиянка
    - Попадия
    - Volusnica
    - Talijanka
    - Popadija
    - Maja e Vajushës
  description:
    ru: >-
      Травянистый гребень напротив Каранфили — лучший балкон Проклетие. Тропа из
      долины Гребае круто идёт через буковый лес, а затем выводит на край
      обрыва, лицом к лицу со скальной стеной.
    en: >-
      The grassy ridge facing the Karanfili is the finest balcony in Prokletije.
      The trail from Grebaje climbs steeply through beech forest, then emerges
      on a cliff edge face to face with the rock wall.
  facts:
    - ru: Высота Волушницы — 1879 м, Талиянки — 2057 м.
      en: Volušnica is 1,879 m high and Talijanka 2,057 m.
    - ru: По вершине Талиянки проходит граница с Албанией.
      en: The Albanian border runs over the top of Talijanka.
  tip:
    ru: На Волушницу хватит полудня, на весь круг нужен день. Возьмите паспорт.
    en: >-
      Volušnica takes half a day and the full circuit a whole one. Carry your
      passport.

- id: osm-way-395100191
  duplicateIds:
    - osm-way-374452900
    - osm-way-395090668
  subcategory: valley
  lat: 42.50207
  lon: 19.81572
  town: gusinje
  name:
    ru: Долина Ропояна
    en: Ropojana Valley
    local: Dolina Ropojana
  aliases:
    - Ропояна
    - Ропоянская долина
    - Ropojanska dolina
    - Ропојана
  description:
    ru: >-
      Длинная ледниковая долина уходит от села Вусане к албанской границе между
      двумя рядами скал. Идти почти всё время по ровному, так что это самый
      простой способ попасть в глубь Проклетие.
    en: >-
      A long glacial valley runs from Vusanje to the Albanian border between two
      lines of cliffs. The walking is almost all level, making it the simplest
      way into the depths of Prokletije.
  facts:
    - ru: >-
        Озеро в верховье долины наполняется талой водой и летом часто исчезает.
      en: >-
        The lake at the head of the valley fills with meltwater and often
        vanishes in summer.
    - ru: По долине идёт маршрут «Вершины Балкан» в албанское село Тет.
      en: >-
        The Peaks of the Balkans trail follows the valley towards Theth in
        Albania.
  tip:
    ru: До озера и обратно — около четырёх часов. За ним начинается Албания.
    en: >-
      Allow about four hours to the lake and back. Albania begins just beyond
      it.

- id: osm-relation-16173243
  duplicateIds:
    - osm-node-2374930054
  subcategory: spring
  lat: 42.51191
  lon: 19.83484
  town: gusinje
  name:
    ru: Око Скакавицы
    en: Oko Skakavice
    local: Oko Skakavice
  aliases:
    - Око Скакавице
    - Савино око
    - Голубой глаз
    - Blue Eye
    - Savino oko
    - Syri i Skakavicës
  description:
    ru: >-
      Карстовый источник в лесу похож на широко раскрытый сине-зелёный глаз.
      Поверхность кажется неподвижной, хотя из глубины поднимается целая река.
    en: >-
      This karst spring in the woods looks like a wide-open blue-green eye. The
      surface seems motionless, although a whole river is rising from the
      depths.
  facts:
    - ru: Отсюда вытекает Скакавица, которая ниже срывается водопадом Грля.
      en: >-
        The Skakavica starts here and drops over the Grlja waterfall downstream.
    - ru: Вода остаётся ледяной даже в самую жару.
      en: The water stays icy even in the hottest weather.
  tip:
    ru: >-
      От водопада Грля меньше 2 км пешком; на легковой машине дальше ехать не
      стоит.
    en: >-
      It is under 2 km on foot from the Grlja waterfall; do not take an ordinary
      car further.

- id: osm-node-1624025795
  duplicateIds:
    - osm-node-11110237005
  subcategory: waterfall
  lat: 42.52288
  lon: 19.84158
  town: gusinje
  name:
    ru: Водопад Грля
    en: Grlja Waterfall
    local: Vodopad Grlja
  aliases:
    - Грля
    - Грлья
    - Grla
    - Ujëvara e Gërlës
    - Водопад Грља
  description:
    ru: >-
      Спокойная речка на краю села внезапно проваливается в каменный колодец. На
      этот водопад смотрят сверху: вода с рёвом исчезает прямо под ногами.
    en: >-
      At the edge of the village a placid stream suddenly drops into a shaft in
      the rock. You watch this waterfall from above, as the water roars out of
      sight beneath your feet.
  facts:
    - ru: Название происходит от слова «грло» — горло.
      en: The name comes from ‘grlo’, meaning throat.
    - ru: >-
        Ниже водопада река идёт по узкому каньону, почти невидимому с
        поверхности.
      en: >-
        Below the fall the river runs through a slot canyon barely visible from
        the surface.
  tip:
    ru: >-
      Не заходите за перила: мокрые камни очень скользкие. Больше всего воды в
      конце весны.
    en: >-
      Stay behind the railings, as the wet rock is very slippery. The flow is
      greatest in late spring.

- id: osm-node-778392876
  subcategory: town
  lat: 42.52663
  lon: 19.84597
  town: gusinje
  name:
    ru: Вусане
    en: Vusanje
    local: Vusanje
  aliases:
    - Вусанье
    - Vuthaj
    - Вусање
  description:
    ru: >-
      Последнее село перед границей вытянулось по лугам у входа в долину
      Ропояна. В семейных гостевых домах ночуют те, кто идёт по «Вершинам
      Балкан», и кормят здесь домашним сыром и пирогами.
    en: >-
      The last village before the border straggles across meadows at the mouth
      of the Ropojana valley. Its family guesthouses put up walkers on the Peaks
      of the Balkans trail and feed them home-made cheese and pies.
  facts:
    - ru: Жители — албанцы и называют своё село Вутай.
      en: The villagers are Albanian and call it Vuthaj.
    - ru: Отсюда начинается подъём на высшую вершину страны.
      en: The ascent of the country’s highest peak starts here.

- id: osm-node-4729418097
  subcategory: peak
  lat: 42.48493
  lon: 19.89603
  town: gusinje
  name:
    ru: Зла-Колата
    en: Zla Kolata
    local: Zla Kolata
  aliases:
    - Зла Колата
    - Злая Колата
    - Высшая точка Черногории
    - Kolata e Keqe
    - Maja Kolata
    - Highest peak of Montenegro
  description:
    ru: >-
      Высшая точка Черногории стоит прямо на албанской границе и известна куда
      меньше Боботова-Кука. Путь к ней долог и безлюден: через пастушьи катуны,
      карстовые поля и снежники, не тающие до середины лета.
    en: >-
      Montenegro’s highest point stands right on the Albanian border and is far
      less known than Bobotov Kuk. The way up is long and lonely, past
      shepherds’ huts, limestone pavements and snow that lingers to midsummer.
  facts:
    - ru: Высота — 2534 м.
      en: It is 2,534 m high.
    - ru: «Злая» Колата всего на несколько метров выше соседней, «Доброй».
      en: >-
        ‘Evil’ Kolata is only a few metres higher than its neighbour, ‘Good’
        Kolata.
  tip:
    ru: >-
      Восхождение из Вусане занимает весь световой день и требует опыта.
      Возьмите паспорт и запас воды.
    en: >-
      The climb from Vusanje takes all the daylight there is and needs
      experience. Carry your passport and plenty of water.
