# In calendar order. A customary period bounds past editions and is never shown as days.

- id: orthodox-new-year
  kind: festival
  title:
    ru: Старый Новый год
    en: Orthodox New Year's Eve
  description:
    ru: Вечером 13 января многие черногорцы встречают Новый год ещё раз — по юлианскому календарю. В Будве этой ночью обычно закрывается рождественская ярмарка, с концертом под открытым небом.
    en: On the evening of 13 January many Montenegrins see in the New Year a second time, by the Julian calendar. In Budva the Christmas market usually closes that night with an open-air concert.
  recurrence: {type: fixed, start: 01-13}
  participation: join
  sources:
    - https://www.lonelyplanet.com/montenegro/planning/month-by-month/a/nar/ff51852b-7338-4c66-88a6-bb8901b125a1/360151
    - https://vijesti.me/amp/15142/perper-za-kraj-budvanskih-svecanosti

- id: st-tryphon-day
  kind: festival
  title:
    ru: День святого Трифона
    en: St Tryphon's Day
  description:
    ru: Котор чествует своего покровителя уже двенадцать веков. Моряки Бокельского братства в чёрных, шитых золотом костюмах танцуют коло, в соборе служат торжественную мессу, по городу идёт процессия. Торжества начинаются ещё в конце января и растягиваются на несколько дней, поэтому уточните программу.
    en: Kotor has honoured its patron saint for twelve centuries. The Boka Navy dances its kolo in black, gold-embroidered uniforms, and there is a solemn Mass and a procession through town. The ceremonies start in late January and spread over several days, so check the programme.
  recurrence: {type: fixed, start: 02-03}
  town: kotor
  placeId: osm-way-165389709
  participation: watch
  sources:
    - https://www.visit-montenegro.com/montenegro/events-and-festivals/
    - https://www.discover-montenegro.com/events/

- id: mimosa-festival
  kind: festival
  title:
    ru: Праздник мимозы
    en: Mimosa Festival
  description:
    ru: 'С 1969 года Херцег-Нови встречает весну двумя неделями шествий, маскарадов и концертов. Самый людный день — праздник мимозы, рыбы и вина в первые выходные: оркестры и мажоретки идут через Кумбор, Дженовичи и Баошичи, а гостей угощают жареной рыбой. Завершается всё шуточным судом над Карнавалом.'
    en: Since 1969 Herceg Novi has greeted spring with a fortnight of parades, masked balls and concerts. The big day is the feast of mimosa, fish and wine on the opening weekend, when bands and majorettes march through Kumbor, Đenovići and Baošići and guests are served fried fish. It ends with a mock trial of the Carnival.
  recurrence:
    type: customary
    start: 02-01
    end: 02-28
    label:
      ru: обычно в феврале
      en: usually in February
  town: herceg-novi
  participation: both
  sources:
    - https://www.kurir.rs/zabava/9904800/herceg-novi-poziva-na-57-praznik-mimoze-prvog-vikenda-velika-festa-na-rivijeri-i-nastupi-regionaln
    - https://bokanews.me/?p=7908
    - https://hajde.media/events/33

- id: kotor-winter-carnival
  kind: festival
  title:
    ru: Зимний карнавал в Которе
    en: Kotor Winter Carnival
  description:
    ru: Карнавалу перед Великим постом больше пятисот лет. В программе — балы-маскарады в венецианском духе для взрослых и детей, местная кухня и шествие, где костюмы ценят за остроумие и сатиру.
    en: Kotor's pre-Lent carnival is more than 500 years old. Expect Venetian-style masked balls for adults and for children, local food, and a parade whose costumes are prized for wit and satire.
  recurrence:
    type: customary
    start: 02-01
    end: 02-28
    label:
      ru: обычно в феврале
      en: usually in February
  town: kotor
  placeId: osm-node-29052086
  participation: both
  sources:
    - https://www.lonelyplanet.com/montenegro/planning/month-by-month/a/nar/ff51852b-7338-4c66-88a6-bb8901b125a1/360151
    - http://kckotor.me/2020/02/25/tradicionalni-zimski-kotorski-karneval/

- id: camellia-days
  kind: festival
  title:
    ru: Дни камелии
    en: Camellia Days
  description:
    ru: По преданию, первую камелию привёз с Дальнего Востока в подарок жене капитан из Столива, и теперь она цветёт в садах по всей Боке. В Столиве и Которе устраивают выставки цветов, концерты и бал, на котором выбирают Даму камелии.
    en: The story goes that a captain from Stoliv brought the first camellia from the Far East for his wife; it now fills gardens all round the bay. Stoliv and Kotor hold flower shows, concerts and a ball at which the Lady of the Camellia is chosen.
  recurrence:
    type: customary
    start: 03-11
    end: 03-20
    label:
      ru: обычно в середине марта
      en: usually mid-March
  town: kotor
  participation: watch
  sources:
    - https://www.lonelyplanet.com/montenegro/planning/month-by-month/a/nar/ff51852b-7338-4c66-88a6-bb8901b125a1/360151
    - https://www.visit-montenegro.com/montenegro/events-and-festivals/
    - https://montenegroholidays.com/blogs/a-calendar-of-festivals-and-events-

- id: april-theatre-festival
  kind: festival
  title:
    ru: Апрельский театральный фестиваль HAPS
    en: HAPS April Theatre Festival
  description:
    ru: Фестиваль начинался в 1990-х как смотр любительских театров, а с 2002 года собирает профессиональные труппы из стран бывшей Югославии. Спектакли идут в зале «Парк». Тем, кто не знает языка, подойдут выставки и музыкальные вечера из сопутствующей программы.
    en: Begun in the 1990s as a meeting of amateur theatres, HAPS has hosted professional companies from across the former Yugoslavia since 2002. Plays are staged in the Park Hall. The accompanying exhibitions and music evenings need no knowledge of the language.
  recurrence:
    type: customary
    start: 04-15
    end: 04-30
    label:
      ru: обычно во второй половине апреля
      en: usually in the second half of April
  town: herceg-novi
  participation: watch
  sources:
    - https://www.hercegfest.me/en/haps/
    - https://www.total-montenegro-news.com/lifestyle/3172-11-festivals-in-herceg-novi-from-april-to-september
    - http://cherna.gora.me/travel-and-holidays/travel-and-holidays-montenegro-herceg-novi-april-theater-festival-haps-herceg-novi/

