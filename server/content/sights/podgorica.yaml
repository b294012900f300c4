- id: osm-node-123860883
  subcategory: town
  lat: 42.44152
  lon: 19.26211
  town: podgorica
  name:
    ru: Подгорица
    en: Podgorica
    local: Podgorica
  aliases:
    - Титоград
    - Titograd
    - Столица Черногории
    - Podgoritsa
  description:
    ru: >-
      Столица не старается понравиться туристам, и в этом её обаяние. За полдня
      можно пройти от турецкого квартала через югославские бульвары к бирюзовой
      Мораче, а вечером занять столик на Негошевой улице вместе со всем городом.
    en: >-
      The capital makes no effort to please tourists, and that is its charm.
      Half a day takes you from the Ottoman quarter along Yugoslav boulevards to
      the turquoise Morača; in the evening, join the rest of the city at a table
      on Njegoševa Street.
  facts:
    - ru: >-
        Название значит «под Горицей» — так зовут сосновый холм-парк над
        центром.
      en: >-
        The name means ‘below Gorica’, the pine-covered hill park above the
        centre.
    - ru: В социалистические годы город назывался Титоградом.
      en: In the socialist era the city was called Titograd.
  tip:
    ru: >-
      Летом это самое жаркое место страны: гуляйте утром или после заката.
    en: >-
      In summer it is the hottest place in the country, so walk in the morning
      or after sunset.

- id: osm-node-2968259625
  duplicateIds:
    - osm-node-12887020592
    - osm-way-224779824
  subcategory: old_town
  lat: 42.43549
  lon: 19.26021
  town: podgorica
  name:
    ru: Стара-Варош и Часовая башня
    en: Stara Varoš and Clock Tower
    local: Stara varoš
  aliases:
    - Стара Варош
    - Старый город Подгорица
    - Сахат-кула
    - Часовая башня
    - Podgorica Old Town
    - Podgorica Clock Tower
    - Sahat kula
  description:
    ru: >-
      От османской Подгорицы после бомбардировок Второй мировой уцелел один
      квартал. За каменной часовой башней начинаются кривые улочки с глухими
      оградами, виноградом и двумя мечетями — почти деревня посреди столицы.
    en: >-
      One quarter of Ottoman Podgorica survived the bombing of the Second World
      War. Behind the stone clock tower begin crooked lanes of high walls, vines
      and two mosques, almost a village in the middle of the capital.
  facts:
    - ru: Стародоганьская мечеть ведёт историю с XV века.
      en: The Starodoganjska Mosque has its origins in the 15th century.
    - ru: Часовая башня, Сахат-кула, долго была самым высоким зданием города.
      en: The clock tower, Sahat Kula, was long the tallest building in town.

- id: osm-way-179918252
  duplicateIds:
    - osm-node-2335157434
  subcategory: fortress
  lat: 42.43893
  lon: 19.25874
  town: podgorica
  name:
    ru: Крепость и мост на Рибнице
    en: Ribnica Fortress and Bridge
    local: Tvrđava Ribnica
  aliases:
    - Депедоген
    - Скалине
    - Саставци
    - Старый мост Подгорица
    - Depedogen
    - Skaline
    - Sastavci
    - Nemanjin grad
    - Old Ribnica Bridge
  description:
    ru: >-
      Там, где Рибница впадает в Морачу, под остатками крепостных стен прячется
      каменный мостик. Это самый романтичный угол Подгорицы: несколько ступеней
      вниз, и шум бульвара пропадает.
    en: >-
      Where the Ribnica joins the Morača, a little stone bridge hides below the
      remains of fortress walls. It is Podgorica’s most romantic corner: a few
      steps down and the noise of the boulevard is gone.
  facts:
    - ru: Крепость, вероятно, построили турки в 1474–1478 годах.
      en: The fortress was probably built by the Ottomans in 1474–78.
    - ru: Мост считается старейшим в городе и восходит к римским временам.
      en: The bridge is held to be the city’s oldest, going back to Roman times.
    - ru: >-
        На Рибнице, согласно житию, родился Стефан Неманя, основатель сербской
        династии.
      en: >-
        Stefan Nemanja, founder of Serbia’s medieval dynasty, was born on the
        Ribnica, according to his biography.

