- id: osm-node-308687242
  subcategory: town
  lat: 42.43038
  lon: 18.69881
  town: tivat
  name:
    ru: Тиват
    en: Tivat
    local: Tivat
  aliases:
    - Teodo
    - Теодо
    - Набережная Пине
    - Pine promenade
    - Тиват набережная
  description:
    ru: >-
      Самый молодой и самый ровный город Боки: вместо крепостных стен и лестниц
      здесь широкая набережная с пальмами. Горы не заслоняют запад, поэтому
      вечером в Тиват приезжают провожать солнце.
    en: >-
      The bay’s youngest and flattest town has a broad, palm-lined promenade in
      place of ramparts and stairs. No mountain blocks the west, so people come
      in the evening for the sunset.
  facts:
    - ru: >-
        Городской парк заложен в 1892 году: австрийским морским офицерам велели
        привозить саженцы из плаваний.
      en: >-
        The town park dates from 1892, when Austrian naval officers were ordered
        to bring seedlings back from their voyages.
    - ru: >-
        В летней усадьбе которских дворян Буча теперь галерея и открытая сцена.
      en: >-
        The summer house of Kotor’s noble Buća family is now a gallery and
        open-air stage.

- id: osm-way-319152740
  subcategory: marina
  lat: 42.43361
  lon: 18.69015
  town: tivat
  featured: true
  name:
    ru: Порто-Монтенегро
    en: Porto Montenegro
    local: Porto Montenegro
  aliases:
    - Порто Монтенегро
    - Марина Тиват
    - Порт Монтенегро
    - Tivat marina
  description:
    ru: >-
      На месте военной верфи вырос квартал с пальмами, бутиками и причалами для
      суперъяхт. Гулять по пирсам может любой, и разглядывать многопалубные суда
      с флагами далёких островов — отдельное развлечение.
    en: >-
      A naval shipyard has become a quarter of palms, boutiques and superyacht
      berths. Anyone may walk the quays, and inspecting the many-decked boats
      with their far-flung flags is an entertainment in itself.
  facts:
    - ru: >-
        Марина занимает территорию Арсенала, основанного австро-венгерским
        флотом.
      en: The marina occupies the Arsenal, founded by the Austro-Hungarian navy.
    - ru: От верфи сохранили портовый кран — он стал символом квартала.
      en: >-
        A dockside crane from the shipyard was kept and has become the quarter’s
        emblem.

- id: osm-way-1364470106
  duplicateIds:
    - osm-node-6420988511
    - osm-node-6420988510
  subcategory: museum
  lat: 42.43763
  lon: 18.69367
  town: tivat
  name:
    ru: Музей морского наследия
    en: Naval Heritage Collection
    local: Zbirka pomorskog nasljeđa
  aliases:
    - Подводная лодка Тиват
    - Музей подводных лодок
    - Подлодка
    - Tivat submarine
    - Submarine museum
    - Naval Heritage Museum
    - Podmornica Heroj
  description:
    ru: >-
      Главный экспонат виден издалека: настоящая подводная лодка стоит на суше
      посреди Порто-Монтенегро. В неё можно забраться и пройти по тесным
      отсекам, а в здании рядом рассказывают историю тиватского Арсенала.
    en: >-
      The main exhibit is hard to miss: a real submarine standing on dry land in
      Porto Montenegro. You can climb in and squeeze through its compartments,
      while the building alongside tells the story of the Tivat Arsenal.
  facts:
    - ru: Большая лодка — югославская P-821 «Герой».
      en: The big boat is the Yugoslav P-821 Heroj.
    - ru: Рядом с ней выставлена сверхмалая подлодка P-912.
      en: Next to it stands the midget submarine P-912.
  tip:
    ru: Внутрь лодки водят с сопровождающим; люки узкие.
    en: The submarine is visited with a guide, and the hatches are narrow.