- id: boka-bay-trail
  kind: festival
  title:
    ru: Горный забег Boka Bay Trail
    en: Boka Bay Trail
  description:
    ru: 'Забег по горным тропам над заливом с финишем у собора Святого Трифона. В 2025 году было четыре дистанции: от 17 км с набором 800 м до 83 км с набором 4100 м. Нужна регистрация, а для всех дистанций, кроме самой короткой, — опыт горного бега.'
    en: A race on the mountain paths above the bay that finishes at St Tryphon's Cathedral. In 2025 there were four courses, from 17 km with 800 m of climbing to 83 km with 4,100 m. Register in advance; all but the shortest call for trail experience.
  recurrence:
    type: customary
    start: 04-21
    end: 04-30
    label:
      ru: обычно в конце апреля
      en: usually late April
  town: kotor
  placeId: osm-node-29052086
  participation: join
  sources:
    - https://live.3hercegnovi.me/event/BBT25/register
    - https://bokabaytrail.squarespace.com/blue

- id: budva-carnival
  kind: festival
  title:
    ru: Карнавал в Будве
    en: Budva Carnival
  description:
    ru: Сначала ряженые обходят Старый город и зазывают всех на праздник — это «абрум», от рыбацкого слова «прикармливать». Главное событие — вечернее шествие нескольких тысяч участников из разных стран Европы. Назавтра свой карнавал устраивают дети.
    en: It opens with the Abrum, named after the fishermen's word for baiting, when masked locals tour the Old Town to lure everyone in. The main event is an evening parade of several thousand performers from around Europe. Children hold their own the next day.
  recurrence:
    type: customary
    start: 04-21
    end: 05-10
    label:
      ru: обычно в конце апреля или начале мая
      en: usually late April or early May
  town: budva
  placeId: osm-node-6936486985
  participation: both
  sources:
    - https://crnagoraapartmani.me/manifestacije-u-budvi-u-2022-godini/
    - https://primorskenovine.me/index.php/k2/karnevalom-koncertima-i-dj-zurkama-budva-najavljuje-uzbudljivo-ljeto-2022

- id: perast-may-tree
  kind: festival
  title:
    ru: Майское дерево в Перасте (Мадж)
    en: Perast May Tree (Mađ)
  description:
    ru: Рано утром мужчина, женившийся в Перасте последним, ставит перед церковью Святого Николая молодое деревце. Его украшают лентами, печеньем и бутылочками с молоком и вином. Потом горожане и гости с песнями обходят город и идут пить кофе с молоком.
    en: Early in the morning Perast's most recently married man raises a young tree in front of St Nicholas's Church. It is hung with ribbons, biscuits and little bottles of milk and wine. Townspeople and guests then walk through town singing, and finish with milky coffee.
  recurrence: {type: fixed, start: 05-01}
  town: perast
  placeId: osm-node-48069998
  participation: watch
  sources:
    - https://bokanews.me/perast-tradicionalno-kicenje-mada-1-maja-znak-veselja-i-nade-u-bolje-sutra/
    - https://radioskala.me/mad/

- id: ocean-lava
  kind: festival
  title:
    ru: Триатлон Ocean Lava
    en: Ocean Lava Triathlon
  description:
    ru: 'Триатлон на «половинке»: плавание в заливе у стен Старого города, около 90 км на велосипеде вдоль берега через Пераст и бег по Доброте. Вода в мае холодная, нужен гидрокостюм. Участие по регистрации; на время велоэтапа часть прибрежной дороги перекрывают.'
    en: 'A middle-distance triathlon: a swim below the Old Town walls, about 90 km of cycling along the shore through Perast, and a run in Dobrota. The water is cold in May, so bring a wetsuit. Register in advance; part of the bay road closes for the bike leg.'
  recurrence:
    type: customary
    start: 05-01
    end: 05-31
    label:
      ru: обычно в мае
      en: usually in May
  town: kotor
  participation: join
  sources:
    - https://total-montenegro-news.com/sport/4036-ocean-lava
    - https://vistica.wordpress.com/2016/07/07/ocean-lava-montenegro/
    - http://www.pressreader.com/uk/220-triathlon-magazine/20190613/281560882290881

- id: st-basil-day
  kind: festival
  title:
    ru: День святого Василия Острожского
    en: St Basil of Ostrog Day
  description:
    ru: Никшич чествует своего небесного покровителя. Утром служат литургию в соборе, построенном на средства Николая II, а позже тысячи верующих идут от него крестным ходом через центр города. Паломники в этот день стекаются и в монастырь Острог, к мощам святого.
    en: Nikšić honours its patron saint. A morning liturgy is held in the cathedral endowed by Tsar Nicholas II, and later thousands walk from it in procession through the centre. Pilgrims also gather at Ostrog Monastery, where the saint's relics lie.
  recurrence: {type: fixed, start: 05-12}
  town: niksic
  placeId: osm-node-9248188917
  participation: join
  sources:
    - http://arhiva.svetigora.com/node/5396
    - https://tvhram.rs/vesti/vesti-iz-crkve/955/sabor-svetog-vasilija-znak-vaskrsenja-hristovoga

