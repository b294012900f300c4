- id: osm-node-6936486985
  duplicateIds:
    - osm-node-6967429992
    - osm-way-36862527
  subcategory: old_town
  lat: 42.27826
  lon: 18.83803
  town: budva
  featured: true
  name:
    ru: Старая Будва
    en: Budva Old Town
    local: Stari grad Budva
  aliases:
    - Будва
    - Budva
    - Старый город Будва
    - Будва старый город
    - Budua
    - Стари град Будва
  description:
    ru: >-
      Обнесённый стенами городок стоит на мысу, и море подходит к нему с трёх
      сторон. За воротами шум курорта сменяется узкими мощёными улочками,
      которые выводят к площади с тремя церквями или прямо на пляж.
    en: >-
      The walled town stands on a headland with the sea on three sides. Inside
      the gates, the din of the resort gives way to narrow paved lanes that end
      at a square of churches or directly on a beach.
  facts:
    - ru: Будве около 2500 лет; по легенде, её основал Кадм, изгнанный из Фив.
      en: >-
        Budva is about 2,500 years old; legend credits it to Cadmus, exiled from
        Thebes.
    - ru: Церковь Санта-Мария-ин-Пунта датируют 840 годом.
      en: The church of Santa Maria in Punta is dated to 840.
    - ru: После землетрясения 1979 года город восстанавливали восемь лет.
      en: Restoring the town after the 1979 earthquake took eight years.
  tip:
    ru: >-
      По верху стен можно пройти; вход на них легко пропустить, спросите у
      Цитадели.
    en: >-
      You can walk along the top of the walls; the way up is easy to miss, so
      ask near the Citadel.

- id: osm-way-161896444
  duplicateIds:
    - osm-node-6550987767
  subcategory: fortress
  lat: 42.27701
  lon: 18.83817
  town: budva
  name:
    ru: Цитадель Будвы
    en: Budva Citadel
    local: Citadela
  aliases:
    - Цитадель
    - Будванская крепость
    - Крепость Святой Марии
    - Budva fortress
    - Castle of St Mary
    - Цитадела
  description:
    ru: >-
      Крепость занимает самый край Старого города, там, где стены обрываются в
      море. С её террас видны черепичные крыши и остров Святого Николая, а
      внутри неожиданно обнаруживается библиотека со старинными картами Балкан.
    en: >-
      The fortress occupies the seaward edge of the old town, where the walls
      drop into the water. Its terraces look over tiled roofs to Sveti Nikola
      island, and inside is an unexpected library of old books and maps of the
      Balkans.
  facts:
    - ru: Впервые упомянута в 1425 году как замок Святой Марии.
      en: It is first recorded in 1425, as the Castle of St Mary.
    - ru: >-
        Барельеф с двумя рыбами напоминает легенду о влюблённых, бросившихся в
        море.
      en: >-
        A relief of two fish recalls the legend of lovers who threw themselves
        into the sea.
    - ru: Летом крепость служит сценой фестиваля «Град-театр».
      en: In summer it is a stage for the Theatre City festival.

- id: osm-node-777921148
  subcategory: monument
  lat: 42.27754
  lon: 18.83516
  town: budva
  name:
    ru: Будванская балерина
    en: Budva Dancer Statue
    local: Budvanska balerina
  aliases:
    - Балерина
    - Танцовщица
    - Гимнастка
    - Статуя балерины
    - Ballerina statue
    - Dancing Girl
    - Devojka
  description:
    ru: >-
      Бронзовая танцовщица замерла на камне у тропы к пляжу Могрен. За её спиной
      целиком встаёт Старый город — это самый известный кадр Будвы.
    en: >-
      A bronze dancer balances on a rock by the path to Mogren beach. The whole
      old town rises behind her, making Budva’s best-known photograph.
  facts:
    - ru: >-
        Городская легенда считает её невестой моряка, не вернувшегося из
        плавания.
      en: Local legend makes her the bride of a sailor who never came home.
    - ru: Горожане так и не договорились, балерина она или гимнастка.
      en: Townspeople have never agreed whether she is a ballerina or a gymnast.
  tip:
    ru: Камни вокруг скользкие, а в шторм их захлёстывает.
    en: The rocks are slippery, and waves break over them in rough weather.

