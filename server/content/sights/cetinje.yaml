- id: osm-node-255351379
  duplicateIds:
    - osm-way-167047843
  subcategory: old_town
  lat: 42.38963
  lon: 18.92461
  town: cetinje
  featured: true
  name:
    ru: Цетине
    en: Cetinje
    local: Cetinje
  aliases:
    - Цетинье
    - Цетиње
    - Старая столица
    - Old Royal Capital
    - Cettigne
    - Prijestonica
  description:
    ru: >-
      Бывшая столица похожа на тихое село, в которое по ошибке завезли дворцы и
      посольства. Под липами стоят особняки великих держав, а главные музеи
      страны умещаются в десяти минутах ходьбы. Без Цетине трудно понять, чем
      так гордятся черногорцы.
    en: >-
      The former capital feels like a quiet village to which palaces and
      embassies were delivered by mistake. The great powers’ legations stand
      under lime trees, and the country’s main museums lie within ten minutes’
      walk. Without Cetinje it is hard to grasp what Montenegrins are so proud
      of.
  facts:
    - ru: Город основал в XV веке правитель Зеты Иван Црноевич.
      en: Ivan Crnojević, ruler of Zeta, founded the town in the 15th century.
    - ru: >-
        До 1851 года страной отсюда правили владыки — епископы, бывшие
        одновременно князьями.
      en: >-
        Until 1851 the country was ruled from here by vladikas, bishops who were
        also princes.
    - ru: >-
        По городской байке, проект французского посольства предназначался для
        Каира, но его перепутали на почте.
      en: >-
        Local lore says the French embassy was designed for Cairo and the plans
        went astray in the post.
  tip:
    ru: Здесь заметно прохладнее и дождливее, чем на побережье.
    en: It is noticeably cooler and wetter here than on the coast.

- id: osm-node-420799598
  duplicateIds:
    - osm-way-219105861
  subcategory: monastery
  lat: 42.38784
  lon: 18.92182
  town: cetinje
  featured: true
  name:
    ru: Цетинский монастырь
    en: Cetinje Monastery
    local: Cetinjski manastir
  aliases:
    - Монастырь Цетине
    - Цетиньский монастырь
    - Десница Иоанна Крестителя
    - Монастырь Рождества Богородицы
    - Цетињски манастир
  description:
    ru: >-
      Суровая каменная обитель под скалой веками была и резиденцией правителей,
      и сердцем страны. Паломники едут сюда к деснице Иоанна Крестителя, частице
      Креста Господня и мощам святого Петра Цетинского.
    en: >-
      This austere stone monastery beneath a crag was for centuries both the
      rulers’ residence and the heart of the country. Pilgrims come for the
      right hand of John the Baptist, a fragment of the True Cross and the
      relics of St Peter of Cetinje.
  facts:
    - ru: На нынешнем месте монастырь заложил владыка Данило в 1701 году.
      en: Prince-Bishop Danilo founded it on the present site in 1701.
    - ru: >-
        Мальтийские рыцари подарили святыни Павлу I; из России их вывезли после
        революции.
      en: >-
        The Knights of Malta gave the relics to Tsar Paul I, and they left
        Russia after the Revolution.
    - ru: >-
        В ризнице хранится «Октоих» 1494 года — первая печатная кириллическая
        книга южных славян.
      en: >-
        The treasury has the ‘Oktoih’ of 1494, the first book printed in
        Cyrillic by the South Slavs.
  tip:
    ru: >-
      Плечи и колени должны быть закрыты. Ковчег открывают не всегда, а в
      ризницу обычно пускают группами.
    en: >-
      Cover shoulders and knees. The reliquary is not always opened, and the
      treasury usually admits groups only.

