- id: osm-node-29052086
  subcategory: old_town
  lat: 42.42492
  lon: 18.77133
  town: kotor
  featured: true
  name:
    ru: Старый Котор
    en: Kotor Old Town
    local: Stari grad Kotor
  aliases:
    - Котор
    - Kotor
    - Старый город Котор
    - Cattaro
    - Каттаро
    - Стари град Котор
    - Котор старый город
  description:
    ru: >-
      Каменный треугольник, зажатый между заливом и отвесной горой: романские
      церкви, дворцы капитанов и переулки, в которых стоит заблудиться нарочно.
      Машин внутри стен нет, зато на каждой площади найдутся кафе и пара
      невозмутимых кошек. Это самый цельный средневековый город страны.
    en: >-
      A stone triangle wedged between the bay and a sheer mountain, filled with
      Romanesque churches, sea captains’ palaces and lanes worth getting lost
      in. No cars pass the walls, and every square has its café and its
      unflappable cats. It is the most complete medieval town in the country.
  facts:
    - ru: В списке Всемирного наследия ЮНЕСКО с 1979 года.
      en: A UNESCO World Heritage Site since 1979.
    - ru: >-
        Венеция правила Котором с 1420 по 1797 год, поэтому на стенах так часто
        встречается крылатый лев.
      en: >-
        Venice ruled Kotor from 1420 to 1797, which is why winged lions keep
        appearing on the walls.
    - ru: >-
        Каменная пирамидка под часовой башней 1602 года служила позорным
        столбом.
      en: >-
        The small stone pyramid below the 1602 clock tower was the town pillory.
  tip:
    ru: Когда в порту стоят круизные лайнеры, приходите рано утром или вечером.
    en: >-
      When cruise ships are in port, come early in the morning or in the
      evening.

- id: osm-way-165389709
  duplicateIds:
    - osm-way-305481242
  subcategory: church
  lat: 42.42417
  lon: 18.77154
  town: kotor
  featured: true
  name:
    ru: Собор Святого Трифона
    en: St Tryphon’s Cathedral
    local: Katedrala Svetog Tripuna
  aliases:
    - Kotor Cathedral
    - Которский собор
    - Собор Святого Трипуна
    - Sveti Tripun
    - San Trifone
    - Катедрала Светог Трипуна
    - Saint Tryphon
  description:
    ru: >-
      Главный храм Котора узнают по двум разным колокольням. Внутри колонны из
      розового камня, остатки фресок в арках и алтарь, на который которские
      ювелиры не пожалели серебра и золота. Поднимитесь в реликварий: оттуда
      можно выйти на балкон над площадью.
    en: >-
      Kotor’s principal church is known by its two mismatched bell towers.
      Inside are pillars of pink stone, traces of frescoes in the arches and an
      altarpiece on which the town’s goldsmiths lavished silver and gold. Climb
      to the reliquary chapel for the balcony over the square.
  facts:
    - ru: Собор освящён в 1166 году.
      en: The cathedral was consecrated in 1166.
    - ru: >-
        Барочные башни появились после землетрясения 1667 года; левую так и не
        достроили.
      en: >-
        The baroque towers followed the earthquake of 1667; the left one was
        never finished.
    - ru: >-
        По преданию, мощи святого привезли из Константинополя венецианские купцы
        в 809 году.
      en: >-
        Tradition says Venetian merchants brought the saint’s relics from
        Constantinople in 809.
  tip:
    ru: Прикройте плечи и колени. Во время мессы туристов не пускают.
    en: Cover shoulders and knees. Sightseeing stops during Mass.