- id: shooting-of-the-rooster
  kind: festival
  title:
    ru: Стрельба по петуху в Перасте
    en: Shooting of the Rooster
  description:
    ru: 'Пераст вспоминает победу над турками в 1654 году: играет оркестр, моряки танцуют коло, затем стрелки целятся в петуха, который изображает врага. Победитель получает вышитое полотенце и ставит городу бочонок вина. По обычаю мишенью служит настоящая птица, так что зрелище не для всех.'
    en: Perast recalls its victory over the Ottomans in 1654 with a band, the Boka Navy dance and a shooting contest in which a rooster stands for the enemy. The winner receives an embroidered towel and owes the town a barrel of wine. By custom the target is a real bird, so it is not for everyone.
  recurrence: {type: fixed, start: 05-15}
  town: perast
  placeId: osm-node-48069998
  participation: watch
  sources:
    - https://rollmaps.com/Montenegro/Perast/Madj.13.html?ltype=dogadjaji&id=53&gid=31
    - https://www.lonelyplanet.com/montenegro/perast/events/a/poi-fes/1324788
    - http://radiodux.com/tags/perast

- id: made-in-new-york-jazz
  kind: festival
  title:
    ru: Джазовый фестиваль Made in New York
    en: Made in New York Jazz Festival
  description:
    ru: Звёзды мирового джаза выходят на сцену одним составом с балканскими музыкантами; здесь выступали Ди Ди Бриджуотер и Натан Ист. Большие концерты дают в Порто-Монтенегро и в Подгорице, бывают и уличные джем-сейшены.
    en: International jazz names share one stage with Balkan musicians; past guests include Dee Dee Bridgewater and Nathan East. The main concerts are at Porto Montenegro and in Podgorica, with street jam sessions on the side.
  recurrence:
    type: customary
    start: 06-15
    end: 06-30
    label:
      ru: обычно во второй половине июня
      en: usually in the second half of June
  town: tivat
  placeId: osm-way-319152740
  participation: watch
  sources:
    - https://madeinnyjazz.com/Made_In_New_York_Jazz_Festival_Montenegro/
    - https://www.kolektiv.me/252267/made-in-new-york-jazz-festival-promovise-dzez-muziku-i-inspirise-mlade-muzicare-da-se-oprobaju-u-tom-zanru

- id: purgatorije
  kind: festival
  title:
    ru: Театральный фестиваль «Пургаторие»
    en: Purgatorije Theatre Festival
  description:
    ru: Всё лето на открытой сцене Тивата идут спектакли по новым пьесам и известным книгам. Если язык — помеха, выбирайте танцевальные постановки и концерты. Афишу публикует городской Центр культуры.
    en: All summer Tivat's open-air stage shows new plays and adaptations of books. If language is a barrier, choose the dance pieces and concerts. The town's Cultural Centre publishes the programme.
  recurrence:
    type: customary
    start: 06-21
    end: 08-31
    label:
      ru: обычно с конца июня по август
      en: usually late June to August
  town: tivat
  participation: watch
  sources:
    - https://likeabird.me/summer-2023-festivals-in-montenegro/

- id: white-field-jazz
  kind: festival
  title:
    ru: Джазовый фестиваль White Field
    en: White Field Jazz Festival
  description:
    ru: Название — это «Биело-Поле» по-английски. В краю, где привыкли к народной музыке, несколько вечеров звучат джаз, блюз, рок, этника и электроника; фестиваль проводили уже больше пятнадцати раз.
    en: The name is Bijelo Polje in English. For a few evenings a town known for folk music turns to jazz, blues, rock, world and electronic acts; there have been more than fifteen editions.
  recurrence:
    type: customary
    start: 06-21
    end: 07-31
    label:
      ru: обычно в конце июня или в июле
      en: usually late June or July
  town: bijelo-polje
  participation: watch
  sources:
    - https://ratkoviceve.bijelopolje.co.me/index.php/arhiva/arhiva-glavnih-vijesti/824-i-male-sredine-mogu-da-budu-nosioci-vaznih-kulturnih-dogadaja-u-bijelom-polju-zavrsen-16-white-field-jazz-festival
    - http://www.expat.com/forum/viewtopic.php?id=696940

- id: boka-navy-day
  kind: festival
  title:
    ru: День Бокельского морского братства
    en: Boka Navy Day
  description:
    ru: В годовщину устава 1463 года моряки в старинной форме получают ключи от Котора и на три дня символически берут власть в городе. После церемонии у Морских ворот они танцуют на Оружейной площади коло из двенадцати фигур. Традиция внесена в список нематериального наследия ЮНЕСКО.
    en: On the anniversary of its 1463 statute, the seamen's brotherhood receives the keys of Kotor and symbolically rules the town for three days. After the ceremony at the Sea Gate it dances a twelve-figure kolo in historic uniform on the Square of Arms. The tradition is on UNESCO's intangible heritage list.
  recurrence: {type: fixed, start: 06-26}
  town: kotor
  placeId: osm-node-29052086
  participation: watch
  sources:
    - https://bokanews.me/dan-bokeljske-mornarice-26-jun-2

- id: childrens-theatre-festival
  kind: festival
  title:
    ru: Которский фестиваль детских театров
    en: Kotor Children's Theatre Festival
  description:
    ru: Площади Старого города превращаются в открытые сцены, где для детей играют труппы из разных стран. Фестиваль длится больше недели и открывает летнюю программу KotorArt.
    en: The Old Town's squares become open-air stages where companies from several countries perform for children. The festival runs for over a week and opens the KotorArt summer.
  recurrence:
    type: customary
    start: 07-01
    end: 07-15
    label:
      ru: обычно в первой половине июля
      en: usually in the first half of July
  town: kotor
  placeId: osm-node-29052086
  participation: watch
  sources:
    - https://www.visit-montenegro.com/montenegro/events-and-festivals/
    - https://www.total-montenegro-news.com/news/lifestyle/page-4

