- id: osm-relation-10383454
  duplicateIds:
    - osm-node-7040512661
  subcategory: old_town
  lat: 41.92369
  lon: 19.20123
  town: ulcinj
  featured: true
  name:
    ru: Старый Улцинь
    en: Ulcinj Old Town
    local: Stari grad Ulcinj
  aliases:
    - Улцинь
    - Ульцинь
    - Ulcinj
    - Ulqin
    - Kalaja
    - Kalaja e Ulqinit
    - Dulcigno
    - Крепость Улцинь
    - Ulcinj Castle
    - Старый город Ульцинь
    - Улцињ
  description:
    ru: >-
      Крепость на скале над морем долго была гнездом корсаров, которых боялась
      вся Адриатика. Она не отполирована, как Котор или Будва: за стенами просто
      живут, сушат бельё и подают рыбу на террасах над обрывом. Снизу доносится
      призыв муэдзина.
    en: >-
      This citadel on a rock above the sea was long a nest of corsairs feared
      across the Adriatic. It is not polished like Kotor or Budva: people simply
      live here, hang out washing and serve fish on cliff-edge terraces. The
      call to prayer drifts up from below.
  facts:
    - ru: >-
        Турки взяли город в 1571 году, а к Черногории он отошёл только в 1880-м.
      en: >-
        The Ottomans took the town in 1571, and it passed to Montenegro only in
        1880.
    - ru: >-
        В башне Балшичей с 1673 года жил в ссылке Шабтай Цви, объявивший себя
        мессией.
      en: >-
        Sabbatai Zevi, the self-proclaimed messiah, was exiled to the Balšić
        Tower in 1673.
    - ru: Местная легенда уверяет, что здесь держали в плену Сервантеса.
      en: Local legend insists that Cervantes was held captive here.
  tip:
    ru: От пляжа ведёт крутая лестница; через верхние ворота заходить легче.
    en: Steep steps lead up from the beach; the upper gate is the easier way in.

- id: osm-way-753528252
  duplicateIds:
    - osm-node-778101815
    - osm-way-130226180
    - osm-way-130226173
  subcategory: museum
  lat: 41.92468
  lon: 19.20147
  town: ulcinj
  name:
    ru: Музей Улциня
    en: Ulcinj Museum
    local: Zavičajni muzej Ulcinj
  aliases:
    - Церковь-мечеть
    - Музей Ульциня
    - Church-Mosque
    - Muzeu i Ulqinit
    - Crkva-džamija
    - Площадь рабов
  description:
    ru: >-
      Несколько старых зданий у верхних ворот крепости хранят античные находки и
      народные костюмы. Самый выразительный экспонат — сама церковь с
      приставленным к ней обрубком минарета.
    en: >-
      A group of old buildings by the citadel’s upper gate holds ancient finds
      and folk costumes. The most telling exhibit is the church itself, with the
      stump of a minaret attached.
  facts:
    - ru: >-
        Церковь Святой Марии построили в 1510 году, а в 1571-м превратили в
        мечеть.
      en: St Mary’s was built in 1510 and turned into a mosque in 1571.
    - ru: На соседней площади пираты, как считается, торговали пленниками.
      en: Pirates are said to have sold their captives on the adjoining square.

- id: osm-way-156809746
  subcategory: beach
  lat: 41.92338
  lon: 19.20501
  town: ulcinj
  name:
    ru: Малый пляж Улциня
    en: Mala Plaža
    local: Mala plaža
  aliases:
    - Мала плажа
    - Малый пляж
    - Городской пляж Ульцинь
    - Small Beach
    - Plazhi i Vogël
    - Ulcinj town beach
  description:
    ru: >-
      Полукруг тёмного мелкого песка лежит прямо под стенами Старого города.
      Днём здесь плещутся дети, а вечером на набережную выходит гулять весь
      Улцинь.
    en: >-
      A half-moon of fine dark sand lies directly under the old town walls.
      Children paddle here by day, and in the evening all Ulcinj comes out to
      stroll along the front.
  facts:
    - ru: Раньше эта бухта служила городской гаванью.
      en: The cove used to be the town’s harbour.
    - ru: У самого пляжа стоит Мечеть моряков.
      en: The Sailors’ Mosque stands right beside the beach.
  tip:
    ru: >-
      В разгар лета свободного песка почти не остаётся — за простором поезжайте
      на Велику-Плажу.
    en: In high summer hardly any sand is free; for space, go to Velika Plaža.