- id: osm-way-207438435
  duplicateIds:
    - osm-node-11022117106
  subcategory: fortress
  lat: 42.42199
  lon: 18.77488
  town: kotor
  featured: true
  name:
    ru: Крепость Святого Иоанна
    en: San Giovanni Fortress
    local: Tvrđava Sveti Ivan
  aliases:
    - Которская крепость
    - Стены Котора
    - Сан-Джованни
    - Kotor Fortress
    - Kotor city walls
    - St John’s Fortress
    - Castel San Giovanni
    - Тврђава Свети Иван
    - Бастион Святого Ивана
  description:
    ru: >-
      Стены Котора зигзагом карабкаются по скале к разрушенной цитадели. Подъём
      тяжёлый, но именно отсюда сняты знаменитые кадры с черепичным
      треугольником города и заливом. Передохнуть можно на полпути, у церкви
      Богоматери Здоровья.
    en: >-
      Kotor’s walls zigzag up the cliff to a ruined citadel. The climb is hard
      work, but this is where the famous pictures of the red-roofed triangle and
      the bay are taken. The Church of Our Lady of Remedy makes a natural rest
      halfway.
  facts:
    - ru: >-
        Наверх ведут около 1350 ступеней; крепость стоит примерно в 260 м над
        городом.
      en: About 1,350 steps lead to the fortress, roughly 260 m above the town.
    - ru: Общая длина укреплений — около 4,5 км.
      en: The fortifications run for about 4.5 km.
    - ru: Стены строили и перестраивали с IX по XIX век.
      en: The walls were built and rebuilt from the 9th century to the 19th.
  tip:
    ru: >-
      Летом выходите рано утром, пока склон в тени. Возьмите воду и нескользкую
      обувь: ступени отполированы до блеска.
    en: >-
      In summer start early, while the slope is in shade. Bring water and shoes
      with grip: the steps are polished smooth.

- id: osm-node-421915233
  subcategory: landmark
  lat: 42.42474
  lon: 18.7697
  town: kotor
  name:
    ru: Морские ворота Котора
    en: Kotor Sea Gate
    local: Vrata od Mora
  aliases:
    - Морские ворота
    - Главные ворота Котора
    - Sea Gate
    - Main Gate
    - Morska vrata
    - Врата од мора
  description:
    ru: >-
      Парадный вход в Старый город ведёт с набережной прямо на Оружейную
      площадь. Задержитесь под аркой: здесь в нескольких шагах друг от друга
      оставили свои знаки Венеция и социалистическая Югославия.
    en: >-
      The ceremonial entrance to the old town leads from the quay straight onto
      the Square of Arms. Pause under the arch, where Venice and socialist
      Yugoslavia left their marks a few steps apart.
  facts:
    - ru: Ворота построены в 1555 году.
      en: The gate was built in 1555.
    - ru: >-
        Над аркой выбиты дата освобождения города, 21 ноября 1944 года, и слова
        Тито.
      en: >-
        Above the arch are a quotation from Tito and the date of the town’s
        liberation, 21 November 1944.
    - ru: >-
        В проходе сохранился рельеф XV века: Мадонна со святыми Трифоном и
        Бернардом.
      en: >-
        A 15th-century relief in the passage shows the Madonna with St Tryphon
        and St Bernard.

- id: osm-way-207626327
  subcategory: church
  lat: 42.4255
  lon: 18.77121
  town: kotor
  name:
    ru: Церковь Святого Луки
    en: St Luke’s Church
    local: Crkva Svetog Luke
  aliases:
    - Sveti Luka
    - Saint Luke Kotor
    - Црква Светог Луке
  description:
    ru: >-
      Крошечная романская церковь стоит посреди одной из самых уютных площадей
      Котора. Долгое время в ней было два алтаря, католический и православный, и
      общины служили по очереди.
    en: >-
      This tiny Romanesque church stands in the middle of one of Kotor’s most
      pleasant squares. For generations it had two altars, Catholic and
      Orthodox, and the congregations took turns.
  facts:
    - ru: Построена в 1195 году, при Стефане Немане.
      en: It was built in 1195, in the reign of Stefan Nemanja.
    - ru: >-
        Большая соседняя церковь Святого Николая намного моложе: её закончили в
        1909 году.
      en: Its big neighbour, St Nicholas, is far younger, dating from 1909.