- id: theatre-city
  kind: festival
  title:
    ru: Фестиваль «Град-театр»
    en: Theatre City (Grad Teatar)
  description:
    ru: С 1987 года Старый город Будвы каждое лето становится театром под открытым небом. Спектакли играют на площадях, классическую музыку — в старинных церквях, а писатели выступают на площади Поэтов.
    en: Every summer since 1987 Budva's Old Town has turned into an open-air theatre. Plays take over the squares, classical concerts use the old churches, and writers read on Poets' Square.
  recurrence:
    type: customary
    start: 07-01
    end: 08-31
    label:
      ru: обычно в июле и августе
      en: usually July to August
  town: budva
  placeId: osm-node-6936486985
  participation: watch
  sources:
    - https://likeabird.me/summer-2023-festivals-in-montenegro/
    - http://deliciousmontenegro.me/2017/06/11/festival-the-city-theater/
    - http://cherna.gora.me/travel-and-holidays/travel-and-holidays-montenegro-theatre-city-budva-budva/

- id: bar-chronicle
  kind: festival
  title:
    ru: Фестиваль «Барская летопись»
    en: Bar Chronicle (Barski ljetopis)
  description:
    ru: 'Главный летний фестиваль Бара проходит с конца 1980-х: два месяца спектаклей, концертов, выставок и литературных вечеров. С 2003 года в программу входит Средиземноморская книжная ярмарка.'
    en: Bar's summer arts festival has run since the late 1980s, with two months of plays, concerts, exhibitions and literary evenings. The Mediterranean Book Fair joined the programme in 2003.
  recurrence:
    type: customary
    start: 07-01
    end: 08-31
    label:
      ru: обычно в июле и августе
      en: usually July to August
  town: bar
  participation: watch
  sources:
    - https://visitbar.org/indexmanifestacijeen.html

- id: days-of-music
  kind: festival
  title:
    ru: Дни музыки
    en: Days of Music
  description:
    ru: Дней десять подряд в Херцег-Нови звучит классическая музыка. Фестиваль ведёт счёт с 1980-х годов; основная площадка — зал «Парк» на улице Негоша.
    en: About ten days of classical concerts, at a festival that dates from the 1980s. The main venue is the Park Hall on Njegoševa Street.
  recurrence:
    type: customary
    start: 07-10
    end: 07-20
    label:
      ru: обычно в середине июля
      en: usually mid-July
  town: herceg-novi
  participation: watch
  sources:
    - https://www.total-montenegro-news.com/lifestyle/3172-11-festivals-in-herceg-novi-from-april-to-september
    - https://www.hercegfest.me/en/haps/

- id: days-of-mountain-flowers
  kind: festival
  title:
    ru: Дни горных цветов
    en: Days of Mountain Flowers
  description:
    ru: На берегу Чёрного озера выставляют венки из горных цветов, резьбу, вязание и местные молочные продукты. В Неговудже устраивают скачки и народные состязания, а желающие вместе поднимаются на Боботов-Кук.
    en: Wreaths of mountain flowers, woodcarving, knitting and local dairy produce go on show beside the Black Lake. There are horse races and folk sports at Njegovuđa, and a group ascent of Bobotov Kuk that hikers can join.
  recurrence:
    type: customary
    start: 07-10
    end: 07-20
    label:
      ru: обычно в середине июля
      en: usually mid-July
  town: zabljak
  placeId: osm-way-56693189
  participation: both
  sources:
    - https://arhiva.kodex.me/clanak/145716/pocinje-manifestacija-dani-planinskog-cvijeca

- id: durmitor-trail-run
  kind: festival
  title:
    ru: Горный забег Durmitor Trail Run
    en: Durmitor Trail Run
  description:
    ru: Забег по национальному парку стартует у Чёрного озера, на высоте 1416 м. Трассы идут через хвойный лес, по каменистым склонам и мимо горных озёр. Дистанции — от 5 до 42 км, нужна регистрация.
    en: This race through the national park starts at the Black Lake, 1,416 m up. Courses cross conifer forest and rocky slopes and pass several mountain lakes. Distances range from 5 to 42 km; register in advance.
  recurrence:
    type: customary
    start: 07-11
    end: 07-20
    label:
      ru: обычно в середине июля
      en: usually mid-July
  town: zabljak
  placeId: osm-way-56693189
  participation: join
  sources:
    - https://www.durmitortrail.run/race-info
    - https://www.kolektiv.me/253869/odrzan-coinis-durmitor-trail-run-trkacki-spektakl-u-srcu-divlje-prirode-nacionalnog-parka

- id: kotorart
  kind: festival
  title:
    ru: Фестиваль KotorArt
    en: KotorArt
  description:
    ru: Крупнейший фестиваль искусств в стране. Его основа — концерты классики «Дни музыки дона Бранко»; здесь выступал, например, скрипач Неманья Радулович. Кроме музыки — театр, выставки и публичные беседы «Площадь философов».
    en: The country's largest arts festival. At its core are the classical concerts of Don Branko's Music Days, whose guests have included the violinist Nemanja Radulović. Theatre, exhibitions and the Philosophers' Square talks fill out the month.
  recurrence:
    type: customary
    start: 07-11
    end: 08-20
    label:
      ru: обычно с середины июля до середины августа
      en: usually mid-July to mid-August
  town: kotor
  placeId: osm-node-29052086
  participation: watch
  sources:
    - https://likeabird.me/summer-2023-festivals-in-montenegro/
    - https://www.total-montenegro-news.com/news/lifestyle/page-4