- id: osm-way-339162771
  duplicateIds:
    - osm-way-207443372
  subcategory: nature_reserve
  lat: 42.39432
  lon: 18.71644
  town: tivat
  name:
    ru: Тиватские солила
    en: Tivat Salt Pans
    local: Tivatska solila
  aliases:
    - Солила
    - Заповедник Солила
    - Solila
    - Solila nature reserve
    - Тиватска солила
  description:
    ru: >-
      Бывшие соляные промыслы за аэропортом стали птичьим заповедником. Ровная
      дорожка идёт между мелкими заводями, где кормятся цапли и кулики, а в
      холодное время года иногда появляются фламинго.
    en: >-
      Former salt pans beyond the airport have become a bird reserve. A level
      path runs between shallow pools where herons and waders feed, joined now
      and then by flamingos in the colder months.
  facts:
    - ru: В Средние века за здешнюю соль спорили Котор и его соседи.
      en: >-
        In the Middle Ages, Kotor and its neighbours quarrelled over the salt
        made here.
    - ru: Болота охраняются Рамсарской конвенцией.
      en: The marsh is protected under the Ramsar Convention.
  tip:
    ru: Больше всего птиц с осени до весны. Возьмите бинокль.
    en: Birds are most numerous from autumn to spring. Bring binoculars.

- id: osm-way-128450964
  subcategory: beach
  lat: 42.3857
  lon: 18.68422
  town: radovici
  name:
    ru: Пляж Плави-Хоризонти
    en: Plavi Horizonti Beach
    local: Plavi horizonti
  aliases:
    - Голубые горизонты
    - Плави Горизонти
    - Плави хоризонти
    - Blue Horizons
    - Pržno Luštica
  description:
    ru: >-
      Песчаная подкова в глубине закрытой бухты — большая редкость для этого
      каменистого берега. До глубины идти долго, вода быстро прогревается,
      поэтому пляж любят семьи с малышами.
    en: >-
      A horseshoe of sand at the head of a sheltered cove, a rarity on this
      stony coast. It is a long wade to deep water and the shallows warm
      quickly, so families with toddlers love it.
  facts:
    - ru: >-
        На старых картах бухта называется Пржно; не путайте с посёлком под
        Будвой.
      en: >-
        Older maps call the cove Pržno, not to be confused with the village near
        Budva.
    - ru: Тень дают сосны и оливы, растущие сразу за пляжем.
      en: Pines and olive trees just behind the beach give natural shade.

- id: osm-node-420843207
  subcategory: town
  lat: 42.45392
  lon: 18.70761
  town: tivat
  name:
    ru: Горня-Ластва
    en: Gornja Lastva
    local: Gornja Lastva
  aliases:
    - Горня Ластва
    - Верхняя Ластва
    - Upper Lastva
    - Горња Ластва
  description:
    ru: >-
      Почти опустевшая каменная деревня среди олив на склоне Врмаца. Новостройки
      сюда не добрались, и можно увидеть, как жила Бока до туризма, а заодно
      весь Тиватский залив сверху.
    en: >-
      An almost deserted stone village among olive trees on the slope of Vrmac.
      New building has not reached it, so you see the bay as it was before
      tourism, with the whole Bay of Tivat below.
  facts:
    - ru: Деревня стоит на высоте 300 м и упоминается с XIV века.
      en: The village lies at 300 m and is recorded from the 14th century.
    - ru: Здесь сохранилась маслобойня XIX века, жёрнов которой вращают вручную.
      en: Its 19th-century olive mill is still turned by hand.
    - ru: >-
        В первую субботу августа на сельский праздник съезжаются бывшие жители.
      en: >-
        Former residents return for the village feast on the first Saturday of
        August.

- id: osm-way-444247196
  subcategory: island
  lat: 42.40604
  lon: 18.70392
  town: tivat
  name:
    ru: Остров Цветов
    en: Island of Flowers
    local: Miholjska prevlaka
  aliases:
    - Михольска Превлака
    - Превлака
    - Острво цвијећа
    - Ostrvo cvijeća
    - Prevlaka
    - Монастырь Архангела Михаила
  description:
    ru: >-
      Зелёный островок соединён с берегом узким перешейком. Цветов здесь теперь
      меньше, чем обещает название: приходят ради руин древнего монастыря, возле
      которых снова живут монахи.
    en: >-
      A narrow causeway ties this green islet to the shore. There are fewer
      flowers than the name promises: the draw is the ruined medieval monastery,
      beside which monks are living again.
  facts:
    - ru: >-
        Святой Савва устроил в монастыре Архангела Михаила кафедру Зетской
        епархии.
      en: >-
        St Sava made the Monastery of the Archangel Michael the seat of the
        bishops of Zeta.
    - ru: Длина острова — всего около 300 м.
      en: The island is only about 300 m long.
