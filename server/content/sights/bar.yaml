- id: osm-way-210722592
  duplicateIds:
    - osm-node-421275620
    - osm-way-220111329
  subcategory: old_town
  lat: 42.09329
  lon: 19.13546
  town: stari-bar
  featured: true
  name:
    ru: Старый Бар
    en: Stari Bar
    local: Stari Bar
  aliases:
    - Стари Бар
    - Крепость Старый Бар
    - Old Bar
    - Bar Old Town
    - Bar fortress
    - Antivari
    - Tivari
    - Stari grad Bar
  description:
    ru: >-
      Покинутый город стоит на скале у подножия Румии, в стороне от моря. Среди
      плюща и инжира можно часами бродить по остаткам венецианских церквей,
      дворцов и турецких бань. К воротам поднимается базарная улочка с кофейнями
      и оливковым маслом.
    en: >-
      An abandoned town stands on a crag at the foot of Mount Rumija, well back
      from the sea. You can wander for hours through ivy and fig trees among the
      remains of Venetian churches, palaces and an Ottoman bathhouse. A bazaar
      street of coffee houses and olive-oil stalls climbs to the gate.
  facts:
    - ru: Турки владели городом с 1571 по 1878 год.
      en: The Ottomans held the town from 1571 to 1878.
    - ru: >-
        Его разрушила черногорская осада, а довершило дело землетрясение 1979
        года.
      en: >-
        A Montenegrin siege ruined it, and the 1979 earthquake finished the job.
    - ru: Римское имя Антибарум значит «напротив Бари».
      en: Its Roman name, Antibarum, means ‘opposite Bari’.
  tip:
    ru: >-
      От центра нового Бара сюда около 4 км. Булыжник скользкий даже в сухую
      погоду.
    en: >-
      It is about 4 km from modern Bar. The cobbles are slippery even when dry.

- id: osm-way-210722584
  subcategory: bridge
  lat: 42.09443
  lon: 19.13626
  town: stari-bar
  name:
    ru: Барский акведук
    en: Bar Aqueduct
    local: Barski akvadukt
  aliases:
    - Акведук
    - Акведук Старый Бар
    - Stari Bar aqueduct
    - Барски аквадукт
  description:
    ru: >-
      Каменные арки шагают через лощину от горного склона к стенам Старого Бара.
      Акведук выглядит римским, но построили его турки, чтобы провести в город
      родниковую воду.
    en: >-
      Stone arches stride across a hollow from the mountainside to the walls of
      Stari Bar. The aqueduct looks Roman, but the Ottomans built it to bring
      spring water into the town.
  facts:
    - ru: >-
        Осаждая Бар в 1877 году, черногорцы разбили акведук и оставили гарнизон
        без воды.
      en: >-
        Besieging Bar in 1877, the Montenegrins broke the aqueduct and cut off
        the garrison’s water.
    - ru: После землетрясения арки сложили заново.
      en: The arches were rebuilt after an earthquake brought them down.
  tip:
    ru: Целиком он виден с цитадели Старого Бара.
    en: The citadel of Stari Bar gives the full view.

- id: osm-node-2269422377
  duplicateIds:
    - osm-node-9251401617
  subcategory: landmark
  lat: 42.08017
  lon: 19.12941
  town: stari-bar
  name:
    ru: Старая олива
    en: Old Olive Tree
    local: Stara maslina
  aliases:
    - Старая маслина
    - Стара маслина
    - Олива в Мировице
    - Old Olive of Mirovica
    - Mirovica
    - Древняя олива
  description:
    ru: >-
      Узловатое дерево в Мировице считают одним из старейших в Европе. Его ствол
      давно распался на несколько частей, но крона зелена, и олива всё ещё
      плодоносит.
    en: >-
      The gnarled tree at Mirovica is counted among the oldest in Europe. Its
      trunk split into several parts long ago, yet the crown is green and it
      still bears fruit.
  facts:
    - ru: Возраст дерева оценивают более чем в 2000 лет.
      en: The tree is thought to be more than 2,000 years old.
    - ru: >-
        По преданию, под ним мирились враждующие семьи — отсюда название
        Мировица.
      en: >-
        Feuding families are said to have made peace (‘mir’) beneath it, hence
        the name Mirovica.
    - ru: Всего в окрестностях Бара больше 100 тысяч олив.
      en: There are more than 100,000 olive trees around Bar.