- id: osm-way-167047296
  subcategory: museum
  lat: 42.38782
  lon: 18.92301
  town: cetinje
  name:
    ru: Бильярда
    en: Biljarda
    local: Biljarda
  aliases:
    - Музей Негоша
    - Дворец Бильярда
    - Рельефная карта Черногории
    - Njegoš Museum
    - Relief map of Montenegro
    - Биљарда
  description:
    ru: >-
      Резиденция владыки и поэта Негоша выглядит как небольшая крепость с
      башнями по углам. Имя ей дал первый в стране бильярдный стол, который и
      сейчас стоит наверху, рядом с книгами и личными вещами хозяина.
    en: >-
      The residence of Njegoš, prince-bishop and poet, looks like a small fort
      with a tower at each corner. It takes its name from the country’s first
      billiard table, which still stands upstairs near his books and belongings.
  facts:
    - ru: >-
        Построена в 1838 году на русские деньги по проекту подполковника Якова
        Озерецковского.
      en: >-
        It was built in 1838 with Russian money, to a design by Lieutenant
        Colonel Yakov Ozeretskovsky.
    - ru: >-
        В павильоне во дворе — рельефная карта страны в масштабе 1:10 000,
        сделанная австрийцами в Первую мировую.
      en: >-
        A courtyard pavilion holds a 1:10,000 relief map of the country, made by
        the Austrians in the First World War.

- id: osm-way-167047295
  subcategory: museum
  lat: 42.38749
  lon: 18.92443
  town: cetinje
  name:
    ru: Музей короля Николы
    en: King Nikola’s Museum
    local: Muzej kralja Nikole
  aliases:
    - Дворец короля Николы в Цетине
    - King Nikola’s Palace Cetinje
    - Dvor kralja Nikole
    - Музеј краља Николе
  description:
    ru: >-
      Дворец единственного черногорского короля снаружи не пышнее помещичьего
      дома. Внутри сохранились столовая, спальни и салоны, полные подарков от
      царственной родни, а также ордена, оружие и трофейные знамёна.
    en: >-
      From outside, the palace of Montenegro’s only king is no grander than a
      squire’s house. Inside, the dining room, bedrooms and salons remain full
      of gifts from royal relations, along with medals, weapons and captured
      banners.
  facts:
    - ru: Семья Николы переехала сюда из Бильярды в 1867 году.
      en: Nikola’s family moved here from the Biljarda in 1867.
    - ru: >-
        Короля звали «тестем Европы»: одна его дочь стала королевой Италии, две
        вышли за русских великих князей.
      en: >-
        He was called the ‘father-in-law of Europe’: one daughter became queen
        of Italy and two married Russian grand dukes.

- id: osm-relation-2227155
  subcategory: museum
  lat: 42.38931
  lon: 18.92316
  town: cetinje
  name:
    ru: Национальный музей Черногории
    en: National Museum of Montenegro
    local: Narodni muzej Crne Gore
  aliases:
    - Владин дом
    - Филермская икона
    - Исторический музей
    - Художественный музей
    - Vladin dom
    - Government House
    - Our Lady of Philermos
    - Blue Chapel
  description:
    ru: >-
      В бывшем Доме правительства размещены исторический и художественный музеи.
      Главное сокровище ждёт в затемнённой Голубой капелле: это Филермская икона
      Богоматери в золотом окладе с драгоценными камнями.
    en: >-
      The former Government House contains the history and art museums. Its
      great treasure waits in the darkened Blue Chapel: the icon of Our Lady of
      Philermos, in a gold cover set with precious stones.
  facts:
    - ru: >-
        Икона принадлежала мальтийским рыцарям, а затем хранилась в Гатчине и
        Зимнем дворце.
      en: >-
        The icon belonged to the Knights of Malta and was later kept at Gatchina
        and in the Winter Palace.
    - ru: >-
        В картинной галерее представлены Петар Лубарда, Мило Милунович и Дадо
        Джурич.
      en: The art gallery shows Petar Lubarda, Milo Milunović and Dado Đurić.
  tip:
    ru: Если хотите обойти несколько музеев Цетине, спросите общий билет.
    en: >-
      If you plan to see several of Cetinje’s museums, ask about a combined
      ticket.

- id: osm-way-225682563
  duplicateIds:
    - osm-node-2200462665
    - osm-node-4928280110
  subcategory: church
  lat: 42.3869
  lon: 18.92352
  town: cetinje
  name:
    ru: Церковь на Чипуре
    en: Ćipur Church
    local: Crkva na Ćipuru
  aliases:
    - Дворцовая церковь
    - Чипур
    - Court Church
    - Dvorska crkva
    - Црква на Ћипуру
  description:
    ru: >-
      Маленькая придворная церковь стоит на лужайке среди обломков колонн. Это
      всё, что осталось от первого Цетинского монастыря, с которого начинался
      город.
    en: >-
      The little court church stands on a lawn among broken columns. They are
      all that remains of the first Cetinje Monastery, around which the town
      began.
  facts:
    - ru: Церковь построена в 1886 году.
      en: The church was built in 1886.
    - ru: >-
        В 1989 году сюда перенесли прах короля Николы и королевы Милены, умерших
        в изгнании.
      en: >-
        The remains of King Nikola and Queen Milena, who died in exile, were
        brought here in 1989.