- id: osm-way-156809752
  subcategory: beach
  lat: 41.88874
  lon: 19.30478
  town: donji-stoj
  featured: true
  name:
    ru: Велика-Плажа
    en: Velika Plaža
    local: Velika plaža
  aliases:
    - Большой пляж
    - Великий пляж
    - Велика плажа
    - Long Beach
    - Big Beach
    - Plazhi i Madh
    - Plazha e Madhe
    - Копакабана
  description:
    ru: >-
      Самый длинный пляж страны уходит за горизонт, к албанской границе. Песок
      тёмный и мелкий, море долго остаётся по колено, а после обеда небо
      заполняют воздушные змеи кайтсёрферов.
    en: >-
      The country’s longest beach runs to the horizon and the Albanian border.
      The sand is dark and fine, the sea stays knee-deep a long way out, and
      after lunch the sky fills with kitesurfers’ canopies.
  facts:
    - ru: Длина пляжа — около 12 км.
      en: The beach is about 12 km long.
    - ru: >-
        За дюнами тянутся солоноватые болота, где гнездятся щурки и сизоворонки.
      en: Brackish marshes behind the dunes shelter bee-eaters and rollers.
  tip:
    ru: >-
      В полдень песок обжигает ноги. При волне бывают отбойные течения —
      купайтесь рядом со спасателями.
    en: >-
      The sand burns at midday. Rip currents form in surf, so swim near the
      lifeguards.

- id: osm-relation-10137676
  duplicateIds:
    - osm-way-256390533
    - osm-way-256390526
  subcategory: island
  lat: 41.86204
  lon: 19.35998
  town: ulcinj
  featured: true
  name:
    ru: Ада-Бояна
    en: Ada Bojana
    local: Ada Bojana
  aliases:
    - Ада Бояна
    - Остров Ада
    - Ада Бојана
    - Ada e Bunës
    - Ada Boyana
    - Река Бояна
    - Нудистский пляж
  description:
    ru: >-
      Треугольный остров в устье Бояны: с двух сторон река, с третьей — море и
      песок. Сюда едут за ветром, закатами и ужином в деревянных ресторанах на
      сваях, рядом с которыми висят над водой рыбацкие сети-калимеры.
    en: >-
      A triangular island at the mouth of the Bojana, with river on two sides
      and sea and sand on the third. People come for the wind, the sunsets and
      dinner in wooden restaurants on stilts, beside the hanging fishing nets
      called kalimeras.
  facts:
    - ru: >-
        По преданию, остров намыло вокруг шхуны «Мерито», затонувшей в 1858
        году.
      en: >-
        The island is said to have built up around the schooner Merito, wrecked
        in 1858.
    - ru: Натуристский курорт работает здесь с 1973 года.
      en: A naturist resort has operated here since 1973.
    - ru: Морской пляж тянется почти на 3 км.
      en: The sea beach is nearly 3 km long.
  tip:
    ru: >-
      Значительная часть пляжа нудистская. Вечером не обойтись без средства от
      комаров.
    en: >-
      Much of the beach is naturist. Mosquito repellent is essential in the
      evening.

- id: osm-way-1136822460
  duplicateIds:
    - osm-node-5167274823
  subcategory: nature_reserve
  lat: 41.9209
  lon: 19.27551
  town: ulcinj
  name:
    ru: Улциньская солана
    en: Ulcinj Salina
    local: Ulcinjska solana
  aliases:
    - Солана
    - Фламинго
    - Соляные озёра Ульцинь
    - Ulcinj salt pans
    - Flamingos
    - Kripore e Ulqinit
    - Улцињска солана
  description:
    ru: >-
      На заброшенных соляных промыслах поселились розовые фламинго. По дамбам
      между мелкими бассейнами можно идти или ехать на велосипеде: это одна из
      главных остановок перелётных птиц на Адриатике.
    en: >-
      Pink flamingos have taken over the abandoned salt works. You can walk or
      cycle the dykes between the shallow pans, one of the main stopovers for
      migrating birds on the Adriatic.
  facts:
    - ru: Здесь отмечено около 250 видов птиц.
      en: About 250 bird species have been recorded.
    - ru: Бассейны занимают почти 15 км²; с 2019 года это природный парк.
      en: The pans cover almost 15 km² and have been a nature park since 2019.
  tip:
    ru: Птицы держатся далеко, нужен бинокль. Тени нет совсем.
    en: >-
      The birds keep their distance, so bring binoculars. There is no shade at
      all.