- id: blueberry-days
  kind: festival
  title:
    ru: Дни черники
    en: Blueberry Days
  description:
    ru: Две недели Плав празднует сбор черники. По городу проходят сборщицы ягод и фольклорные ансамбли, на площади угощают черничными пирогами и продают мёд. В финале — большой концерт и выборы Мисс Черники.
    en: Plav celebrates the blueberry harvest for a fortnight. Berry pickers and folk ensembles parade through town, and the square fills with stalls of blueberry cakes and honey. It ends with a big concert and the crowning of Miss Blueberry.
  recurrence:
    type: customary
    start: 07-15
    end: 07-31
    label:
      ru: обычно во второй половине июля
      en: usually in the second half of July
  town: plav
  participation: both
  sources:
    - https://etv-pwa.superdesk.pro/drustvo/plav-domacin-jubilarnog-izdanja-manifestacije-dani-borovnice-od-16-jula-do-1-avgusta
    - https://radioskala.me/najava-23-dana-borovnice-plav-15-31-jul-2023-godine

- id: fasinada
  kind: festival
  title:
    ru: Фашинада
    en: Fašinada
  description:
    ru: На закате цепочка связанных лодок, украшенных тополиными ветками, везёт камни к рукотворному острову Богородицы на Рифе. Под звон колоколов их бросают в море — так Пераст укрепляет остров с 1452 года. На вёслах только местные мужчины; гости смотрят с набережной.
    en: At sunset a chain of roped boats, decked with poplar branches, carries stones to the man-made island of Our Lady of the Rocks. They are dropped into the sea as the bells ring, the way Perast has shored up the island since 1452. Only local men row; visitors watch from the waterfront.
  recurrence: {type: fixed, start: 07-22}
  town: perast
  placeId: osm-way-176180433
  participation: watch
  sources:
    - https://www.globtourmontenegro.com/en/news/fasinada-22nd-of-july-2014-51
    - https://radioskala.me/mad/
    - https://www.lonelyplanet.com/montenegro/perast/events/a/poi-fes/1324788

- id: kotor-summer-carnival
  kind: festival
  title:
    ru: Летний карнавал в Которе
    en: Kotor Summer Carnival
  description:
    ru: Три-четыре дня масок, концертов и рыбацких угощений на набережной Муо. В последний вечер по главной улице проходят около тридцати карнавальных групп с Балкан и из Италии, а потом гулянье до ночи идёт на площадях Старого города. Зрителей собирается больше десяти тысяч, приезжайте заранее.
    en: Three or four days of masks, concerts and a fishermen's feast on the quay at Muo. On the last evening some thirty troupes from the Balkans and Italy parade down the main road, and the party moves on to the Old Town squares. More than ten thousand come to watch, so arrive early.
  recurrence:
    type: customary
    start: 08-01
    end: 08-10
    label:
      ru: обычно в начале августа
      en: usually early August
  town: kotor
  placeId: osm-node-29052086
  participation: both
  sources:
    - https://primorskenovine.me/index.php/k2/zavrsen-kotorski-karneval
    - https://www.kolektiv.me/255302/video-uz-gorana-karana-poceo-22-internacionalni-ljetnji-kotorski-karneval

- id: ali-pasha-springs-gathering
  kind: festival
  title:
    ru: Гулянье у источников Али-паши
    en: Gathering at Ali Pasha's Springs
  description:
    ru: В Ильин день до двадцати тысяч человек идут из Гусине к источникам у подножия гор Проклетие. Ради этой встречи выходцы из здешних мест приезжают со всего света. Днём — ярмарка, музыка и еда, вечером — концерт в центре города.
    en: On St Elijah's Day some twenty thousand people walk from Gusinje to the springs below the Prokletije. Emigrants return from all over the world for the reunion. There is a fair with music and food by day, and a concert in town at night.
  recurrence: {type: fixed, start: 08-02}
  town: gusinje
  placeId: osm-node-4220097110
  participation: join
  sources:
    - http://deliciousmontenegro.me/2017/03/15/gusinje-summer/
    - https://issuu.com/dnevne-novine/docs/967/17

- id: lastva-festivities
  kind: festival
  title:
    ru: Праздник в Горня-Ластве
    en: Lastva Festivities
  description:
    ru: Деревня Горня-Ластва над Тиватом уже больше полувека празднует в первую субботу августа. Перед церковью моряки Бокельского братства танцуют коло под городской оркестр, потом до ночи играет музыка. В непогоду праздник могут перенести.
    en: The village of Gornja Lastva, above Tivat, has held its feast on the first Saturday of August for over fifty years. The Boka Navy dances its kolo in front of the church to the town band, and live music follows. Bad weather can postpone it.
  recurrence: {type: weekday, month: 8, weekday: saturday, ordinal: 1}
  town: tivat
  placeId: osm-node-420843207
  participation: watch
  sources:
    - https://tivat.travel/feste-manifestacije/lastovo-festivities
    - https://bokanews.me/51-lastovska-festa-tradicija-koja-se-postuje
    - https://feral.bar/post/22876

- id: lake-fest
  kind: festival
  title:
    ru: Рок-фестиваль Lake Fest
    en: Lake Fest
  description:
    ru: Три вечера рока на берегу озера Крупац под Никшичем; хедлайнеры — известные группы бывшей Югославии. Многие живут в палаточном лагере под тополями, где музыка не смолкает круглые сутки. Ночи здесь прохладные, возьмите тёплые вещи.
    en: Three nights of rock on the shore of Lake Krupac, outside Nikšić, headlined by the big bands of the former Yugoslavia. Many stay in the campsite under the poplars, where the music never quite stops. Nights are cool, so bring a warm layer.
  recurrence:
    type: customary
    start: 08-01
    end: 08-15
    label:
      ru: обычно в первой половине августа
      en: usually in the first half of August
  town: niksic
  placeId: osm-relation-2351572
  participation: watch
  sources:
    - https://montenegro.org/lake-fest-rock-spectacle-at-the-heart-of-niksic/
    - https://mnemagazin.me/2025/08/07/lake-fest-razgovori-u-kampu-ritam-misli-8-avgusta
    - https://vijesti.me/amp/117640/nikad-vise-ljudi-u-kampu-lake-festa-hladno-je-ali-se-brzo-ugriju