- id: osm-way-175501033
  subcategory: church
  lat: 42.44571
  lon: 19.24823
  town: podgorica
  featured: true
  name:
    ru: Собор Воскресения Христова
    en: Cathedral of the Resurrection
    local: Hram Hristovog Vaskrsenja
  aliases:
    - Храм Воскресения
    - Собор в Подгорице
    - Podgorica Cathedral
    - Saborni hram
    - Храм Христовог Васкрсења
  description:
    ru: >-
      Внизу собор сложен из грубых глыб, а кверху камень становится всё более
      гладким и резным. Внутри золото и фрески покрывают каждый метр, и
      рассматривать их можно долго: среди сюжетов есть вполне современные.
    en: >-
      The cathedral starts as rough boulders at ground level and grows smoother
      and more finely carved as it rises. Inside, gold and frescoes cover every
      surface, and they repay a long look: some subjects are quite modern.
  facts:
    - ru: Собор строили 20 лет и освятили в 2013 году.
      en: It took 20 years to build and was consecrated in 2013.
    - ru: На одной из фресок в адском пламени узнают Тито, Маркса и Энгельса.
      en: >-
        Figures in the flames of hell in one fresco are widely taken for Tito,
        Marx and Engels.
  tip:
    ru: Плечи и колени должны быть закрыты. Загляните и в нижний храм.
    en: Cover shoulders and knees, and look into the crypt church too.

- id: osm-relation-3085030
  subcategory: bridge
  lat: 42.44512
  lon: 19.25838
  town: podgorica
  name:
    ru: Мост Миллениум
    en: Millennium Bridge
    local: Most Milenijum
  aliases:
    - Мост Тысячелетия
    - Миллениум
    - Мост Миленијум
  description:
    ru: >-
      Белый наклонный пилон с веером вант стал эмблемой современной Подгорицы.
      Лучше всего он выглядит вечером, в подсветке, с соседнего пешеходного
      Московского моста.
    en: >-
      A white leaning pylon with a fan of cables has become the emblem of modern
      Podgorica. It looks best lit up in the evening, from the pedestrian Moscow
      Bridge next to it.
  facts:
    - ru: Открыт 13 июля 2005 года, в День государственности.
      en: It opened on Statehood Day, 13 July 2005.
    - ru: Длина моста — 173 м, высота пилона — 57 м.
      en: The bridge is 173 m long and its pylon 57 m high.

- id: osm-node-1738582322
  subcategory: monument
  lat: 42.44415
  lon: 19.25702
  town: podgorica
  name:
    ru: Памятник Высоцкому
    en: Vysotsky Monument
    local: Spomenik Vladimiru Visockom
  aliases:
    - Высоцкий
    - Владимир Высоцкий
    - Vladimir Vysotsky
    - Visotsky statue
  description:
    ru: >-
      Босой Высоцкий с гитарой стоит в зеркальной раме на берегу Морачи. На
      постаменте выбиты его строки о том, как жаль, что Черногория не стала ему
      второй родиной.
    en: >-
      The Soviet singer stands barefoot with his guitar in a mirrored frame
      beside the Morača. The plinth carries his lines regretting that Montenegro
      did not become his second homeland.
  facts:
    - ru: Памятник работы Александра Таратынова открыт в 2004 году.
      en: The monument, by Alexander Taratynov, was unveiled in 2004.
    - ru: Высоцкий приезжал в Черногорию на съёмки в 1974 году.
      en: Vysotsky came to Montenegro to make a film in 1974.
    - ru: Череп у ног напоминает о его Гамлете.
      en: The skull at his feet recalls his Hamlet.