- id: osm-node-3503321474
  duplicateIds:
    - osm-way-197926373
  subcategory: museum
  lat: 42.42505
  lon: 18.7714
  town: kotor
  name:
    ru: Морской музей Черногории
    en: Maritime Museum
    local: Pomorski muzej Crne Gore
  aliases:
    - Морской музей Котор
    - Kotor Maritime Museum
    - Museum Maritimum
    - Дворец Гргурина
    - Grgurina Palace
    - Поморски музеј
  description:
    ru: >-
      Музей объясняет, откуда у маленьких городков залива столько дворцов. В
      залах барочного особняка собраны модели парусников, портреты капитанов,
      карты и оружие, с которым ходили в море.
    en: >-
      The museum explains how the bay’s little towns came by so many palaces.
      The rooms of a baroque mansion hold model sailing ships, captains’
      portraits, charts and the weapons they took to sea.
  facts:
    - ru: >-
        Занимает дворец семьи Гргурина, построенный в XVIII веке из камня с
        острова Корчула.
      en: >-
        It occupies the 18th-century Grgurina Palace, built of stone from the
        island of Korčula.
    - ru: >-
        Отдельный зал посвящён Бокельской морнарице — братству моряков, устав
        которого датирован 1463 годом.
      en: >-
        One room is given to the Boka Navy, a seamen’s fraternity whose statute
        dates from 1463.

- id: osm-node-4360657497
  subcategory: museum
  lat: 42.4251
  lon: 18.77025
  town: kotor
  name:
    ru: Музей кошек
    en: Cats Museum
    local: Muzej mačaka
  aliases:
    - Музей котов
    - Музей кошек Котор
    - Kotor Cat Museum
    - Музеј мачака
  description:
    ru: >-
      Кошки давно стали неофициальным символом Котора, и у них есть собственный
      музей. Он совсем небольшой, с юмором и хорош как передышка между соборами.
    en: >-
      Cats have long been Kotor’s unofficial emblem, and they have a museum of
      their own. It is very small, good-humoured and a welcome break between
      churches.
  facts:
    - ru: Основа коллекции — старинные открытки, гравюры и реклама с кошками.
      en: >-
        The collection is built around antique postcards, prints and
        advertisements featuring cats.
    - ru: Городские кошки, как считается, ведут род от корабельных крысоловов.
      en: The town’s cats are said to descend from ships’ ratters.

- id: osm-relation-10275841
  subcategory: bay
  lat: 42.46769
  lon: 18.74197
  town: kotor
  featured: true
  name:
    ru: Бока-Которская бухта
    en: Bay of Kotor
    local: Boka Kotorska
  aliases:
    - Которский залив
    - Бока
    - Боко-Которский залив
    - Которская бухта
    - Boka Bay
    - Kotor Bay
    - Kotorski zaliv
    - Bocche di Cattaro
    - Бока Которска
  description:
    ru: >-
      Море здесь уходит глубоко в горы и становится похожим на цепочку озёр.
      Вдоль самой воды тянутся каменные городки с колокольнями и причалами у
      каждого дома. Залив стоит увидеть трижды: с прибрежной дороги, с лодки и
      сверху.
    en: >-
      The sea reaches so far into the mountains here that it looks like a chain
      of lakes. Stone towns line the water’s edge, with bell towers and a jetty
      for every house. See it three ways: from the shore road, from a boat and
      from above.
  facts:
    - ru: Залив врезается в сушу на 28 км, а длина его берегов — больше 100 км.
      en: The bay runs 28 km inland and has more than 100 km of shoreline.
    - ru: >-
        Его часто называют фьордом, но это риа — затопленная морем речная
        долина.
      en: >-
        Often called a fjord, it is really a ria, a river valley drowned by the
        sea.
    - ru: В самом узком месте, проливе Вериге, между берегами около 340 м.
      en: At its narrowest, the Verige strait, it is about 340 m across.
  tip:
    ru: Паром Каменари — Лепетане избавляет от объезда всего внутреннего залива.
    en: The Kamenari–Lepetane ferry saves the drive round the whole inner bay.