- id: osm-way-62263551
  duplicateIds:
    - osm-way-62263552
    - osm-node-7002877235
  subcategory: beach
  lat: 42.27705
  lon: 18.83236
  town: budva
  name:
    ru: Пляж Могрен
    en: Mogren Beach
    local: Plaža Mogren
  aliases:
    - Могрен
    - Могрен 1
    - Могрен 2
    - Mogren 1
    - Mogren 2
    - Плажа Могрен
  description:
    ru: >-
      Две бухточки под слоистыми скалами всего в десяти минутах от Старого
      города. Дорожка к ним идёт над самой водой, а с первого пляжа на второй
      попадают через проход в скале.
    en: >-
      Two coves beneath layered cliffs, only ten minutes from the old town. The
      path to them runs just above the water, and a passage through the rock
      leads from the first beach to the second.
  facts:
    - ru: Общая длина двух пляжей — около 350 м.
      en: Together the two beaches are about 350 m long.
    - ru: >-
        Название связывают с моряком Могрини, спасшимся здесь после
        кораблекрушения.
      en: >-
        The name is traced to a sailor called Mogrini, who came ashore here
        after a shipwreck.
  tip:
    ru: >-
      Приходите утром: во второй половине дня скалы закрывают солнце. Не
      ложитесь под самым обрывом.
    en: >-
      Come in the morning, as the cliffs block the late sun. Do not lie directly
      under the rock face.

- id: osm-way-101394255
  duplicateIds:
    - osm-way-1436750020
    - osm-node-7002877248
  subcategory: beach
  lat: 42.28219
  lon: 18.80237
  town: budva
  featured: true
  name:
    ru: Пляж Яз
    en: Jaz Beach
    local: Plaža Jaz
  aliases:
    - Яз
    - Джаз
    - Jaz
    - Плажа Јаз
    - Jazz beach
  description:
    ru: >-
      Широкая открытая дуга за мысом к западу от Будвы. Высоток за спиной нет,
      места больше, чем на городских пляжах, а галька у берега в воде сменяется
      песком.
    en: >-
      A wide, open sweep beyond the headland west of Budva. There are no tower
      blocks behind it, there is more room than on the town beaches, and the
      pebbles turn to sand as you wade in.
  facts:
    - ru: В 2007 году здесь выступали The Rolling Stones, в 2008-м — Мадонна.
      en: The Rolling Stones played here in 2007 and Madonna in 2008.
    - ru: Пляж состоит из двух частей; меньшую издавна облюбовали нудисты.
      en: The beach is in two parts, the smaller long favoured by naturists.

- id: osm-way-101394257
  duplicateIds:
    - osm-node-7002817966
  subcategory: beach
  lat: 42.28174
  lon: 18.78489
  town: budva
  name:
    ru: Пляж Трстено
    en: Trsteno Beach
    local: Plaža Trsteno
  aliases:
    - Трстено
    - Trsteno
    - Плажа Трстено
  description:
    ru: >-
      Маленький пляж в глубине узкой бухты. Дно светлое и пологое, так что вода
      кажется бирюзовой, а детям долго остаётся по пояс.
    en: >-
      A small beach at the head of a narrow inlet. The seabed is pale and
      shelves gently, so the water looks turquoise and stays waist-deep for
      children a long way out.
  facts:
    - ru: Длина пляжа — всего около 100 м.
      en: The beach is only about 100 m long.
    - ru: >-
        В 2 км дальше по той же дороге находится Плоче — пляж на каменных плитах
        с бассейнами.
      en: >-
        Ploče, a beach of stone terraces and pools, is 2 km further along the
        same road.
  tip:
    ru: В июле и августе места заканчиваются уже утром.
    en: In July and August it is full by mid-morning.

