- id: osm-node-123858919
  duplicateIds:
    - osm-node-6874093257
    - osm-relation-2187904
  subcategory: old_town
  lat: 42.45176
  lon: 18.53675
  town: herceg-novi
  featured: true
  name:
    ru: Херцег-Нови
    en: Herceg Novi
    local: Herceg Novi
  aliases:
    - Герцег-Нови
    - Херцег Нови
    - Старый город Херцег-Нови
    - Herceg Novi Old Town
    - Castelnuovo
    - Hercegnovi
    - Стари град Херцег Нови
  description:
    ru: >-
      Город лестниц и садов у входа в Боку. Турки, испанцы и венецианцы по
      очереди укрепляли этот склон, так что между крепостями уместились и
      восточная часовая башня, и итальянская по духу площадь Белависта. Круизных
      толп здесь заметно меньше, чем в Которе.
    en: >-
      A town of stairways and gardens at the mouth of the bay. Turks, Spaniards
      and Venetians fortified this slope in turn, leaving an Ottoman clock tower
      and the Italianate Belavista Square between the forts. It sees far fewer
      cruise crowds than Kotor.
  facts:
    - ru: Основан в 1382 году боснийским королём Твртко I.
      en: King Tvrtko I of Bosnia founded it in 1382.
    - ru: >-
        Назван в честь герцога Степана Вукчича — того же, кому обязана именем
        Герцеговина.
      en: It is named after Duke (Herceg) Stjepan Vukčić, as is Herzegovina.
    - ru: В феврале здесь празднуют цветение мимозы.
      en: Every February the town celebrates its mimosa blossom.
  tip:
    ru: >-
      Ступени здесь повсюду. С коляской удобно гулять только по набережной Пет
      Даница.
    en: >-
      There are steps everywhere. With a pushchair, keep to the Pet Danica
      promenade.

- id: osm-way-145949506
  subcategory: fortress
  lat: 42.45234
  lon: 18.53795
  town: herceg-novi
  name:
    ru: Канли-Кула
    en: Kanli Kula
    local: Kanli kula
  aliases:
    - Кровавая башня
    - Крепость Канли Кула
    - Bloody Tower
    - Канли кула
  description:
    ru: >-
      Турецкая крепость над Старым городом была тюрьмой, а стала летним театром.
      Со стен видны крыши Херцег-Нови, полуостров Луштица и выход в открытое
      море.
    en: >-
      The Ottoman fortress above the old town was once a prison and is now a
      summer theatre. Its walls look over the roofs of Herceg Novi to the
      Luštica peninsula and the open sea.
  facts:
    - ru: Построена в XVI веке; название по-турецки значит «кровавая башня».
      en: >-
        It was built in the 16th century, and its name is Turkish for ‘bloody
        tower’.
    - ru: На стенах темницы сохранились рисунки, процарапанные узниками.
      en: Drawings scratched by prisoners survive on the dungeon walls.
    - ru: Амфитеатр вмещает около тысячи зрителей.
      en: The amphitheatre seats about a thousand.

- id: osm-way-145949099
  subcategory: fortress
  lat: 42.45003
  lon: 18.53604
  town: herceg-novi
  name:
    ru: Форте-Маре
    en: Forte Mare
    local: Forte Mare
  aliases:
    - Морская крепость
    - Форте Маре
    - Fortemare
    - Sea Fortress
  description:
    ru: >-
      Морской бастион вырастает из скалы прямо над набережной. Внутренние
      лестницы выводят на верхнюю площадку, где летними вечерами показывают кино
      под открытым небом.
    en: >-
      The sea bastion grows out of the rock directly above the promenade. Stairs
      inside lead to the top platform, where films are shown in the open air on
      summer evenings.
  facts:
    - ru: С этого укрепления в конце XIV века начинался город.
      en: The town began with this stronghold at the end of the 14th century.
    - ru: >-
        Нынешний облик крепость получила после австрийской перестройки 1833
        года.
      en: It owes its present look to an Austrian rebuilding in 1833.

- id: osm-way-57782972
  duplicateIds:
    - osm-way-960831360
    - osm-way-960831361
    - osm-way-960831362
    - osm-way-960831363
    - osm-way-960831364
    - osm-way-960831365
    - osm-way-960831366
    - osm-way-960831367
    - osm-way-960831368
    - osm-way-960831369
    - osm-way-960831370
  subcategory: fortress
  lat: 42.45641
  lon: 18.53395
  town: herceg-novi
  name:
    ru: Крепость Шпаньола
    en: Španjola Fortress
    local: Tvrđava Španjola
  aliases:
    - Шпаньола
    - Испанская крепость
    - Спаньола
    - Spanjola
    - Spanish Fortress
    - Шпањола
  description:
    ru: >-
      Самая высокая и самая безлюдная из городских крепостей. За круглыми
      угловыми башнями прячутся заросшие дворы и пустые казармы, а вид
      охватывает весь вход в залив.
    en: >-
      The highest and loneliest of the town’s forts. Overgrown courtyards and
      empty barracks hide behind its round corner towers, and the view takes in
      the whole entrance to the bay.
  facts:
    - ru: Название напоминает об испанцах, захвативших город в 1538 году.
      en: The name recalls the Spaniards who seized the town in 1538.
    - ru: Уже через год турки вернулись, и нынешние стены возвели они.
      en: >-
        The Ottomans were back a year later, and the present walls are their
        work.
  tip:
    ru: Ограждений на стенах нет — держите детей за руку.
    en: The walls have no railings, so keep children close.