- id: osm-node-420798730
  subcategory: church
  lat: 42.39084
  lon: 18.92441
  town: cetinje
  name:
    ru: Влашская церковь
    en: Vlach Church
    local: Vlaška crkva
  aliases:
    - Влашка црква
    - Влашка церковь
    - Vlah Church
  description:
    ru: >-
      Самую старую церковь Цетине стоит найти ради ограды. Присмотритесь к
      прутьям: это стволы ружей, отбитых у турок.
    en: >-
      Cetinje’s oldest church is worth finding for its fence. Look closely at
      the railings: they are the barrels of rifles captured from the Ottomans.
  facts:
    - ru: >-
        Первый храм поставили здесь пастухи около 1450 года; нынешний облик он
        получил в 1864-м.
      en: >-
        Shepherds built the first church here around 1450; its present form
        dates from 1864.
    - ru: У входа лежат средневековые надгробия — стечки.
      en: Medieval tombstones known as stećci lie by the entrance.

- id: osm-relation-13997675
  duplicateIds:
    - osm-node-420815647
    - osm-node-421703937
  subcategory: national_park
  lat: 42.37756
  lon: 18.84007
  town: cetinje
  featured: true
  name:
    ru: Национальный парк Ловчен
    en: Lovćen National Park
    local: Nacionalni park Lovćen
  aliases:
    - Ловчен
    - Гора Ловчен
    - Иванова Корита
    - Lovcen
    - Mount Lovćen
    - Ivanova Korita
    - Ловћен
  description:
    ru: >-
      Та самая «чёрная гора», от которой, как считается, пошло имя страны,
      встаёт прямо над Которским заливом. Наверху серый карст чередуется с
      буковыми лесами и полянами, где даже в августе свежо. Тропы и места для
      пикника собраны вокруг луга Иванова Корита.
    en: >-
      The ‘black mountain’ that is said to have named the country rises straight
      from the Bay of Kotor. On top, grey limestone alternates with beech woods
      and clearings that stay fresh even in August. Trails and picnic spots
      cluster around the Ivanova Korita meadow.
  facts:
    - ru: Парк основан в 1952 году и занимает 62 км².
      en: The park was founded in 1952 and covers 62 km².
    - ru: Высшая точка — Штировник, 1749 м.
      en: Its highest point is Štirovnik, at 1,749 m.
    - ru: Здесь растёт около 1300 видов растений.
      en: About 1,300 plant species grow here.
  tip:
    ru: Зимой верхние дороги заносит снегом.
    en: Snow blocks the upper roads in winter.

- id: osm-way-210044380
  duplicateIds:
    - osm-way-1314651364
    - osm-way-232384008
  subcategory: monument
  lat: 42.39995
  lon: 18.83752
  town: cetinje
  featured: true
  name:
    ru: Мавзолей Негоша
    en: Njegoš Mausoleum
    local: Njegošev mauzolej
  aliases:
    - Негош
    - Мавзолей на Ловчене
    - Мавзолей Петра Негоша
    - Езерски Врх
    - Mausoleum of Njegos
    - Jezerski vrh
    - Lovćen mausoleum
    - Његошев маузолеј
  description:
    ru: >-
      Правитель и главный поэт Черногории похоронен на вершине горы, как сам и
      завещал. За двумя гранитными черногорками под золотым сводом сидит его
      огромная фигура. Тропа по гребню выводит на круглую площадку, откуда в
      ясный день видна едва ли не вся страна.
    en: >-
      Montenegro’s ruler and greatest poet lies on a mountaintop, as he wished.
      Beyond two granite women in national dress, his huge figure sits under a
      golden vault. A path along the ridge leads to a round platform from which,
      on a clear day, you see most of the country.
  facts:
    - ru: Мавзолей стоит на высоте 1657 м; от парковки к нему ведёт 461 ступень.
      en: It stands at 1,657 m, 461 steps above the car park.
    - ru: >-
        Открыт в 1974 году по проекту Ивана Мештровича на месте прежней часовни.
      en: >-
        Designed by Ivan Meštrović, it opened in 1974 on the site of an earlier
        chapel.
    - ru: Статуя Негоша весит 28 тонн.
      en: The statue of Njegoš weighs 28 tonnes.
  tip:
    ru: >-
      Наверху ветрено даже летом — возьмите куртку. Зимой подъезд часто закрыт.
    en: >-
      Bring a jacket, as it is windy even in summer. The access road is often
      closed in winter.