- id: osm-relation-10466895
  subcategory: island
  lat: 42.26576
  lon: 18.85225
  town: budva
  name:
    ru: Остров Святого Николая
    en: Sveti Nikola Island
    local: Ostrvo Sveti Nikola
  aliases:
    - Свети-Никола
    - Гавайи
    - Школь
    - Hawaii
    - Havaji
    - Školj
    - St Nicholas Island
    - Острво Свети Никола
  description:
    ru: >-
      Скошенный зелёный клин напротив Будвы — самый большой морской остров
      страны. На него уплывают на полдня ради прозрачной воды и вида на город с
      моря.
    en: >-
      The tilted green wedge opposite Budva is the country’s largest sea island.
      People cross for half a day of clear water and a view of the town from the
      sea.
  facts:
    - ru: Длина острова — 2 км, его обрыв поднимается на 121 м.
      en: The island is 2 km long, and its cliff rises 121 m.
    - ru: Местные зовут его Гавайями — по названию работавшего здесь заведения.
      en: Locals call it Hawaii, after a venue that once traded here.
  tip:
    ru: >-
      Лодки ходят летом от Славянского пляжа; сразу узнайте время последнего
      обратного рейса.
    en: Boats run from Slovenska beach in summer; ask when the last one returns.

- id: osm-way-234157809
  duplicateIds:
    - osm-way-164690010
  subcategory: beach
  lat: 42.28399
  lon: 18.84141
  town: budva
  name:
    ru: Славянский пляж
    en: Slovenska Beach
    local: Slovenska plaža
  aliases:
    - Словенска плажа
    - Словенский пляж
    - Slavic Beach
  description:
    ru: >-
      Главный городской пляж Будвы начинается за мариной и тянется вдоль всей
      бухты. За галечной полосой идёт набережная с кафе и лавками. В разгар
      сезона здесь тесно, а музыка в пляжных барах не смолкает и днём.
    en: >-
      Budva’s main town beach starts beyond the marina and curves along the
      whole bay. A promenade of cafés and stalls runs behind the pebbles. In
      high season it is crowded, and the beach bars play music all afternoon.
  facts:
    - ru: Длина пляжа — около 1,6 км.
      en: The beach is about 1.6 km long.
    - ru: Пляжные клубы чередуются с узкими общедоступными участками.
      en: Beach clubs alternate with narrow public sections.
  tip:
    ru: Где можно лечь со своим полотенцем, указано на щитах вдоль набережной.
    en: Signs along the promenade show where you may use your own towel.

- id: osm-node-312400297
  duplicateIds:
    - osm-way-207518787
    - osm-node-7002975531
  subcategory: beach
  lat: 42.28125
  lon: 18.8722
  town: becici
  name:
    ru: Пляж Бечичи
    en: Bečići Beach
    local: Bečićka plaža
  aliases:
    - Бечичи
    - Bečići
    - Becici
    - Бечићи
    - Бечичский пляж
  description:
    ru: >-
      Длинный пологий пляж из крупного песка и мелкой гальки, вдоль которого
      выстроились большие отели. Его выбирают за удобство: душ, кафе и прокат
      всегда в двух шагах, а до Будвы можно дойти по набережной.
    en: >-
      A long, gently shelving beach of coarse sand and fine pebbles, lined with
      large hotels. Convenience is the attraction: showers, cafés and hire
      stands are always close, and you can walk to Budva along the shore.
  facts:
    - ru: Пляж тянется почти на 2 км.
      en: The beach is nearly 2 km long.
    - ru: >-
        Здесь любят вспоминать, что в 1935 году в Париже его признали
        красивейшим в Европе.
      en: >-
        Locals like to recall that it was named Europe’s most beautiful in Paris
        in 1935.

- id: osm-node-777940096
  duplicateIds:
    - osm-way-172624734
  subcategory: town
  lat: 42.28066
  lon: 18.88269
  town: rafailovici
  name:
    ru: Рафаиловичи
    en: Rafailovići
    local: Rafailovići
  aliases:
    - Rafailovici
    - Рафаиловићи
    - Пляж Рафаиловичи
    - Rafailovići beach
  description:
    ru: >-
      Бывшая рыбацкая деревня на дальнем конце бухты Бечичи. Столики рыбных
      ресторанов стоят у самой воды, и вечером здесь спокойнее, чем в Будве.
    en: >-
      A former fishing village at the far end of Bečići bay. The tables of its
      fish restaurants stand at the water’s edge, and evenings are calmer than
      in Budva.
  facts:
    - ru: Посёлок носит фамилию рода, который здесь рыбачил.
      en: The village bears the name of the clan that fished here.
    - ru: Пешеходный тоннель в конце набережной ведёт на пляж Каменово.
      en: A foot tunnel at the end of the promenade leads to Kamenovo beach.