- id: osm-way-175500962
  duplicateIds:
    - osm-node-5509448781
  subcategory: palace
  lat: 42.43798
  lon: 19.25026
  town: podgorica
  name:
    ru: Дворец Петровичей
    en: Petrović Palace
    local: Dvorac Petrovića
  aliases:
    - Дворец короля Николы в Подгорице
    - Крушевац
    - Центр современного искусства
    - Podgorica Royal Palace
    - Kruševac
    - Contemporary Art Centre
  description:
    ru: >-
      Зимняя резиденция короля Николы стоит в старом парке Крушевац. Теперь в её
      залах выставляют современное искусство, а в тени вокруг приятно переждать
      столичную жару.
    en: >-
      King Nikola’s winter residence stands in the old Kruševac park. Its rooms
      now show contemporary art, and the shade around it is a good place to sit
      out the city’s heat.
  facts:
    - ru: >-
        В собрании много работ из Азии, Африки и Латинской Америки — наследие
        Движения неприсоединения.
      en: >-
        The collection is rich in works from Asia, Africa and Latin America, a
        legacy of the Non-Aligned Movement.
    - ru: В парке сохранилась маленькая придворная церковь.
      en: The small court chapel survives in the park.

- id: osm-way-961707114
  subcategory: archaeological_site
  lat: 42.46768
  lon: 19.26547
  town: podgorica
  name:
    ru: Римский город Доклея
    en: Roman Doclea
    local: Duklja
  aliases:
    - Дукля
    - Диоклея
    - Доклея
    - Doclea
    - Dioclea
    - Дукља
  description:
    ru: >-
      В траве у слияния Зеты и Морачи лежат форум, термы и резные карнизы
      римского города. Место почти не обустроено, и бродить среди камней вы,
      вероятно, будете в одиночестве.
    en: >-
      The forum, baths and carved cornices of a Roman town lie in the grass
      where the Zeta meets the Morača. The site is barely developed, and you
      will probably wander the stones alone.
  facts:
    - ru: Городские права Доклея получила в I веке, при Флавиях.
      en: Doclea gained its town charter in the 1st century, under the Flavians.
    - ru: Раскопки начал в 1890 году русский учёный Павел Ровинский.
      en: The Russian scholar Pavel Rovinsky began excavations in 1890.
    - ru: Найденная здесь стеклянная «Подгорицкая чаша» хранится в Эрмитаже.
      en: The glass ‘Podgorica Cup’ found here is in the Hermitage.
  tip:
    ru: Через городище проходит действующая железная дорога.
    en: A working railway line crosses the site.

- id: osm-way-1351594167
  subcategory: monastery
  lat: 42.40372
  lon: 19.23226
  town: podgorica
  name:
    ru: Монастырь Дайбабе
    en: Dajbabe Monastery
    local: Manastir Dajbabe
  aliases:
    - Дайбабе
    - Дайбабский монастырь
    - Манастир Дајбабе
  description:
    ru: >-
      Снаружи виден только фасад с двумя колоколенками — сама церковь уходит в
      пещеру. Низкие неровные своды покрыты наивной росписью, в которой фигуры
      святых повторяют изгибы скалы.
    en: >-
      From outside you see only a façade with two small belfries, for the church
      itself runs back into a cave. Its low, uneven vaults are covered in naive
      paintings whose saints follow the curves of the rock.
  facts:
    - ru: >-
        Монастырь основан в 1897 году после видения, явившегося местному
        пастуху.
      en: It was founded in 1897 after a local shepherd had a vision.
    - ru: >-
        Основатель, Симеон Дайбабский, сам расписывал пещеру до самой смерти в
        1941 году.
      en: >-
        Its founder, Simeon of Dajbabe, painted the cave himself until his death
        in 1941.
  tip:
    ru: >-
      Монастырь стоит по дороге в аэропорт. Плечи и колени должны быть закрыты.
    en: It is on the way to the airport. Cover shoulders and knees.