- id: osm-way-147257044
  subcategory: monastery
  lat: 42.45239
  lon: 18.55438
  town: herceg-novi
  name:
    ru: Монастырь Савина
    en: Savina Monastery
    local: Manastir Savina
  aliases:
    - Савина
    - Савин монастырь
    - Манастир Савина
  description:
    ru: >-
      Белокаменная обитель стоит в дубовой роще над морем, в получасе ходьбы от
      Старого города. Рядом с нарядным барочным собором притаилась маленькая
      церковь с фресками, в которых византийский канон смешан с готикой.
    en: >-
      The white stone monastery stands in an oak wood above the sea, half an
      hour’s walk from the old town. Beside the showy baroque church crouches a
      small one whose frescoes mix Byzantine and Gothic styles.
  facts:
    - ru: >-
        Большой Успенский храм строил в 1777–1799 годах Никола Форетич с
        Корчулы.
      en: >-
        Nikola Foretić of Korčula built the Great Church of the Dormition in
        1777–99.
    - ru: В ризнице хранятся хрустальный крест святого Саввы и портрет Петра I.
      en: >-
        The treasury holds St Sava’s crystal cross and a portrait of Peter the
        Great.
  tip:
    ru: >-
      Плечи и колени должны быть закрыты. Лучший вид — от церкви Святого Саввы
      выше по склону.
    en: >-
      Cover shoulders and knees. The best view is from St Sava’s church further
      up the hill.

- id: osm-way-36337740
  duplicateIds:
    - osm-relation-3906658
  subcategory: island
  lat: 42.39521
  lon: 18.55827
  town: herceg-novi
  name:
    ru: Остров Мамула
    en: Mamula Island
    local: Ostrvo Mamula
  aliases:
    - Мамула
    - Форт Мамула
    - Ластавица
    - Fort Mamula
    - Lastavica
    - Rondina
    - Острво Мамула
  description:
    ru: >-
      Круглый форт почти целиком покрывает островок у входа в Боку. В годы
      Второй мировой здесь был итальянский концлагерь, а теперь, после долгих
      споров, открыт отель. Мимо проходят почти все катера, идущие к Голубой
      пещере.
    en: >-
      A round fort covers almost all of this islet at the mouth of the bay. It
      was an Italian concentration camp in the Second World War and, after much
      argument, is now a hotel. Nearly every boat to the Blue Cave passes it.
  facts:
    - ru: >-
        Форт построен в 1853 году и носит имя австрийского генерала Лазаря
        Мамулы.
      en: >-
        The fort was built in 1853 and bears the name of the Austrian general
        Lazar Mamula.
    - ru: Диаметр острова — всего около 200 м.
      en: The island is only about 200 m across.
  tip:
    ru: >-
      Экскурсионные лодки обычно не причаливают; о высадке договаривайтесь с
      отелем.
    en: Tour boats do not usually land; arrange a visit with the hotel.

- id: osm-node-2355352926
  duplicateIds:
    - osm-node-13234927786
  subcategory: cave
  lat: 42.37401
  lon: 18.59599
  town: herceg-novi
  featured: true
  name:
    ru: Голубая пещера
    en: Blue Cave
    local: Plava špilja
  aliases:
    - Голубой грот
    - Плава шпиля
    - Синяя пещера
    - Blue Grotto
    - Plava spilja
    - Плава шпиља
  description:
    ru: >-
      Морской грот в скалах Луштицы, куда заходят прямо на лодке. Солнце
      отражается от дна, и вода светится таким ярким голубым, что почти все
      прыгают за борт.
    en: >-
      A sea cave in the cliffs of Luštica that you enter by boat. Sunlight
      bounces off the bottom and makes the water glow so blue that almost
      everyone jumps in.
  facts:
    - ru: Свод поднимается над водой на 9 м.
      en: The roof rises 9 m above the water.
    - ru: У пещеры два входа; больший достигает 3 м в высоту.
      en: There are two entrances, the larger of them 3 m high.
  tip:
    ru: >-
      Ближе всего плыть от пляжа Жанице; катера ходят также из Херцег-Нови и
      Котора. При волнении лодки в грот не заходят.
    en: >-
      The shortest trip is from Žanjice beach; boats also run from Herceg Novi
      and Kotor. They cannot enter in a swell.