- id: osm-node-421706430
  subcategory: town
  lat: 42.4313
  lon: 18.82477
  town: njegusi
  name:
    ru: Негуши
    en: Njeguši
    local: Njeguši
  aliases:
    - Ньегуши
    - Негушский пршут
    - Njegusi
    - Његуши
    - Njeguški pršut
  description:
    ru: >-
      Горное село на старой дороге из Котора в Цетине пахнет буковым дымом.
      Почти в каждом дворе коптят пршут и выдерживают сыр, а проезжающих зовут в
      коптильню попробовать их с медовиной.
    en: >-
      This mountain village on the old Kotor–Cetinje road smells of beech smoke.
      Almost every household cures pršut ham and matures cheese, and passers-by
      are invited into the smokehouse to try them with a glass of mead.
  facts:
    - ru: >-
        Отсюда родом династия Петровичей-Негошей; дом, где родился поэт Негош,
        стал музеем.
      en: >-
        The Petrović-Njegoš dynasty came from here, and the poet Njegoš’s
        birthplace is a museum.
    - ru: >-
        Вкус пршута объясняют тем, что над селом встречаются морской и горный
        воздух.
      en: >-
        The ham’s flavour is credited to the meeting of sea and mountain air
        above the village.
  tip:
    ru: В семейных коптильнях удобнее платить наличными.
    en: Cash is easiest at family smokehouses.

- id: osm-node-3599537244
  subcategory: cave
  lat: 42.37399
  lon: 18.95354
  town: cetinje
  featured: true
  name:
    ru: Липская пещера
    en: Lipa Cave
    local: Lipska pećina
  aliases:
    - Пещера Липа
    - Липска печина
    - Lipska cave
    - Липска пећина
  description:
    ru: >-
      Большая карстовая пещера под Цетине оборудована дорожками и светом, так
      что пройти её можно и с детьми. К входу везёт маленький автопоезд, а
      внутри ждут высокие залы с каменными занавесями и колоннами.
    en: >-
      This big karst cave near Cetinje has paths and lighting, so it is
      manageable with children. A little road train takes you to the entrance,
      and inside are tall chambers of stone curtains and columns.
  facts:
    - ru: >-
        Длина ходов и залов — около 2,5 км; обычная экскурсия проходит лишь
        часть.
      en: >-
        It has about 2.5 km of passages and halls, of which the standard tour
        covers only part.
    - ru: Король Никола показывал пещеру иностранным гостям.
      en: King Nikola used to show it to foreign guests.
  tip:
    ru: >-
      Внутри всегда 8–12 °C: нужны кофта и закрытая обувь. Вход только с гидом,
      на зиму пещера закрывается.
    en: >-
      It is always 8–12 °C inside, so wear a jumper and closed shoes. Visits are
      guided, and the cave closes for winter.

- id: osm-node-529467160
  subcategory: town
  lat: 42.35635
  lon: 19.02265
  town: rijeka-crnojevica
  name:
    ru: Риека-Црноевича
    en: Rijeka Crnojevića
    local: Rijeka Crnojevića
  aliases:
    - Река Црноевича
    - Риека Црноевича
    - Данилов мост
    - Crnojević River
    - Danilo’s Bridge
    - Ријека Црнојевића
  description:
    ru: >-
      Сонный городок у горбатого каменного моста был когда-то главным рынком и
      портом Черногории. Отсюда уходят лодки и каяки по самой красивой, заросшей
      кувшинками протоке Скадарского озера.
    en: >-
      This sleepy little town by a humpbacked stone bridge was once Montenegro’s
      main market and port. Boats and kayaks leave from here down the loveliest,
      most lily-covered arm of Lake Skadar.
  facts:
    - ru: Мост построил в 1853 году князь Данило в память об отце.
      en: Prince Danilo built the bridge in 1853 in memory of his father.
    - ru: Здесь открылись первая в стране аптека и первая оружейная мастерская.
      en: >-
        The country’s first pharmacy and first gunsmith’s workshop opened here.
    - ru: >-
        В начале XX века местная фабрика делала искусственный жемчуг из рыбьей
        чешуи.
      en: >-
        In the early 20th century a local factory made imitation pearls from
        fish scales.