- id: osm-node-717564191
  duplicateIds:
    - osm-way-971962882
    - osm-node-6902021699
  subcategory: waterfall
  lat: 42.38354
  lon: 19.2792
  town: podgorica
  name:
    ru: Водопад Ниагара
    en: Niagara Falls on the Cijevna
    local: Vodopad Nijagara
  aliases:
    - Ниагара
    - Черногорская Ниагара
    - Водопад на Циевне
    - Niagara
    - Cijevna waterfall
    - Нијагара
  description:
    ru: >-
      Посреди плоской равнины река Циевна широким веером срывается в узкую
      каменную щель. Название дано с улыбкой, но в половодье грохот и брызги
      вполне его оправдывают.
    en: >-
      In the middle of a flat plain, the Cijevna spills in a wide fan into a
      narrow slot in the rock. The name is tongue-in-cheek, but at high water
      the roar and spray live up to it.
  facts:
    - ru: Вода падает примерно на 10 м.
      en: The water drops about 10 m.
    - ru: Циевна берёт начало в Албании, в горах Проклетие.
      en: The Cijevna rises in Albania, in the Prokletije mountains.
  tip:
    ru: >-
      Приезжайте весной или после дождей: к концу лета водопад может
      пересохнуть. Края ущелья не огорожены.
    en: >-
      Come in spring or after rain, as the falls can dry up by late summer. The
      edges of the gorge are unfenced.

- id: osm-node-6711644086
  subcategory: winery
  lat: 42.37552
  lon: 19.32005
  town: tuzi
  name:
    ru: Винный погреб Шипчаник
    en: Šipčanik Wine Cellar
    local: Vinski podrum Šipčanik
  aliases:
    - Плантаже
    - Шипчаник
    - Винодельня Плантаже
    - Plantaže
    - Plantaze winery
    - Sipcanik
    - Vranac
  description:
    ru: >-
      Крупнейшая винодельня страны выдерживает вино в бывшем секретном ангаре
      внутри холма. Вместо истребителей в тоннеле теперь ряды дубовых бочек, а
      дегустация знакомит с местными сортами — вранацем и крстачем.
    en: >-
      The country’s biggest winery ages its wine in a once-secret aircraft
      hangar inside a hill. Oak barrels have replaced the fighter jets, and
      tastings introduce the native Vranac and Krstač grapes.
  facts:
    - ru: Длина тоннеля — 356 м.
      en: The tunnel is 356 m long.
    - ru: Ангар пострадал от бомбардировки 1999 года, а погребом стал в 2007-м.
      en: The hangar was bombed in 1999 and became a cellar in 2007.
  tip:
    ru: На экскурсию нужно записаться заранее.
    en: Tours must be booked ahead.

- id: osm-node-3366900977
  duplicateIds:
    - osm-node-7146286982
    - osm-node-7146337153
  subcategory: fortress
  lat: 42.47055
  lon: 19.36661
  town: podgorica
  name:
    ru: Крепость Медун
    en: Medun Fortress
    local: Medun
  aliases:
    - Медун
    - Метеон
    - Meteon
    - Stari grad Medun
    - Марко Милянов
    - Marko Miljanov
  description:
    ru: >-
      На скалистом гребне в краю кучей турецкая кладка лежит поверх огромных
      иллирийских блоков. У подножия стоит дом Марко Милянова — воеводы, который
      выучился грамоте немолодым и стал классиком.
    en: >-
      On a rocky crest in the Kuči highlands, Ottoman masonry sits on top of
      huge Illyrian blocks. Below stands the house of Marko Miljanov, a warrior
      chief who learnt to write late in life and became a classic author.
  facts:
    - ru: >-
        Иллирийский город Метеон основан на рубеже IV и III веков до нашей эры.
      en: The Illyrian town of Meteon was founded around 300 BC.
    - ru: >-
        Милянов похоронен наверху, у церкви Святого Николая; в его доме открыт
        музей.
      en: >-
        Miljanov is buried on top beside St Nicholas’ church, and his house is a
        museum.