- id: osm-way-171796945
  duplicateIds:
    - osm-node-717465599
    - osm-node-7040411673
  subcategory: bay
  lat: 41.95139
  lon: 19.16554
  town: ulcinj
  name:
    ru: Бухта Валданос
    en: Valdanos Bay
    local: Valdanos
  aliases:
    - Валданос
    - Вальданос
    - Пляж Валданос
    - Valdanos beach
    - Valdanosi
  description:
    ru: >-
      Дорога к этой глубокой бухте идёт через огромную рощу старых олив с
      перекрученными стволами. Внизу — крупная белая галька, чистая вода и
      почти никакой курортной суеты.
    en: >-
      The road to this deep cove winds through a vast grove of old, twisted
      olive trees. At the bottom are big white pebbles, clean water and almost
      no resort bustle.
  facts:
    - ru: Бухта служила укрытием улциньским пиратам.
      en: The cove was a hiding place for Ulcinj’s pirates.
    - ru: Пустые домики на склоне остались от базы отдыха югославской армии.
      en: >-
        The empty chalets on the slope belonged to a Yugoslav army holiday camp.
  tip:
    ru: >-
      Возьмите обувь для купания и еду: вне сезона здесь ничего не работает.
    en: >-
      Bring swimming shoes and food: nothing is open out of season.

- id: osm-way-210385022
  subcategory: archaeological_site
  lat: 41.98662
  lon: 19.31755
  town: ulcinj
  name:
    ru: Древний город Свач
    en: Ruins of Svač
    local: Stari grad Svač
  aliases:
    - Свач
    - Шас
    - Шасское озеро
    - Šas
    - Shas
    - Shasi
    - Suacia
    - Svac
    - Lake Šas
  description:
    ru: >-
      На холме над тихим Шасским озером лежит мёртвый город, у которого были
      свой епископ и своя монета. Из зарослей поднимаются стены двух
      средневековых храмов, а вид открывается до самой Бояны.
    en: >-
      On a hill above quiet Lake Šas lies a dead town that once had its own
      bishop and coinage. The walls of two medieval churches rise from the
      scrub, and the view reaches the Bojana river.
  facts:
    - ru: Легенда насчитывает здесь 365 церквей; найдено около десяти.
      en: Legend gives it 365 churches; about ten have been found.
    - ru: >-
        В 1242 году город разорили монголы, а в 1571-м окончательно разрушили
        турки.
      en: >-
        The Mongols sacked it in 1242, and the Ottomans finally destroyed it in
        1571.
  tip:
    ru: >-
      От дороги минут десять в гору. Держитесь тропы: в камнях бывают змеи.
    en: >-
      It is ten minutes uphill from the road. Keep to the path, as snakes bask
      among the stones.

- id: osm-way-257501604
  subcategory: mosque
  lat: 41.92588
  lon: 19.2038
  town: ulcinj
  name:
    ru: Мечеть Паши
    en: Pasha’s Mosque
    local: Pašina džamija
  aliases:
    - Мечеть Али-паши
    - Пашина джамия
    - Xhamia e Pashës
    - Ali Pasha Mosque
    - Хаммам Улцинь
    - Ulcinj hammam
  description:
    ru: >-
      Небольшая мечеть стоит на крутой улице под стенами крепости. Рассказывают,
      что горожане построили её на выручку от того, что выловили из моря, когда
      шторм разбил осаждавший их венецианский флот.
    en: >-
      This small mosque stands on a steep street below the citadel. The story
      goes that the townspeople paid for it with what they salvaged after a
      storm wrecked a besieging Venetian fleet.
  facts:
    - ru: >-
        Построена в 1719 году и названа в честь османского адмирала Кылыч
        Али-паши.
      en: >-
        It was built in 1719 and named after the Ottoman admiral Kılıç Ali
        Pasha.
    - ru: К мечети примыкает хаммам, который старше её самой.
      en: The hammam attached to it is older than the mosque itself.
  tip:
    ru: Заходите между молитвами и снимайте обувь; женщинам нужен платок.
    en: Visit between prayers and take off your shoes; women need a headscarf.