- id: osm-way-562738552
  subcategory: palace
  lat: 42.10073
  lon: 19.09121
  town: bar
  name:
    ru: Дворец короля Николы в Баре
    en: King Nikola’s Palace, Bar
    local: Dvorac kralja Nikole
  aliases:
    - Краеведческий музей Бара
    - Дворец Тополица
    - Bar museum
    - Zavičajni muzej Bar
    - Topolica
    - Дворац краља Николе
  description:
    ru: >-
      Летняя резиденция у самой набережной больше похожа на уютную виллу, чем на
      дворец. Теперь в ней городской музей с археологией, костюмами и
      королевской мебелью, а вокруг — тенистый средиземноморский парк.
    en: >-
      This summer residence on the seafront is more comfortable villa than
      palace. It now houses the town museum of archaeology, costume and royal
      furniture, set in a shady Mediterranean park.
  facts:
    - ru: Дворец построен в 1885 году; бальный зал добавили в 1910-м.
      en: The palace dates from 1885, and the ballroom was added in 1910.
    - ru: >-
        Никола выкупил его у своего зятя Петра Карагеоргиевича, будущего короля
        Сербии.
      en: >-
        Nikola bought it from his son-in-law Petar Karađorđević, the future king
        of Serbia.

- id: osm-way-219757345
  subcategory: church
  lat: 42.1015
  lon: 19.09394
  town: bar
  name:
    ru: Собор Святого Иоанна Владимира
    en: St Jovan Vladimir’s Cathedral
    local: Hram Svetog Jovana Vladimira
  aliases:
    - Храм Йована Владимира
    - Собор в Баре
    - Bar cathedral
    - St John Vladimir
    - Храм Светог Јована Владимира
  description:
    ru: >-
      Золотые купола нового собора видны в Баре отовсюду. Зайти стоит ради
      росписи: яркие фрески сплошь покрывают стены и своды.
    en: >-
      The gold domes of the new cathedral can be seen from all over Bar. Go in
      for the painting: vivid frescoes cover the walls and vaults without a gap.
  facts:
    - ru: >-
        Освящён в 2016 году, к тысячелетию гибели князя Иоанна Владимира,
        покровителя города.
      en: >-
        It was consecrated in 2016, a thousand years after the death of Prince
        Jovan Vladimir, the town’s patron.
    - ru: Площадь фресок — почти 5000 м².
      en: The frescoes cover almost 5,000 m².
    - ru: Девять колоколов отлиты в России.
      en: Nine of its bells were cast in Russia.
  tip:
    ru: В пляжной одежде не пускают.
    en: Beachwear is not allowed.

- id: osm-way-258614035
  duplicateIds:
    - osm-node-2637258540
    - osm-relation-17341981
  subcategory: fortress
  lat: 42.15054
  lon: 19.03123
  town: sutomore
  name:
    ru: Крепость Хай-Нехай
    en: Haj-Nehaj Fortress
    local: Haj-Nehaj
  aliases:
    - Хай Нехай
    - Нехай
    - Nehaj
    - Haj Nehaj
    - Хај-Нехај
  description:
    ru: >-
      Зубчатые стены венчают крутую гору над Сутоморе. Здесь нет ни касс, ни
      реставрации — только венецианские и турецкие руины, ящерицы и вид на
      побережье до самого Бара.
    en: >-
      Battlements crown a steep hill above Sutomore. There is no ticket office
      and no restoration, only Venetian and Ottoman ruins, lizards and a view
      down the coast to Bar.
  facts:
    - ru: Церковь Святого Димитрия на вершине старше самой крепости.
      en: The church of St Demetrius on the summit is older than the fortress.
    - ru: В ней было два алтаря — православный и католический.
      en: It had two altars, one Orthodox and one Catholic.
  tip:
    ru: >-
      Тропа крутая и каменистая: нужны закрытая обувь и вода.
    en: >-
      The path is steep and stony: wear closed shoes and carry water.