- id: osm-node-7151452224
  subcategory: viewpoint
  lat: 42.48281
  lon: 19.54703
  town: podgorica
  name:
    ru: Грло-Соколово
    en: Grlo Sokolovo
    local: Grlo Sokolovo
  aliases:
    - Соколиное горло
    - Грло Соколово
    - Каньон Циевны
    - Кучка Корита
    - Falcon’s Throat
    - Cijevna Canyon
    - Kučka Korita
  description:
    ru: >-
      Лёгкая тропа через пастбища и буковый лес внезапно обрывается над каньоном
      Циевны. По ту сторону пропасти уже Албания и стена Проклятых гор.
    en: >-
      An easy path through pasture and beech wood ends abruptly above the
      Cijevna canyon. Across the abyss lie Albania and the wall of the Accursed
      Mountains.
  facts:
    - ru: Глубина каньона здесь превышает 1000 м.
      en: The canyon is more than 1,000 m deep here.
    - ru: К площадке ведёт бывшая дозорная тропа пограничников.
      en: The walk follows a former border guards’ patrol path.
  tip:
    ru: >-
      Тропа начинается в Коритах, на узкой панорамной дороге длиной 65 км;
      заправьтесь в Подгорице.
    en: >-
      The path starts at Korita, on a narrow 65 km panoramic circuit; fill up in
      Podgorica.

- id: osm-way-35781006
  subcategory: lake
  lat: 42.6048
  lon: 19.5567
  town: podgorica
  name:
    ru: Букумирское озеро
    en: Lake Bukumir
    local: Bukumirsko jezero
  aliases:
    - Букумир
    - Кучские горы
    - Bukumirsko lake
    - Kuči mountains
    - Букумирско језеро
  description:
    ru: >-
      Маленькое круглое озеро лежит среди зубчатых Кучских гор. Вокруг только
      летние пастушьи хижины-катуны, и трудно поверить, что это всё ещё
      территория столицы.
    en: >-
      A small round lake lies among the jagged Kuči mountains. There is nothing
      around it but shepherds’ summer huts, and it is hard to believe this is
      still within the capital’s boundaries.
  facts:
    - ru: Озеро находится на высоте 1443 м.
      en: The lake lies at 1,443 m.
    - ru: В окружающем массиве 14 вершин выше 2000 м.
      en: The surrounding massif has 14 summits above 2,000 m.
  tip:
    ru: Снег может перекрывать дорогу до мая. Магазинов поблизости нет.
    en: Snow can block the road into May. There are no shops nearby.

- id: osm-way-35779444
  duplicateIds:
    - osm-node-418349395
  subcategory: bridge
  lat: 42.55312
  lon: 19.38743
  town: podgorica
  name:
    ru: Виадук Мала-Риека
    en: Mala Rijeka Viaduct
    local: Vijadukt Mala Rijeka
  aliases:
    - Мала Риека
    - Мост Мала Риека
    - Железная дорога Белград — Бар
    - Belgrade–Bar railway
    - Mala Rijeka Bridge
  description:
    ru: >-
      Самый захватывающий момент железной дороги Белград — Бар: поезд выходит из
      тоннеля и словно повисает над ущельем. Чтобы это испытать, достаточно
      проехать от Подгорицы до Колашина.
    en: >-
      The most dramatic moment on the Belgrade–Bar railway comes when the train
      leaves a tunnel and seems to hang above a gorge. The ride from Podgorica
      to Kolašin is enough to experience it.
  facts:
    - ru: Рельсы проходят в 198 м над рекой; длина виадука — почти 500 м.
      en: >-
        The rails are 198 m above the river, and the viaduct is nearly 500 m
        long.
    - ru: С 1973 по 2001 год это был самый высокий железнодорожный мост в мире.
      en: From 1973 to 2001 it was the highest railway bridge in the world.
  tip:
    ru: >-
      Выбирайте дневной поезд и садитесь слева по ходу из Подгорицы. Пешком на
      мост нельзя.
    en: >-
      Take a daytime train and sit on the left leaving Podgorica. Walking on the
      bridge is forbidden.