- id: osm-way-207493809
  duplicateIds:
    - osm-node-6943943404
    - osm-node-8545164218
  subcategory: beach
  lat: 42.39902
  lon: 18.58047
  town: herceg-novi
  name:
    ru: Пляж Жанице
    en: Žanjice Beach
    local: Plaža Žanjice
  aliases:
    - Жаница
    - Жанице
    - Жаньице
    - Zanjic
    - Žanjic
    - Жањице
  description:
    ru: >-
      Белая галька, оливковая роща за спиной и вода заметно прозрачнее, чем
      внутри залива. Именно сюда жители Херцег-Нови уезжают купаться на целый
      день.
    en: >-
      White pebbles, an olive grove at your back and water much clearer than
      inside the bay. This is where people from Herceg Novi go for a whole day’s
      swimming.
  facts:
    - ru: С берега виден остров-форт Мамула.
      en: The island fort of Mamula is in view from the shore.
    - ru: За соседней бухтой Мириште стоит круглый австрийский форт Арза.
      en: The round Austrian fort of Arza stands beyond the next cove, Mirište.
  tip:
    ru: >-
      Катером из Херцег-Нови добираться проще, чем по узким дорогам Луштицы.
      Пригодятся тапочки для купания.
    en: >-
      The boat from Herceg Novi is easier than Luštica’s narrow roads. Bring
      swimming shoes.

- id: osm-node-697815067
  subcategory: town
  lat: 42.4283
  lon: 18.55678
  town: herceg-novi
  name:
    ru: Росе
    en: Rose
    local: Rose
  aliases:
    - Розе
    - Росе Луштица
    - Porto Rose
    - Rose Luštica
    - Луштица
    - Lustica
  description:
    ru: >-
      Ряд каменных домов с цветными ставнями на самом кончике Луштицы. Купаются
      тут прямо с причала, а потом долго обедают рыбой, глядя на Херцег-Нови
      через пролив.
    en: >-
      A row of stone houses with coloured shutters at the very tip of Luštica.
      People swim straight off the quay, then linger over a fish lunch facing
      Herceg Novi across the water.
  facts:
    - ru: В эпоху парусников здесь останавливались суда, входившие в залив.
      en: In the days of sail, ships entering the bay put in here.
    - ru: Неподалёку в берег врезан тоннель — бывшее укрытие югославского флота.
      en: >-
        A tunnel cut into the shore nearby once sheltered Yugoslav navy vessels.
  tip:
    ru: Машину оставляют наверху, у въезда в деревню.
    en: Cars stay at the top of the village.

- id: osm-relation-2150507
  subcategory: palace
  lat: 42.45551
  lon: 18.50705
  town: igalo
  name:
    ru: Вилла Тито «Галеб»
    en: Tito’s Villa Galeb
    local: Titova vila Galeb
  aliases:
    - Вилла Галеб
    - Дача Тито
    - Вилла Тито
    - Villa Galeb
    - Tito villa Igalo
    - Титова вила
  description:
    ru: >-
      Лечебная резиденция югославского лидера осталась почти такой, какой он её
      покинул. Зал заседаний, кинозал, бассейн и спальни — готовая декорация к
      фильму о семидесятых.
    en: >-
      The Yugoslav leader’s spa residence remains much as he left it. The
      conference room, cinema, pool and bedrooms are a ready-made set for a film
      about the seventies.
  facts:
    - ru: Виллу площадью 5500 м² построили в 1976 году примерно за полгода.
      en: The 5,500 m² villa went up in about six months in 1976.
    - ru: Тито приезжал сюда всего четыре раза, последний — в 1979 году.
      en: Tito stayed only four times, the last in 1979.
  tip:
    ru: >-
      Внутрь пускают только с экскурсией; расписание уточняйте в Институте
      Игало.
    en: Entry is by guided tour only; ask at the Igalo Institute.

- id: osm-node-26864135
  duplicateIds:
    - osm-relation-15392244
  subcategory: peak
  lat: 42.56922
  lon: 18.54392
  town: herceg-novi
  name:
    ru: Гора Орьен
    en: Mount Orjen
    local: Orjen
  aliases:
    - Орьен
    - Ориен
    - Зубачки Кабао
    - Zubački kabao
    - Orjen Nature Park
    - Park prirode Orjen
    - Орјен
  description:
    ru: >-
      Дикий карстовый массив начинается сразу за пляжами Херцег-Нови. По нему
      проложены старые австрийские военные тропы: они ведут через буковые леса к
      голым белым вершинам с видом на море.
    en: >-
      A wild limestone massif begins just behind Herceg Novi’s beaches. Old
      Austrian military paths cross it, leading through beech woods to bare
      white summits with sea views.
  facts:
    - ru: >-
        Вершина Зубачки-Кабао, 1894 м, выше Ловчена и всех остальных гор
        побережья.
      en: >-
        At 1,894 m, the summit of Zubački kabao is higher than Lovćen or any
        other mountain on the coast.
    - ru: Склоны Орьена — одно из самых дождливых мест Европы.
      en: Orjen’s slopes are among the rainiest places in Europe.
  tip:
    ru: Вся вода уходит в карст, родников почти нет. Берите запас на целый день.
    en: >-
      The rain all drains into the karst and springs are scarce. Carry water for
      the whole day.