- id: osm-way-217637182
  subcategory: archaeological_site
  lat: 42.12242
  lon: 19.06111
  town: sutomore
  name:
    ru: Аббатство Ратац
    en: Ratac Abbey
    local: Bogorodica Ratačka
  aliases:
    - Ратац
    - Монастырь Ратац
    - Ратацкое аббатство
    - Ratac monastery
    - Manastir Ratac
  description:
    ru: >-
      На сосновом мысу между Сутоморе и Баром лежат руины бенедиктинского
      монастыря. Когда-то сюда стекались паломники, а теперь среди арок отдыхают
      те, кто пришёл купаться со скал.
    en: >-
      The ruins of a Benedictine abbey lie on a pine-clad cape between Sutomore
      and Bar. Pilgrims once flocked here; now the arches shade people who have
      come to swim off the rocks.
  facts:
    - ru: В XIII веке аббатству пожаловала земли сербская королева Елена.
      en: Queen Jelena of Serbia granted the abbey lands in the 13th century.
    - ru: Османское войско разрушило его в 1571 году.
      en: An Ottoman army destroyed it in 1571.
  tip:
    ru: Берег под руинами облюбовали нудисты.
    en: The shore below the ruins is used by naturists.

- id: osm-way-208434767
  subcategory: beach
  lat: 42.13616
  lon: 19.05586
  town: sutomore
  name:
    ru: Пляж Сутоморе
    en: Sutomore Beach
    local: Plaža Sutomore
  aliases:
    - Сутоморский пляж
    - Sutomorska plaža
    - Плажа Сутоморе
  description:
    ru: >-
      Шумный народный курорт с песчано-галечной полосой под крутыми горами. Сюда
      едут за простым летним весельем: аттракционами, жареной рыбой и музыкой до
      ночи.
    en: >-
      A loud, unpretentious resort with a strip of sand and shingle under steep
      mountains. People come for simple summer fun: fairground rides, grilled
      fish and music until late.
  facts:
    - ru: Длина пляжа — около 1250 м.
      en: The beach is about 1,250 m long.
    - ru: >-
        Это редкий в стране пляж, к которому можно приехать на поезде: от
        Подгорицы около 45 минут.
      en: >-
        It is one of the few beaches in the country served by train, about 45
        minutes from Podgorica.
  tip:
    ru: В летние выходные здесь очень тесно.
    en: Summer weekends are extremely crowded.

- id: osm-node-26864492
  duplicateIds:
    - osm-way-773125808
  subcategory: peak
  lat: 42.10319
  lon: 19.1886
  town: bar
  name:
    ru: Гора Румия
    en: Mount Rumija
    local: Rumija
  aliases:
    - Румия
    - Румија
    - Rumia
  description:
    ru: >-
      Острый гребень над Баром отделяет Адриатику от Скадарского озера. С
      вершины видно и то и другое сразу, а за озером встают горы Албании.
    en: >-
      A sharp ridge above Bar divides the Adriatic from Lake Skadar. From the
      top you see both at once, with the mountains of Albania beyond the lake.
  facts:
    - ru: Высота вершины — 1594 м.
      en: The summit is 1,594 m high.
    - ru: >-
        На Троицу сюда несут крест святого Иоанна Владимира; по традиции в
        шествии участвовали и католики, и мусульмане.
      en: >-
        At Pentecost the cross of St Jovan Vladimir is carried up, a procession
        that Catholics and Muslims traditionally joined.
    - ru: Металлическую церковь доставили на вершину вертолётом в 2005 году.
      en: The metal church on top was flown in by helicopter in 2005.
  tip:
    ru: На гребне нет тени и часто дует сильный ветер.
    en: The ridge has no shade and is often very windy.