- id: osm-node-5646112921
  subcategory: scenic_route
  lat: 42.40653
  lon: 18.79378
  town: kotor
  featured: true
  name:
    ru: Которский серпантин
    en: Kotor Serpentine
    local: Kotorske serpentine
  aliases:
    - Серпантин Котор
    - Ловченский серпантин
    - Старая дорога Котор — Цетине
    - Serpentine road
    - Kotor–Njeguši road
    - 25 поворотов
    - Поглед на Котор
  description:
    ru: >-
      Старая австрийская дорога из Котора в Негуши петляет по почти отвесному
      склону Ловчена. С каждым витком залив уходит всё дальше вниз, пока не
      открывается целиком, вместе с Тиватом и открытым морем.
    en: >-
      The old Austrian road from Kotor to Njeguši loops up the almost vertical
      face of Lovćen. With each bend the bay drops further away, until you see
      all of it, with Tivat and the open sea beyond.
  facts:
    - ru: На подъёме 25 крутых поворотов.
      en: The climb has 25 hairpin bends.
    - ru: >-
        Дорогу строили пять лет и закончили в 1884 году; до неё в Цетине вела
        только вьючная тропа.
      en: >-
        The road took five years and was finished in 1884; until then only a
        mule track led to Cetinje.
  tip:
    ru: >-
      Местами двум машинам не разъехаться, и приходится сдавать назад. Поезжайте
      рано утром, до автобусов.
    en: >-
      In places two cars cannot pass and one has to reverse. Go early, ahead of
      the coaches.

- id: osm-way-1189865312
  duplicateIds:
    - osm-node-11048334043
    - osm-node-11048334044
  subcategory: cable_car
  lat: 42.39548
  lon: 18.74824
  town: kotor
  featured: true
  name:
    ru: Канатная дорога Котор — Ловчен
    en: Kotor Cable Car
    local: Žičara Kotor–Lovćen
  aliases:
    - Канатка
    - Канатная дорога
    - Фуникулёр Котор
    - Lovćen cable car
    - Kotor gondola
    - Жичара Котор
  description:
    ru: >-
      Самый быстрый способ подняться от моря в горы. Кабина плывёт над
      серпантином и старыми фортами, а наверху ждут прохлада, террасы с видом на
      весь залив и трасса для катания на санях по рельсам.
    en: >-
      The quickest way from the sea to the mountains. The cabin floats over the
      serpentine and the old forts to cooler air, terraces overlooking the whole
      bay and an alpine coaster.
  facts:
    - ru: Открыта в августе 2023 года.
      en: It opened in August 2023.
    - ru: Путь длиной 3,9 км занимает около 11 минут.
      en: The 3.9 km ride takes about 11 minutes.
    - ru: Верхняя станция Кук находится на высоте 1348 м.
      en: The upper station, Kuk, stands at 1,348 m.
  tip:
    ru: >-
      Нижняя станция не в самом Которе, а в местечке Дуб, за тоннелем Врмац.
      Зимой и в сильный ветер дорога не работает.
    en: >-
      The lower station is at Dub, beyond the Vrmac tunnel, not in Kotor itself.
      It closes in winter and in strong wind.

- id: osm-way-207431732
  duplicateIds:
    - osm-node-7995347290
  subcategory: fortress
  lat: 42.3959
  lon: 18.76431
  town: kotor
  name:
    ru: Форт Горажда
    en: Fort Goražda
    local: Tvrđava Goražda
  aliases:
    - Горазда
    - Крепость Горажда
    - Fort Gorazda
    - Тврђава Горажда
  description:
    ru: >-
      Австро-венгерский форт врыт в вершину холма между Которским и Тиватским
      заливами. Сюда едут ради гулких казематов и ради заката, который удобно
      смотреть прямо с крыши.
    en: >-
      This Austro-Hungarian fort is dug into a hilltop between the bays of Kotor
      and Tivat. People come for the echoing casemates and for the sunset, best
      watched from the roof.
  facts:
    - ru: Построен в 1884–1886 годах.
      en: It was built in 1884–86.
    - ru: >-
        На крыше уцелела 100-тонная поворотная башня Грюзона — последняя в своём
        роде.
      en: >-
        The 100-ton rotating Gruson turret on the roof is the last of its kind.
    - ru: В Первую мировую форт вёл дуэль с черногорскими батареями на Ловчене.
      en: >-
        In the First World War it duelled with Montenegrin batteries on Lovćen.
  tip:
    ru: Внутри темно, есть неогороженные провалы. Нужен фонарь.
    en: The interior is dark, with unfenced drops. Take a torch.