- id: osm-relation-10338545
  duplicateIds:
    - osm-node-422867965
    - osm-relation-15620090
    - osm-relation-15619249
  subcategory: island
  lat: 42.25577
  lon: 18.89109
  town: sveti-stefan
  featured: true
  name:
    ru: Свети-Стефан
    en: Sveti Stefan
    local: Sveti Stefan
  aliases:
    - Святой Стефан
    - Свети Стефан
    - Остров Святого Стефана
    - St Stefan
    - Saint Stephen
    - Santo Stefano
    - Aman Sveti Stefan
  description:
    ru: >-
      Горстка черепичных крыш на скале, привязанной к берегу песчаной косой, —
      самая узнаваемая картинка Черногории. Укреплённую деревню целиком
      превратили в отель, поэтому любуются ею снаружи: с розоватых пляжей у
      перешейка или с шоссе наверху.
    en: >-
      A huddle of tiled roofs on a rock tied to the shore by a sandbar is
      Montenegro’s most recognisable picture. The whole fortified village was
      turned into a hotel, so you admire it from outside: from the pinkish
      beaches by the causeway or from the road above.
  facts:
    - ru: Крепость впервые упомянута в 1442 году.
      en: The stronghold is first recorded in 1442.
    - ru: >-
        По преданию, её построили на турецкую добычу: по дому на каждый из
        двенадцати родов племени паштровичей.
      en: >-
        Tradition says it was built with Turkish booty, one house for each of
        the twelve Paštrović clans.
    - ru: В XIX веке на острове жили около 400 человек.
      en: Some 400 people lived on the island in the 19th century.
  tip:
    ru: >-
      Свободного входа на остров нет. Лучший вид — от церкви Святого Саввы на
      горе.
    en: >-
      There is no general access to the island. The finest view is from St
      Sava’s church on the hill.

- id: osm-relation-15619248
  duplicateIds:
    - osm-node-422843089
    - osm-way-156809757
  subcategory: park
  lat: 42.26065
  lon: 18.89325
  town: sveti-stefan
  name:
    ru: Парк и пляжи Милочера
    en: Miločer Park and Beaches
    local: Miločer
  aliases:
    - Милочер
    - Королевский пляж
    - Пляж Королевы
    - Парк Милочер
    - King’s Beach
    - Queen’s Beach
    - Kraljičina plaža
    - Kraljeva plaža
    - Milocer
  description:
    ru: >-
      Тенистая дорожка из Пржно в Свети-Стефан идёт через бывшую королевскую
      усадьбу. По пути — сосны, кипарисы, каменная вилла и две безупречные
      бухты, Королевский пляж и пляж Королевы.
    en: >-
      The shaded path from Pržno to Sveti Stefan crosses a former royal estate.
      On the way come pines, cypresses, a stone villa and two flawless coves,
      the King’s Beach and the Queen’s Beach.
  facts:
    - ru: Виллу построили в 1934–1936 годах для югославской королевы Марии.
      en: The villa was built in 1934–36 for Queen Marija of Yugoslavia.
    - ru: Вокруг неё растут около 800 олив.
      en: About 800 olive trees grow around it.
  tip:
    ru: >-
      Пляжами распоряжается отель, и правила доступа меняются от сезона к
      сезону.
    en: >-
      A hotel manages the beaches, and access rules change from season to
      season.