- id: bedem-fest
  kind: festival
  title:
    ru: Музыкальный фестиваль Bedem Fest
    en: Bedem Fest
  description:
    ru: Два-три вечера концертов у стен старой крепости Никшича. Фестиваль придумали в 2010 году для местных групп, а теперь на нём играют рок, блюз, севдах и рэп музыканты со всего региона.
    en: Two or three evenings of concerts at the walls of Nikšić's old fortress. Founded in 2010 as a stage for local bands, it now brings rock, blues, sevdah and rap acts from across the region.
  recurrence:
    type: customary
    start: 08-01
    end: 08-31
    label:
      ru: обычно в августе
      en: usually in August
  town: niksic
  placeId: osm-way-351486047
  participation: watch
  sources:
    - https://www.pivaratrebjesa.com/bedem-fest-u-niksicu-6-i-7-septembra/
    - https://mladiberana.me/?p=211247
    - https://mnemagazin.me/2025/08/22/bedem-fest-program-sinoc-otkazan-zbog-nevremena-ajs-nigrutin-i-djus-nastupaju-veceras

- id: swimming-marathon
  kind: festival
  title:
    ru: Заплыв Сутоморе — Бар
    en: Sutomore–Bar Swimming Marathon
  description:
    ru: Пять километров по открытому морю от Сутоморе до Бара; заплыв проводят с 1988 года. Финиш — в районе Тополица, там же удобнее всего болеть. Об условиях участия спросите в туристической организации Бара.
    en: A 5 km open-sea race from Sutomore to Bar, held since 1988. The finish is at Topolica, which is also the place to watch. Ask Bar's tourist organisation how to enter.
  recurrence:
    type: customary
    start: 08-01
    end: 08-31
    label:
      ru: обычно в августе
      en: usually in August
  town: bar
  participation: join
  sources:
    - https://visitbar.org/indexmanifestacijeen.html

- id: montenegro-film-festival
  kind: festival
  title:
    ru: Кинофестиваль в Херцег-Нови
    en: Montenegro Film Festival
  description:
    ru: Крупнейший кинофестиваль страны ведёт историю с 1987 года, когда здесь стали показывать югославское кино. Около недели фильмы идут под открытым небом, на летней сцене крепости Канли-Кула.
    en: The country's largest film festival began in 1987 as a showcase of Yugoslav directing. For about a week films are screened in the open air, on the summer stage of the Kanli Kula fortress.
  recurrence:
    type: customary
    start: 08-01
    end: 08-31
    label:
      ru: обычно в августе
      en: usually in August
  town: herceg-novi
  placeId: osm-way-145949506
  participation: watch
  sources:
    - https://booking.me/Default.aspx?sifraStranica=1439
    - https://hercegnovi.me/en/1234/meni-kult-eng/vijesti-kultur-meni?start=70

- id: guitar-art-summer-fest
  kind: festival
  title:
    ru: Фестиваль гитары Guitar Art
    en: Guitar Art Summer Fest
  description:
    ru: Пять-шесть вечеров гитарной музыки в Старом городе. Звёзды играют в крепости Канли-Кула — здесь выступали Томми Эммануэль и Милош Карадаглич. Концерты поменьше проходят на Музыкальной площади, и вход на них бывает свободным.
    en: Five or six evenings of guitar music in the Old Town. Headliners, who have included Tommy Emmanuel and Miloš Karadaglić, play in the Kanli Kula fortress. Smaller concerts on Music Square are often free.
  recurrence:
    type: customary
    start: 08-11
    end: 08-21
    label:
      ru: обычно в середине августа
      en: usually mid-August
  town: herceg-novi
  placeId: osm-way-145949506
  participation: watch
  sources:
    - https://webalkans.eu/bs/news/eu-support-for-the-16th-guitar-art-summer-fest-in-montenegro
    - https://trebinjelive.info/2013/08/14/herceg-novi-pocinje-guitar-art-summer-fest?lang=lat

- id: boka-night
  kind: festival
  title:
    ru: Бокельская ночь
    en: Boka Night
  description:
    ru: 'Карнавал на воде: десятки лодок, превращённых в светящиеся декорации, трижды проходят вдоль набережной перед жюри. Их готовят неделями и часто высмеивают городские новости. Парад начинается около девяти вечера, после него — фейерверк и концерты на площадях.'
    en: 'A carnival on the water: dozens of boats, rebuilt as illuminated floats, pass the waterfront and the jury three times. They take weeks to make and often lampoon local affairs. The parade starts around 9 pm, followed by fireworks and concerts in the squares.'
  recurrence:
    type: customary
    start: 08-16
    end: 08-31
    label:
      ru: обычно в одну из суббот второй половины августа
      en: usually a Saturday in the second half of August
  town: kotor
  placeId: osm-node-29052086
  participation: watch
  sources:
    - https://kotor.travel/boka-night/
    - https://kotor.travel/boka-night-2022/
    - http://www.balkaninsight.com/en/article/boka-s-night-as-a-pick-of-the-holiday-season-in-montenegro

- id: petrovac-night
  kind: festival
  title:
    ru: Петровацкая ночь
    en: Petrovac Night
  description:
    ru: Петровац провожает высокий сезон народным гуляньем. На пристани перетягивают канат и состязаются в воде, на набережной бесплатно угощают рыбой, вином и пивом — очереди длинные. Вечер заканчивается большим концертом.
    en: Petrovac sees off the high season with a street feast. There is a tug of war and water games at the harbour, and long queues for free fish, wine and beer on the promenade. The evening ends with a big concert.
  recurrence:
    type: customary
    start: 08-21
    end: 08-31
    label:
      ru: обычно в конце августа
      en: usually late August
  town: petrovac
  placeId: osm-node-705456583
  participation: both
  sources:
    - https://crnagoraapartmani.me/manifestacije-u-budvi-u-2022-godini/
    - https://vijesti.me/vijesti/drustvo/220659/petrovacka-noc-za-kraj-sezone
    - http://kolektiv.me/231584/video-petrovacka-noc-senzacionalnim-koncertom-dzibonija-najavljenja-uspjesna-postsezona