- id: osm-way-170847930
  subcategory: fortress
  lat: 42.42103
  lon: 18.74929
  town: kotor
  name:
    ru: Форт Врмац
    en: Fort Vrmac
    local: Tvrđava Vrmac
  aliases:
    - Врмац
    - Крепость Врмац
    - Vrmac
    - Тврђава Врмац
  description:
    ru: >-
      Заброшенный форт прячется в соснах на хребте, который отделяет Котор от
      Тивата. От него начинается почти ровная прогулка по гребню, где море видно
      сразу с двух сторон.
    en: >-
      An abandoned fort hides among pines on the ridge that separates Kotor from
      Tivat. An almost level walk along the crest starts here, with the sea on
      both sides.
  facts:
    - ru: Нынешнее здание возведено в 1894–1897 годах.
      en: The present fort was built in 1894–97.
    - ru: >-
        Крыша — бетонная плита толщиной 1,5 м; броневые купола делал завод
        «Шкода».
      en: >-
        The roof is a concrete slab 1.5 m thick, and the armoured cupolas came
        from the Škoda works.
  tip:
    ru: >-
      Пешком сюда поднимаются по старой военной тропе из Муо. Без фонаря внутрь
      не заходите.
    en: >-
      An old military path climbs here from Muo. Do not go inside without a
      torch.

- id: osm-node-48069998
  subcategory: old_town
  lat: 42.48627
  lon: 18.69886
  town: perast
  featured: true
  name:
    ru: Пераст
    en: Perast
    local: Perast
  aliases:
    - Perasto
    - Перасто
    - Пераст старый город
    - Perast old town
  description:
    ru: >-
      Городок в одну набережную, где барочных дворцов хватило бы на небольшую
      столицу. Их строили капитаны, разбогатевшие на венецианской службе.
      Сегодня здесь гуляют вдоль воды, обедают на причалах и садятся в лодку до
      острова Богородицы.
    en: >-
      A town of a single waterfront, with enough baroque palaces for a small
      capital. They were built by captains who grew rich in Venetian service.
      Today you stroll by the water, lunch on a jetty and take a boat to Our
      Lady of the Rocks.
  facts:
    - ru: >-
        В пору расцвета, в XVII–XVIII веках, у города было больше сотни
        кораблей.
      en: >-
        In its heyday, the 17th and 18th centuries, the town had more than a
        hundred ships.
    - ru: >-
        Крепостной стены у Пераста нет: его защищали девять башен.
      en: >-
        Perast has no town wall: nine towers defended it instead.
  tip:
    ru: Въезд в город ограничен; парковки находятся на обоих его концах.
    en: Driving into town is restricted; there are car parks at both ends.

- id: osm-way-164382468
  subcategory: church
  lat: 42.48617
  lon: 18.69867
  town: perast
  name:
    ru: Церковь Святого Николая в Перасте
    en: St Nicholas Church, Perast
    local: Crkva Svetog Nikole
  aliases:
    - Колокольня Пераста
    - Perast bell tower
    - Sveti Nikola Perast
    - Црква Светог Николе
  description:
    ru: >-
      Колокольня этой церкви видна на каждой фотографии Пераста. С неё
      открывается лучший вид на оба островка и пролив Вериге, а в ризнице
      хранятся шитые облачения и дары моряков.
    en: >-
      This church’s bell tower is in every photograph of Perast. It gives the
      best view of the two islets and the Verige strait, while the treasury
      keeps embroidered vestments and sailors’ gifts.
  facts:
    - ru: >-
        Колокольня высотой 55 м построена в 1691 году; часы привезли из Венеции
        в 1730-м.
      en: >-
        The 55 m tower was built in 1691, and its clock came from Venice in
        1730.
    - ru: >-
        За церковью 1616 года стоит апсида огромного нового храма, который так и
        не достроили.
      en: >-
        Behind the 1616 church stands the apse of a huge successor that was
        never completed.
  tip:
    ru: Лестница на колокольню узкая, с низкими сводами.
    en: The tower stairs are narrow, with low ceilings.

