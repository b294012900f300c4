- id: osm-way-207524461
  duplicateIds:
    - osm-node-6976190085
    - osm-node-6976191585
  subcategory: monastery
  lat: 42.67478
  lon: 19.03047
  town: danilovgrad
  featured: true
  name:
    ru: Монастырь Острог
    en: Ostrog Monastery
    local: Manastir Ostrog
  aliases:
    - Острог
    - Верхний Острог
    - Василий Острожский
    - Острожский монастырь
    - Ostrog
    - Upper Ostrog
    - Sveti Vasilije Ostroški
    - Манастир Острог
  description:
    ru: >-
      Белый монастырь вмурован в отвесную скалу высоко над долиной Зеты. Это
      главная святыня страны: к мощам Василия Острожского идут православные,
      католики и мусульмане, некоторые — босиком. Две крошечные пещерные церкви
      расписаны прямо по камню.
    en: >-
      A white monastery is set into a sheer cliff high above the Zeta valley. It
      is the country’s holiest place: Orthodox, Catholic and Muslim pilgrims
      come to the relics of St Basil of Ostrog, some of them barefoot. Two tiny
      cave churches are frescoed directly on the rock.
  facts:
    - ru: >-
        Обитель основал в XVII веке герцеговинский митрополит Василий, умерший
        здесь в 1671 году.
      en: >-
        Basil, Metropolitan of Herzegovina, founded it in the 17th century and
        died here in 1671.
    - ru: >-
        Нижний монастырь с Троицкой церковью 1824 года находится в 3 км от
        Верхнего.
      en: >-
        The Lower Monastery, with its Holy Trinity church of 1824, is 3 km from
        the Upper.
    - ru: Больше всего паломников собирается 12 мая, в день памяти святого.
      en: The biggest crowds gather on 12 May, the saint’s feast day.
  tip:
    ru: >-
      Плечи и колени должны быть закрыты. Приезжайте рано утром, пока нет
      очереди; дорога со стороны Даниловграда удобнее.
    en: >-
      Cover shoulders and knees. Arrive early to beat the queue; the road from
      Danilovgrad is the easier one.

- id: osm-way-213904557
  subcategory: monastery
  lat: 42.56042
  lon: 19.12282
  town: danilovgrad
  name:
    ru: Монастырь Ждребаоник
    en: Ždrebaonik Monastery
    local: Manastir Ždrebaonik
  aliases:
    - Ждребаоник
    - Zdrebaonik
    - Манастир Ждребаоник
  description:
    ru: >-
      Женский монастырь с ухоженным садом стоит на равнине у дороги в Острог.
      После острожских очередей здесь особенно ценишь тишину и возможность
      спокойно постоять в храме.
    en: >-
      A convent with a well-tended garden stands on the plain beside the road to
      Ostrog. After the queues there, its quiet and the chance to linger in
      church are especially welcome.
  facts:
    - ru: Церковь Архангела Михаила построена в 1818 году.
      en: The Church of the Archangel Michael was built in 1818.
    - ru: >-
        В ней покоятся мощи святого Арсения, преемника святого Саввы Сербского.
      en: It holds the relics of St Arsenije, successor to St Sava of Serbia.
    - ru: При монастыре работает иконописная мастерская.
      en: The nuns run an icon-painting workshop.