- id: osm-relation-17473580
  duplicateIds:
    - osm-way-1167605105
    - osm-way-1167605107
  subcategory: monastery
  lat: 42.26219
  lon: 18.89777
  town: sveti-stefan
  name:
    ru: Монастырь Прасквица
    en: Praskvica Monastery
    local: Manastir Praskvica
  aliases:
    - Прасквица
    - Егорова тропа
    - Манастир Прасквица
  description:
    ru: >-
      Маленький монастырь в оливах над Милочером веками был духовным центром
      племени паштровичей. С ним связана история Егора Строганова — однорукого
      русского офицера, который дал обет молчания и в одиночку вымостил тропу в
      гору.
    en: >-
      This small monastery among the olives above Miločer was for centuries the
      spiritual centre of the Paštrović tribe. It keeps the story of Yegor
      Stroganov, a one-armed Russian officer who took a vow of silence and paved
      a path up the mountain alone.
  facts:
    - ru: >-
        Предание относит основание к 1050 году, первое письменное упоминание —
        1307 год.
      en: Tradition dates it to 1050; the first written record is from 1307.
    - ru: >-
        Название дал родник, вода которого будто бы пахнет персиком, по-местному
        «прасква».
      en: >-
        It is named after a spring said to smell of peaches, ‘praskva’ in the
        local dialect.
  tip:
    ru: >-
      Переоденьтесь после пляжа: монастырь действующий.
    en: >-
      Change out of beachwear: this is a working monastery.

- id: osm-way-258297916
  subcategory: monastery
  lat: 42.21521
  lon: 18.92413
  town: petrovac
  name:
    ru: Монастырь Режевичи
    en: Reževići Monastery
    local: Manastir Reževići
  aliases:
    - Режевичи
    - Rezevici
    - Манастир Режевићи
  description:
    ru: >-
      Светлая колокольня видна с шоссе между Свети-Стефаном и Петровацем. Стоит
      свернуть: за воротами тихий двор, две расписанные церкви и оливковые
      террасы над морем.
    en: >-
      Its pale bell tower shows from the road between Sveti Stefan and Petrovac.
      Pull in for a quiet courtyard, two frescoed churches and olive terraces
      above the sea.
  facts:
    - ru: >-
        По легенде, Успенскую церковь заложил в 1220-х годах король Стефан
        Первовенчанный.
      en: >-
        Legend has King Stefan the First-Crowned founding the Church of the
        Dormition in the 1220s.
    - ru: >-
        До середины XIX века у дороги стоял столб с сосудом вина для любого
        путника.
      en: >-
        Until the mid-19th century a roadside pillar held a jug of wine for any
        passer-by.

- id: osm-way-161886544
  duplicateIds:
    - osm-way-161886546
  subcategory: monastery
  lat: 42.29799
  lon: 18.84449
  town: budva
  name:
    ru: Монастырь Подмайне
    en: Podmaine Monastery
    local: Manastir Podmaine
  aliases:
    - Подмаине
    - Подострог
    - Podostrog
    - Manastir Podostrog
    - Манастир Подмаине
  description:
    ru: >-
      Обитель за крепостной стеной стоит на окраине Будвы, выше последних
      новостроек. Когда-то здесь зимовали черногорские владыки, а сегодня это
      ближайшее к курорту место, где по-настоящему тихо.
    en: >-
      A walled monastery stands on the edge of Budva, above the last apartment
      blocks. Montenegro’s prince-bishops once wintered here, and it is now the
      nearest real quiet to the resort.
  facts:
    - ru: Негош написал здесь часть «Горного венца».
      en: Njegoš wrote part of ‘The Mountain Wreath’ here.
    - ru: >-
        Надпись над входом в малую церковь сообщает о её обновлении в 1630 году.
      en: >-
        An inscription over the door of the smaller church records its
        restoration in 1630.
  tip:
    ru: Плечи и колени должны быть закрыты.
    en: Cover shoulders and knees.

- id: osm-node-705456583
  duplicateIds:
    - osm-way-224470365
    - osm-way-156809755
    - osm-node-697886429
  subcategory: town
  lat: 42.20684
  lon: 18.94282
  town: petrovac
  name:
    ru: Петровац
    en: Petrovac
    local: Petrovac na Moru
  aliases:
    - Петровац-на-Мору
    - Пляж Петровац
    - Крепость Кастелло
    - Petrovac beach
    - Kastio
    - Castello
    - Castellastua
    - Петровац на Мору
  description:
    ru: >-
      Семейный курорт в круглой бухте с красноватым пляжем и соснами. Набережная
      заканчивается у венецианской крепостицы Кастелло, откуда видны косые
      пласты прибрежных скал и два островка.
    en: >-
      A family resort in a round bay with a reddish beach and pine trees. The
      promenade ends at the little Venetian fort of Kastio, which faces slanting
      layers of cliff and two islets.
  facts:
    - ru: В 1902 году в оливковой роще нашли мозаичный пол римской виллы.
      en: The mosaic floor of a Roman villa was found in an olive grove in 1902.
    - ru: >-
        Церковь на островке Света-Неделя, по преданию, поставил моряк,
        переживший кораблекрушение.
      en: >-
        The chapel on Sveta Neđelja islet is said to be the thank-offering of a
        shipwrecked sailor.
  tip:
    ru: Глубина начинается почти у берега — следите за детьми.
    en: The water deepens quickly, so watch small children.