- id: osm-node-777062601
  duplicateIds:
    - osm-way-164382485
  subcategory: museum
  lat: 42.48795
  lon: 18.69571
  town: perast
  name:
    ru: Музей Пераста
    en: Perast Museum
    local: Muzej grada Perasta
  aliases:
    - Дворец Буйовичей
    - Bujović Palace
    - Palata Bujović
    - Музеј града Пераста
  description:
    ru: >-
      Редкая возможность войти в один из капитанских дворцов. В комнатах
      остались мебель, портреты, флаги и оружие перастских семей, а с балкона
      залив выглядит так, как его видели хозяева.
    en: >-
      A rare chance to step inside one of the captains’ palaces. The rooms keep
      the furniture, portraits, flags and weapons of Perast’s families, and the
      balcony shows the bay as its owners saw it.
  facts:
    - ru: Дворец Буйовичей построен в 1694 году.
      en: The Bujović Palace dates from 1694.
    - ru: Террасу над аркадой стерегут два каменных венецианских льва.
      en: Two Venetian stone lions guard the terrace above the arcade.

- id: osm-way-176180433
  duplicateIds:
    - osm-way-35446735
    - osm-node-6819413185
    - osm-way-206541724
  subcategory: church
  lat: 42.4867
  lon: 18.68874
  town: perast
  featured: true
  name:
    ru: Богородица на Рифе
    en: Our Lady of the Rocks
    local: Gospa od Škrpjela
  aliases:
    - Госпа од Шкрпела
    - Госпа од Шкрпјела
    - Остров Богородицы
    - Богоматерь на скале
    - Дева Мария на рифе
    - Мадонна на рифе
    - Madonna dello Scarpello
    - Lady of the Rock
  description:
    ru: >-
      Остров под этой церковью с голубым куполом насыпали вручную: поколения
      моряков топили у рифа старые суда и сбрасывали камни. Внутри всё покрыто
      живописью и серебром — так благодарили за возвращение из плавания.
    en: >-
      The island beneath this blue-domed church was made by hand, as generations
      of sailors sank old ships and dropped stones around a reef. The interior
      is covered in paintings and silver, given in thanks for a safe return.
  facts:
    - ru: >-
        По легенде, икону Богородицы нашли на рифе 22 июля 1452 года; в этот
        день жители до сих пор привозят сюда камни.
      en: >-
        Legend says an icon of the Virgin was found on the reef on 22 July 1452;
        locals still bring stones on that date.
    - ru: Церковь 1630 года украшают 68 полотен Трипо Коколи.
      en: The 1630 church holds 68 paintings by Tripo Kokolja.
    - ru: >-
        В музее есть вышивка, над которой жена моряка работала 25 лет, вплетая
        собственные волосы.
      en: >-
        The museum has an embroidery that a sailor’s wife worked on for 25
        years, using her own hair.
  tip:
    ru: Лодки ходят с набережной Пераста. В купальниках в церковь не пускают.
    en: >-
      Boats leave from the Perast waterfront. Beachwear is not allowed in the
      church.

- id: osm-way-35446698
  duplicateIds:
    - osm-way-258792475
  subcategory: island
  lat: 42.4856
  lon: 18.69069
  town: perast
  name:
    ru: Остров Святого Георгия
    en: St George Island
    local: Sveti Đorđe
  aliases:
    - Свети Джордже
    - Остров мёртвых
    - Свети Ђорђе
    - Sveti Djordje
    - Sveti Juraj
    - San Giorgio
    - Island of the Dead
  description:
    ru: >-
      Второй островок Пераста — тёмные кипарисы за монастырской стеной. В
      отличие от рукотворного соседа, он природный, и тишину здесь никто не
      нарушает.
    en: >-
      Perast’s other islet is a clump of dark cypresses behind a monastery wall.
      Unlike its man-made neighbour it is natural, and nobody disturbs its
      silence.
  facts:
    - ru: Бенедиктинское аббатство известно здесь с XII века.
      en: A Benedictine abbey has stood here since the 12th century.
    - ru: >-
        Веками тут хоронили знатных перастцев, отсюда прозвище «остров мёртвых».
      en: >-
        Perast buried its notables here for centuries, hence the nickname
        ‘Island of the Dead’.
  tip:
    ru: Туристов на остров не высаживают; попросите лодочника пройти рядом.
    en: Visitors are not landed here; ask your boatman to pass close by.