- id: sea-dance
  kind: festival
  title:
    ru: Фестиваль Sea Dance
    en: Sea Dance Festival
  description:
    ru: Пляжный фестиваль электронной и поп-музыки от создателей сербского EXIT; здесь выступали Jamiroquai, Найл Роджерс и Нина Кравиц. Он менял пляжи и даты и проходил не каждый год, поэтому проверьте анонс, прежде чем планировать поездку.
    en: A beach festival of electronic and pop music from the team behind Serbia's EXIT; Jamiroquai, Nile Rodgers and Nina Kraviz have played. It has changed beaches and dates and has skipped years, so check the announcement before you plan around it.
  recurrence:
    type: customary
    start: 08-21
    end: 08-31
    label:
      ru: обычно в конце августа
      en: usually late August
  town: budva
  participation: watch
  sources:
    - https://crnagoraapartmani.me/manifestacije-u-budvi-u-2022-godini/
    - https://www.seadancefestival.me/en/news/all-about-sea-dance-festival-2018
    - https://www.seadancefestival.me/en/news/sea-dance-wont-be-held-in-montenegro-this-year-moving-to-croatia-turkey-or-bulgaria
    - http://blog.travel.s1ck.ch/2014/07/seadance-15-18072014.html

- id: petrovac-jazz-festival
  kind: festival
  title:
    ru: Джазовый фестиваль в Петроваце
    en: Petrovac Jazz Festival
  description:
    ru: 'Несколько вечеров джаза у моря на исходе сезона: играют в основном музыканты из стран бывшей Югославии. Помимо концертов бывают мастер-классы и выставки.'
    en: A few evenings of seaside jazz at the end of the season, mostly by musicians from the former Yugoslavia. Workshops and exhibitions accompany the concerts.
  recurrence:
    type: customary
    start: 08-29
    end: 09-10
    label:
      ru: обычно на рубеже августа и сентября
      en: usually around the start of September
  town: petrovac
  participation: watch
  sources:
    - https://crnagoraapartmani.me/manifestacije-u-budvi-u-2022-godini/
    - https://www.visit-montenegro.com/news/petrovac-jazz-fest/
    - https://mondo.me/Magazin/Kultura/a141/Jazz-festival-u-Petrovcu.html

- id: herceg-novi-comics-festival
  kind: festival
  title:
    ru: Фестиваль комиксов в Херцег-Нови
    en: Herceg Novi Comics Festival
  description:
    ru: Крупнейший в стране фестиваль комиксов длится около недели. Его открывают на площади Белависта, выставки художников идут в городских галереях, а вечерние концерты — в крепости Форте-Маре.
    en: The country's largest comics festival lasts about a week. It opens on Belavista Square, with artists' exhibitions in the town galleries and evening concerts in the Forte Mare fortress.
  recurrence:
    type: customary
    start: 09-01
    end: 09-10
    label:
      ru: обычно в начале сентября
      en: usually early September
  town: herceg-novi
  participation: watch
  sources:
    - https://hercegnovi.me/en/1234/meni-kult-eng/vijesti-kultur-meni?start=70

- id: ratkovic-poetry-evenings
  kind: festival
  title:
    ru: Поэтические вечера Ратковича
    en: Ratković Poetry Evenings
  description:
    ru: Международный фестиваль поэзии носит имя уроженца города Ристо Ратковича и проводится больше полувека. Поэты из разных стран читают стихи, а между чтениями идут выставки, спектакли и концерты.
    en: This international poetry festival, named after the local writer Risto Ratković, has run for over fifty years. Poets from many countries give readings, with exhibitions, plays and concerts in between.
  recurrence:
    type: customary
    start: 09-01
    end: 09-10
    label:
      ru: обычно в начале сентября
      en: usually early September
  town: bijelo-polje
  participation: watch
  sources:
    - https://www.tobijelopolje.me/index.php/en/news/200-45-ratkoviceve-veceri-poezije-2
    - https://radiobijelopolje.me/index.php/bijelo-polje/22830-jubilarne-ratkoviceve-veceri-poezije-u-septembru-white-field-jazz-festival-ceka-bolje-dane

- id: sirun-day
  kind: festival
  title:
    ru: День шируна
    en: Širun Day
  description:
    ru: Старейший рыбацкий праздник побережья назван в честь ставриды-шируна, которой осенью особенно много. У стен Старого города жарят около полутора тонн рыбы и бесплатно раздают её с вином и пивом. Гости перетягивают канат и пытаются снять окорок с намазанного бревна.
    en: The coast's oldest fishermen's feast is named after the širun, or horse mackerel, which is plentiful in autumn. About a tonne and a half is cooked outside the Old Town walls and handed out free with wine and beer. Visitors join the tug of war and try to fetch a ham from a greased pole.
  recurrence:
    type: customary
    start: 10-01
    end: 10-10
    label:
      ru: обычно в первые выходные октября
      en: usually the first weekend of October
  town: budva
  placeId: osm-node-6936486985
  participation: join
  sources:
    - https://naslovi.net/rd/24226005
    - https://rtvbudva.me/vijesti/u-budvi-odrzan-jubilarni-dan-siruna/9874
    - https://feral.bar/post/16998