- id: osm-relation-392575
  duplicateIds:
    - osm-relation-10147977
  subcategory: national_park
  lat: 42.252
  lon: 19.165
  town: virpazar
  featured: true
  name:
    ru: Скадарское озеро
    en: Lake Skadar
    local: Skadarsko jezero
  aliases:
    - Национальный парк Скадарское озеро
    - Шкодер
    - Скадар
    - Skadar Lake National Park
    - Lake Scutari
    - Lake Shkodra
    - Liqeni i Shkodrës
    - Скадарско језеро
  description:
    ru: >-
      Самое большое озеро Балкан — это поля кувшинок, протоки в тростниках и
      островки с монастырями. С берега его не понять: нужно сесть в лодку и уйти
      туда, где слышно только птиц.
    en: >-
      The largest lake in the Balkans is a world of water lilies, reed channels
      and islets with monasteries. It makes little sense from the shore: take a
      boat out to where you hear only birds.
  facts:
    - ru: >-
        Черногорская часть озера стала национальным парком в 1983 году;
        остальное принадлежит Албании.
      en: >-
        The Montenegrin part became a national park in 1983; the rest belongs to
        Albania.
    - ru: >-
        Здесь отмечено около 280 видов птиц, включая редкого кудрявого пеликана.
      en: >-
        About 280 bird species have been recorded, including the rare Dalmatian
        pelican.
  tip:
    ru: >-
      Лодки отходят из Вирпазара, Враньины и Риеки-Црноевича. Кувшинки цветут с
      конца весны; птиц больше всего рано утром.
    en: >-
      Boats leave from Virpazar, Vranjina and Rijeka Crnojevića. The lilies
      flower from late spring, and birds are best early in the day.

- id: osm-node-192272840
  duplicateIds:
    - osm-node-13011667140
  subcategory: town
  lat: 42.24627
  lon: 19.09061
  town: virpazar
  name:
    ru: Вирпазар
    en: Virpazar
    local: Virpazar
  aliases:
    - Вир-Пазар
    - Вир
    - Vir
    - Vir Pazar
  description:
    ru: >-
      Главные ворота Скадарского озера: одна площадь, каменные мосты и десятки
      лодок у причала. После прогулки по воде здесь заказывают копчёного карпа и
      вранац из окрестной Црмницы.
    en: >-
      The main gateway to Lake Skadar amounts to one square, some stone bridges
      and dozens of moored boats. After a trip on the water, order smoked carp
      and a Vranac from the surrounding Crmnica vineyards.
  facts:
    - ru: Селение впервые упомянуто в 1242 году.
      en: The village is first recorded in 1242.
    - ru: В 1908 году сюда пришла из Бара первая в стране железная дорога.
      en: The country’s first railway reached it from Bar in 1908.
    - ru: >-
        13 июля 1941 года здесь началось восстание против итальянской оккупации.
      en: The uprising against Italian occupation began here on 13 July 1941.
  tip:
    ru: >-
      Сюда ходят поезда из Подгорицы и Бара; от станции нужно немного пройти
      пешком.
    en: Trains run from Podgorica and Bar; the station is a short walk away.

- id: osm-way-205957411
  subcategory: fortress
  lat: 42.24437
  lon: 19.09268
  town: virpazar
  name:
    ru: Крепость Бесац
    en: Besac Fortress
    local: Tvrđava Besac
  aliases:
    - Бесац
    - Besac castle
    - Тврђава Бесац
  description:
    ru: >-
      Небольшая восстановленная крепость стоит на холме прямо над Вирпазаром.
      Короткий подъём даёт то, чего не видно из лодки: рисунок проток, пойму и
      открытую воду за ней.
    en: >-
      A small restored fortress stands on the hill directly above Virpazar. The
      short climb shows what a boat cannot: the pattern of channels, the flood
      plain and the open water beyond.
  facts:
    - ru: Её постройку турками обычно относят к 1478 году.
      en: The Ottomans are usually said to have built it in 1478.
    - ru: Во Вторую мировую итальянцы устроили здесь тюрьму.
      en: The Italians used it as a prison in the Second World War.

- id: osm-node-697795483
  subcategory: winery
  lat: 42.22187
  lon: 19.1116
  town: virpazar
  name:
    ru: Винная деревня Годинье
    en: Godinje Wine Village
    local: Godinje
  aliases:
    - Годинье
    - Године
    - Црмница
    - Crmnica
    - Годиње
  description:
    ru: >-
      Каменные дома старого Годинья срослись в одну маленькую крепость над
      озером. В сводчатых погребах по-прежнему делают вранац, и хозяева охотно
      наливают его гостям.
    en: >-
      The stone houses of old Godinje have grown together into one small
      fortress above the lake. Vranac is still made in the vaulted cellars, and
      the owners gladly pour it for visitors.
  facts:
    - ru: Деревня известна с XIII века; здесь бывали правители из рода Балшичей.
      en: >-
        The village is recorded from the 13th century and was used by the ruling
        Balšić family.
    - ru: В стенах толщиной до метра сохранились бойницы.
      en: Loopholes survive in walls up to a metre thick.
  tip:
    ru: От Вирпазара 4 км. О дегустации лучше договориться заранее.
    en: It is 4 km from Virpazar. Tastings are best arranged ahead.