- id: osm-way-239301404
  subcategory: archaeological_site
  lat: 42.51282
  lon: 18.69705
  town: risan
  name:
    ru: Римские мозаики Рисана
    en: Risan Roman Mosaics
    local: Rimski mozaici
  aliases:
    - Рисан мозаики
    - Вилла Гипноса
    - Hypnos mosaic
    - Villa Hypnos
    - Risano
    - Римски мозаици
  description:
    ru: >-
      В самом старом городе залива под навесом лежат полы богатой римской виллы.
      Среди геометрических узоров и виноградных лоз найдите медальон с Гипносом:
      крылатый бог сна украшал, как полагают, спальню.
    en: >-
      In the bay’s oldest town, the floors of a wealthy Roman villa lie under a
      protective roof. Among the geometric patterns and vines, look for the
      medallion of Hypnos: the winged god of sleep is thought to have decorated
      the bedroom.
  facts:
    - ru: Мозаики выложены в конце II — начале III века.
      en: The mosaics were laid in the late 2nd or early 3rd century.
    - ru: Другого изображения Гипноса на восточном берегу Адриатики не найдено.
      en: No other image of Hypnos has been found on the eastern Adriatic coast.
    - ru: По преданию, в Рисане укрывалась от римлян иллирийская царица Тевта.
      en: >-
        The Illyrian queen Teuta is said to have taken refuge from the Romans in
        Risan.

- id: osm-node-4494843729
  subcategory: archaeological_site
  lat: 42.49913
  lon: 18.65473
  town: risan
  name:
    ru: Наскальные рисунки в Липцах
    en: Lipci Rock Art
    local: Praistorijski crteži u Lipcima
  aliases:
    - Липци
    - Петроглифы Липци
    - Lipci
    - Lipci rock paintings
    - Prehistoric drawings
  description:
    ru: >-
      На скале над прибрежной дорогой шагают белые олени — их нарисовали задолго
      до прихода римлян. Это короткая остановка между Рисаном и Моринем, на
      которой вы, скорее всего, будете одни.
    en: >-
      White deer walk across a cliff above the shore road, drawn long before the
      Romans arrived. It is a short stop between Risan and Morinj, and you will
      probably have it to yourself.
  facts:
    - ru: Рисунки относят примерно к 800 году до нашей эры.
      en: The drawings are dated to about 800 BC.
    - ru: >-
        Олени идут слева направо в два ряда, в окружении геометрических знаков.
      en: >-
        The deer move from left to right in two rows, surrounded by geometric
        signs.
  tip:
    ru: Тропа короткая, но каменистая и местами заросшая.
    en: The path is short but stony and overgrown in places.

- id: osm-node-2026714414
  subcategory: church
  lat: 42.45329
  lon: 18.74779
  town: prcanj
  name:
    ru: Храм Богородицы в Прчани
    en: Church of Our Lady, Prčanj
    local: Bogorodičin hram
  aliases:
    - Церковь Рождества Богородицы
    - Прчань церковь
    - Prčanj church
    - Our Lady’s Temple
    - Perzagno
    - Богородичин храм
  description:
    ru: >-
      Над тихим посёлком капитанов поднимается храм, который был бы уместен в
      Венеции. От самой воды к нему ведёт парадная лестница, и с верхней
      площадки хорошо виден противоположный берег залива.
    en: >-
      Above a quiet village of sea captains rises a church that would look at
      home in Venice. A grand staircase leads up from the water, and its top
      terrace looks across to the far shore of the bay.
  facts:
    - ru: >-
        Строительство по проекту венецианца Бернардино Маккаруцци началось в
        1789 году и шло около 120 лет.
      en: >-
        Work to a design by the Venetian Bernardino Maccaruzzi began in 1789 and
        lasted some 120 years.
    - ru: >-
        Местные судовладельцы отчисляли на храм долю прибыли и бесплатно возили
        камень с Корчулы.
      en: >-
        Local shipowners gave it a share of their profits and carried the stone
        from Korčula free of charge.