- id: podgorica-millennium-run
  kind: festival
  title:
    ru: Подгорицкий марафон Millennium Run
    en: Podgorica Millennium Run
  description:
    ru: Забеги на 5 и 10 км, полумарафон и марафон стартуют в воскресенье с моста Миллениум; накануне бегут дети. Регистрироваться нужно заранее, в день старта это обычно уже невозможно. Мост и часть улиц на это время перекрывают.
    en: The 5 km, 10 km, half and full marathon start on the Millennium Bridge on Sunday, with children's races the day before. Register ahead, as race-day entry is not normally possible. The bridge and some streets close to traffic.
  recurrence:
    type: customary
    start: 11-01
    end: 11-15
    label:
      ru: обычно в первой половине ноября
      en: usually in the first half of November
  town: podgorica
  placeId: osm-relation-3085030
  participation: join
  sources:
    - https://podgorica.run/english
    - https://podgorica.run/en/rules
    - https://vijesti.me/sport/ostali-sportovi/726470/manifestacija-milenijum-ran-i-naredne-cetiri-godine-na-ulicama-podgorice

- id: old-olive-tree-gatherings
  kind: festival
  title:
    ru: Встречи под Старой оливой
    en: Gatherings under the Old Olive Tree
  description:
    ru: С 1987 года у Старой оливы в Мировице встречаются детские писатели и школьники со своими стихами и рисунками на тему «Олива, мир, дружба». В последний день они сажают деревце и опускают в море оливковый венок.
    en: Since 1987 children's authors have met schoolchildren at the Old Olive Tree in Mirovica to share poems and drawings on the theme of olive, peace and friendship. On the last day they plant a tree and cast an olive wreath into the sea.
  recurrence:
    type: customary
    start: 11-01
    end: 11-30
    label:
      ru: обычно в ноябре
      en: usually in November
  town: bar
  placeId: osm-node-2269422377
  participation: watch
  sources:
    - https://visitbar.org/indexmanifestacijeen.html
    - http://destination-montenegro.com/bar-events/

- id: maslinijada
  kind: festival
  title:
    ru: Праздник оливы «Маслиниада»
    en: Olive Festival (Maslinijada)
  description:
    ru: На мощёной улице Старого Бара хозяева оливковых рощ дают пробовать масло и оливки, рядом продают мёд, вино и мандарины. Праздник проводят с 2002 года. Накануне ярмарки устраивают прогулку по старым тропам через рощи.
    en: Growers line the cobbled street of Stari Bar to offer tastings of their oil and olives, alongside honey, wine and mandarins. The festival dates from 2002. On the day before the fair there is a walk along the old paths through the groves.
  recurrence:
    type: customary
    start: 11-21
    end: 11-30
    label:
      ru: обычно в конце ноября
      en: usually late November
  town: stari-bar
  placeId: osm-way-210722592
  participation: join
  sources:
    - https://en.vijesti.me/news-b/society/732546/olive-grove-is-the-crown-of-Bar-tradition-and-culture
    - https://barinfo.me/pred-sjutrasnju-maslinijadu-maslinari-prosetali-dzidzarinom
    - https://www.septemberhotels.com/event/maslinijada/

- id: wine-and-bleak-festival
  kind: festival
  title:
    ru: Фестиваль вина и уклейки
    en: Wine and Bleak Festival
  description:
    ru: На день-два Вирпазар превращается в дегустационный зал под открытым небом. Пробуют уклейку — мелкую рыбу из Скадарского озера — и запивают вином из соседней Црмницы; есть и домашняя ракия, и жареные пончики.
    en: For a day or two Virpazar becomes an open-air tasting room. The stars are bleak, a small fish from Lake Skadar, and wine from neighbouring Crmnica, with local brandy and fried doughnuts on the side.
  recurrence:
    type: customary
    start: 12-01
    end: 12-31
    label:
      ru: обычно в декабре
      en: usually in December
  town: virpazar
  placeId: osm-node-192272840
  participation: join
  sources:
    - https://visitbar.org/indexmanifestacijeen.html
    - https://www.visit-montenegro.com/main-cities/bar/bar-tourism/events/3/
    - https://barinfo.me/ovog-vikenda-festival-vina-i-ukljeve

- id: budva-christmas-market
  kind: festival
  title:
    ru: Рождественская ярмарка в Будве
    en: Budva Christmas Market
  description:
    ru: В городском парке рядом со Старым городом рестораны Будвы открывают деревянные домики с едой и напитками. По вечерам играют группы и диджеи. Ярмарка (Božićna pjaceta) захватывает оба Рождества, католическое и православное.
    en: Budva's restaurants set up wooden food and drink huts in the park next to the Old Town, with bands and DJs in the evening. The market (Božićna pjaceta) spans both the Catholic and the Orthodox Christmas.
  recurrence:
    type: customary
    start: 12-11
    end: 01-20
    label:
      ru: обычно с середины декабря до середины января
      en: usually mid-December to mid-January
  town: budva
  participation: join
  sources:
    - https://crnagoraapartmani.me/manifestacije-u-budvi-u-2022-godini/
    - https://vijesti.me/amp/15142/perper-za-kraj-budvanskih-svecanosti

- id: budva-new-year-concerts
  kind: festival
  title:
    ru: Новогодние концерты в Будве
    en: Budva New Year Concerts
  description:
    ru: Около трёх вечеров подряд на площади у стен Старого города выступают звёзды балканской эстрады и рока, и гости съезжаются со всей бывшей Югославии. Днём идёт детская программа, а 1 января бывает концерт классической музыки.
    en: For about three nights Balkan pop and rock stars play the square outside the Old Town walls, drawing crowds from all over the former Yugoslavia. There are shows for children by day, and often a classical concert on 1 January.
  recurrence:
    type: customary
    start: 12-28
    end: 01-03
    label:
      ru: обычно в конце декабря и начале января
      en: usually late December to early January
  town: budva
  placeId: osm-node-6936486985
  participation: watch
  sources:
    - https://crnagoraapartmani.me/manifestacije-u-budvi-u-2022-godini/
    - https://radiotivat.com/2021/11/09/dziboni-i-brena-u-budvanskoj-novogodisnjoj-noci/
