- id: osm-node-9248188917
  subcategory: church
  lat: 42.77006
  lon: 18.95245
  town: niksic
  name:
    ru: Собор Василия Острожского
    en: St Basil’s Cathedral, Nikšić
    local: Saborna crkva Svetog Vasilija Ostroškog
  aliases:
    - Собор в Никшиче
    - Nikšić Cathedral
    - Saborna crkva Nikšić
    - Саборна црква Никшић
  description:
    ru: >-
      Белокаменный собор поднимается над соснами на холме, к которому ведёт
      широкая лестница. Он задуман как памятник черногорцам и герцеговинцам,
      павшим в войне с турками, и построен с помощью России.
    en: >-
      The white stone cathedral rises above pines on a hill reached by a broad
      stairway. It was conceived as a memorial to the Montenegrins and
      Herzegovinians who fell fighting the Ottomans, and built with Russian
      help.
  facts:
    - ru: >-
        Возведён в 1895–1900 годах по проекту русского архитектора Михаила
        Преображенского.
      en: >-
        It was built in 1895–1900 to a design by the Russian architect Mikhail
        Preobrazhensky.
    - ru: У подножия холма стоит дворец короля Николы, ныне городской музей.
      en: >-
        King Nikola’s palace, now the town museum, stands at the foot of the
        hill.

- id: osm-way-351486047
  subcategory: fortress
  lat: 42.77462
  lon: 18.9418
  town: niksic
  name:
    ru: Крепость Бедем
    en: Bedem Fortress
    local: Bedem
  aliases:
    - Оногошт
    - Бедем
    - Крепость Никшич
    - Onogošt
    - Anagastum
    - Nikšić fortress
  description:
    ru: >-
      Длинная стена с башнями тянется по скалистой гряде на краю Никшича. С неё
      видны весь город и окружённое горами поле, а летом внутри проходят
      рок-концерты.
    en: >-
      A long wall with towers follows a rocky ridge on the edge of Nikšić. It
      overlooks the whole town and its mountain-ringed plain, and hosts rock
      concerts in summer.
  facts:
    - ru: >-
        В V веке здесь стояла готская крепость Анагастум, которую славяне
        назвали Оногоштом.
      en: >-
        A Gothic fort, Anagastum, stood here in the 5th century; the Slavs
        called it Onogošt.
    - ru: >-
        Турки перестроили укрепления в начале XVIII века и удерживали их до 1877
        года.
      en: >-
        The Ottomans rebuilt the defences in the early 18th century and held
        them until 1877.

- id: osm-way-444928891
  subcategory: bridge
  lat: 42.73149
  lon: 18.96038
  town: niksic
  name:
    ru: Царёв мост
    en: Tsar’s Bridge
    local: Carev most
  aliases:
    - Царев мост
    - Царский мост
    - Emperor’s Bridge
    - Carev Most Nikšić
  description:
    ru: >-
      Длинная каменная аркада пересекает луга к югу от Никшича и кажется слишком
      большой для здешнего канала. Раньше Зета каждую осень разливалась тут
      озером и отрезала город от остальной страны.
    en: >-
      A long stone arcade crosses the meadows south of Nikšić, seemingly far too
      big for the channel beneath. The Zeta used to flood here every autumn,
      cutting the town off from the rest of the country.
  facts:
    - ru: >-
        Мост открыт в 1894 году и назван в честь Александра III, давшего на него
        деньги.
      en: >-
        It opened in 1894 and is named for Tsar Alexander III, who helped pay
        for it.
    - ru: Его проектировал Йосип Сладе, автор Которского серпантина.
      en: It was designed by Josip Slade, the engineer of the Kotor serpentine.

- id: osm-relation-2351572
  duplicateIds:
    - osm-way-1370828188
  subcategory: lake
  lat: 42.792
  lon: 18.893
  town: niksic
  name:
    ru: Озеро Крупац
    en: Lake Krupac
    local: Krupačko jezero
  aliases:
    - Крупац
    - Крупацкое озеро
    - Никшичское море
    - Krupac
    - Крупачко језеро
  description:
    ru: >-
      Жители Никшича зовут это водохранилище своим морем. Летом здесь купаются,
      гребут и рыбачат, а вечером сидят на берегу с местным пивом.
    en: >-
      People in Nikšić call this reservoir their sea. In summer they swim, row
      and fish here, then sit on the shore with the local beer.
  facts:
    - ru: >-
        В августе на берегу проходит рок-фестиваль Lake Fest с палаточным
        лагерем.
      en: >-
        The Lake Fest rock festival and its campsite take over the shore in
        August.
    - ru: Рядом лежит второе водохранилище, Слано, усеянное островками.
      en: A second reservoir nearby, Slano, is dotted with islets.