- id: osm-way-464232841
  duplicateIds:
    - osm-relation-18622014
  subcategory: fortress
  lat: 42.23654
  lon: 19.13227
  town: virpazar
  name:
    ru: Крепость Грможур
    en: Grmožur Fortress
    local: Grmožur
  aliases:
    - Грможур
    - Черногорский Алькатрас
    - Montenegrin Alcatraz
    - Grmozur
  description:
    ru: >-
      Развалины занимают весь скалистый островок, так что кажется, будто стены
      растут из воды. Бывшую тюрьму прозвали черногорским Алькатрасом; теперь её
      населяют только птицы.
    en: >-
      Ruins cover the whole of a rocky islet, so the walls seem to grow from the
      water. The former prison is nicknamed the Montenegrin Alcatraz, and only
      birds occupy it now.
  facts:
    - ru: Крепость построили турки в 1843 году.
      en: The Ottomans built the fort in 1843.
    - ru: Рассказывают, что за сбежавшего узника срок досиживал его охранник.
      en: >-
        It is said that if a prisoner escaped, his guard served the rest of the
        sentence.
  tip:
    ru: Добраться можно только на лодке, обычно из Вирпазара.
    en: It is reached only by boat, usually from Virpazar.

- id: osm-relation-14105768
  subcategory: monastery
  lat: 42.16482
  lon: 19.22963
  town: virpazar
  name:
    ru: Монастырь Бешка
    en: Beška Monastery
    local: Manastir Beška
  aliases:
    - Бешка
    - Остров Бешка
    - Beska island
    - Манастир Бешка
  description:
    ru: >-
      На каменистом острове у южного берега Скадарского озера стоят две
      средневековые церкви. Монахини вернули обитель к жизни после трёх веков
      запустения, развели сад и порой угощают гостей гранатовым соком.
    en: >-
      Two medieval churches stand on a stony island off Lake Skadar’s southern
      shore. Nuns revived the monastery after three centuries of neglect,
      planted an orchard and sometimes offer guests pomegranate juice.
  facts:
    - ru: >-
        Церковь Святого Георгия построил в конце XIV века правитель Зеты Джурадж
        II Балшич.
      en: >-
        Đurađ II Balšić, lord of Zeta, built St George’s at the end of the 14th
        century.
    - ru: >-
        Его вдова Елена возвела вторую церковь около 1440 года и похоронена в
        ней.
      en: >-
        His widow Jelena added the second church around 1440 and is buried in
        it.
  tip:
    ru: >-
      Лодку нанимают на пляже Муричи. Возьмите одежду, закрывающую плечи и
      колени.
    en: >-
      Hire a boat at Murići beach, and bring clothes that cover shoulders and
      knees.

- id: osm-way-56469460
  duplicateIds:
    - osm-way-169541440
  subcategory: beach
  lat: 42.162
  lon: 19.22421
  town: virpazar
  name:
    ru: Пляж Муричи
    en: Murići Beach
    local: Plaža Murići
  aliases:
    - Муричи
    - Murici
    - Мурићи
    - Donji Murići
  description:
    ru: >-
      Лучшее место, чтобы искупаться в Скадарском озере: светлая галька, тёплая
      пресная вода и острова напротив. Дорога сюда идёт высоко над берегом и
      сама стоит поездки.
    en: >-
      The best place to swim in Lake Skadar, with pale pebbles, warm fresh water
      and islands offshore. The road here runs high above the shore and is worth
      the trip by itself.
  facts:
    - ru: Прямо напротив лежит остров Бешка с женским монастырём.
      en: The island of Beška and its convent lie directly opposite.
    - ru: В деревне говорят по-албански, а над оливами поднимается минарет.
      en: >-
        The village is Albanian-speaking, and a minaret rises above its olive
        trees.
  tip:
    ru: >-
      Дорога из Вирпазара однополосная, с редкими разъездами; не оставляйте её
      на тёмное время.
    en: >-
      The road from Virpazar is single-track with few passing places; avoid it
      after dark.