- id: osm-relation-14368288
  duplicateIds:
    - osm-node-7002995619
  subcategory: beach
  lat: 42.2005
  lon: 18.95079
  town: petrovac
  name:
    ru: Пляж Лучице
    en: Lučice Beach
    local: Plaža Lučice
  aliases:
    - Лучице
    - Лучица
    - Lucice
    - Плажа Лучице
  description:
    ru: >-
      Небольшая бухта между двумя лесистыми мысами, в нескольких минутах ходьбы
      от Петроваца. Сосны и кипарисы спускаются к самому пляжу, а у скал по
      краям интересно плавать с маской.
    en: >-
      A small cove between two wooded headlands, a few minutes’ walk from
      Petrovac. Pines and cypresses come down to the beach, and the rocks at
      either end reward a mask and snorkel.
  facts:
    - ru: Название означает «маленькие гавани».
      en: The name means ‘little harbours’.
    - ru: Через южный мыс идёт пешеходная дорога на Булярицу.
      en: A footpath crosses the southern headland to Buljarica.

- id: osm-way-156809749
  duplicateIds:
    - osm-way-156809745
    - osm-node-7002985767
    - osm-node-6635917870
  subcategory: beach
  lat: 42.19144
  lon: 18.96741
  town: petrovac
  name:
    ru: Пляж Булярица
    en: Buljarica Beach
    local: Plaža Buljarica
  aliases:
    - Булярица
    - Бульярица
    - Буљарица
    - Buljarice
  description:
    ru: >-
      Самый просторный пляж Будванской ривьеры до сих пор почти не застроен.
      Кафе и кемпинги собраны в северном конце, а дальше можно идти по гальке,
      пока вокруг не останется никого.
    en: >-
      The roomiest beach on the Budva Riviera is still almost undeveloped. Cafés
      and campsites cluster at the northern end; beyond them you can walk the
      shingle until there is nobody left around you.
  facts:
    - ru: За пляжем сохранилось одно из последних приморских болот страны.
      en: One of the country’s last coastal marshes survives behind the beach.
    - ru: На склоне над бухтой стоит монастырь Градиште с тремя церквями.
      en: >-
        Gradište Monastery, with its three churches, stands on the slope above
        the bay.
  tip:
    ru: В дикой части нет ни тени, ни воды.
    en: The wild end has neither shade nor drinking water.

- id: osm-way-84018706
  duplicateIds:
    - osm-node-976686703
  subcategory: fortress
  lat: 42.30123
  lon: 18.90009
  town: budva
  name:
    ru: Форт Космач
    en: Fort Kosmač
    local: Tvrđava Kosmač
  aliases:
    - Космач
    - Крепость Космач
    - Kosmac
    - Брайичи
    - Тврђава Космач
  description:
    ru: >-
      Руины пограничного форта стоят на голой вершине у дороги из Будвы в
      Цетине. Сквозь пустые окна видна вся ривьера, от острова Святого Николая
      до Свети-Стефана.
    en: >-
      The shell of a frontier fort stands on a bare summit beside the
      Budva–Cetinje road. Its empty windows frame the whole riviera, from Sveti
      Nikola island to Sveti Stefan.
  facts:
    - ru: >-
        Форт построен в середине XIX века для охраны южной границы Австрийской
        империи.
      en: >-
        It was built in the mid-19th century to guard the Austrian Empire’s
        southern border.
    - ru: Разрушили его сами австрийцы, когда уходили.
      en: The Austrians wrecked it themselves when they left.
  tip:
    ru: Стены не укреплены и осыпаются; осматривайте их снаружи.
    en: The walls are unsecured and crumbling; view them from outside.