- id: osm-node-529467174
  duplicateIds:
    - osm-node-4318554889
  subcategory: viewpoint
  lat: 42.36298
  lon: 19.06056
  town: rijeka-crnojevica
  featured: true
  name:
    ru: Павлова Страна
    en: Pavlova Strana Viewpoint
    local: Pavlova strana
  aliases:
    - Смотровая Павлова Страна
    - Изгиб реки Црноевича
    - Подкова
    - Horseshoe bend
    - Skadar Lake viewpoint
  description:
    ru: >-
      Река Црноевича делает здесь почти полную петлю вокруг зелёного холма. За
      ней уходят к Скадарскому озеру конусы гор — этот вид печатают на обложках
      путеводителей.
    en: >-
      The Crnojević River makes an almost complete loop around a green hill
      here. Beyond it, conical mountains recede towards Lake Skadar, a view that
      ends up on guidebook covers.
  facts:
    - ru: Двойную вершину Враньины на горизонте местные прозвали «Софи Лорен».
      en: >-
        Locals have nicknamed the twin peaks of Vranjina, on the horizon,
        ‘Sophia Loren’.
    - ru: Весной вода заливает пойму, а летом русло сужают поля кувшинок.
      en: >-
        In spring the water floods the banks; in summer fields of lilies narrow
        the channel.
  tip:
    ru: Площадка — просто расширение узкой дороги, машин помещается немного.
    en: >-
      The viewpoint is just a widening of a narrow road, with room for few cars.

- id: osm-relation-15505766
  subcategory: fortress
  lat: 42.31702
  lon: 19.15655
  town: golubovci
  name:
    ru: Жабляк-Црноевича
    en: Žabljak Crnojevića
    local: Žabljak Crnojevića
  aliases:
    - Крепость Жабляк
    - Жабляк Црноевича
    - Zabljak Crnojevica fortress
    - Жабљак Црнојевића
  description:
    ru: >-
      Забытая средневековая столица стоит на одиноком холме среди пойменных
      лугов Скадарского озера. За единственными воротами — заросшие руины и
      круговой вид на протоки и горы.
    en: >-
      A forgotten medieval capital stands on a lone hill among Lake Skadar’s
      water meadows. Behind its single gate are overgrown ruins and an all-round
      view of channels and mountains.
  facts:
    - ru: >-
        Црноевичи правили отсюда Зетой, пока в конце 1470-х годов крепость не
        взяли турки.
      en: >-
        The Crnojevićs ruled Zeta from here until the Ottomans took it in the
        late 1470s.
    - ru: Стены достигают 15 м в высоту и 2 м в толщину.
      en: The walls are up to 15 m high and 2 m thick.
  tip:
    ru: >-
      Не путайте с горным Жабляком. Подъезд — со стороны Голубовцев; в паводок
      дорогу может залить.
    en: >-
      Do not confuse it with Žabljak in the mountains. Approach from Golubovci;
      the road can flood.

- id: osm-way-208412973
  subcategory: monastery
  lat: 42.31008
  lon: 19.12821
  town: virpazar
  name:
    ru: Монастырь Ком
    en: Kom Monastery
    local: Manastir Kom
  aliases:
    - Ком
    - Манастир Ком
  description:
    ru: >-
      Один из самых уединённых монастырей страны спрятан на холме среди плавней
      Скадарского озера. Путь к нему по узким протокам запоминается не меньше,
      чем крошечная церковь со старыми фресками.
    en: >-
      One of the country’s most secluded monasteries hides on a hill among the
      marshes of Lake Skadar. The approach through narrow channels is as
      memorable as the tiny church and its old frescoes.
  facts:
    - ru: Построен между 1415 и 1427 годами как усыпальница Црноевичей.
      en: >-
        It was built between 1415 and 1427 as a burial church for the Crnojević
        family.
    - ru: В 1831 году здесь возвели в сан архимандрита юного Негоша.
      en: The young Njegoš was made an archimandrite here in 1831.
  tip:
    ru: >-
      Добираются на лодке из Вирпазара или Враньины; от причала нужно подняться
      по тропе.
    en: Go by boat from Virpazar or Vranjina; a path climbs from the landing.
