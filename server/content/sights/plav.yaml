- id: osm-way-26631263
  subcategory: lake
  lat: 42.5951
  lon: 19.92544
  town: plav
  featured: true
  name:
    ru: Плавское озеро
    en: Lake Plav
    local: Plavsko jezero
  aliases:
    - Озеро Плав
    - Плавско езеро
    - Plav Lake
    - Liqeni i Plavës
    - Плавско језеро
  description:
    ru: >-
      Самое большое ледниковое озеро страны лежит между Проклетие и горой
      Виситор. Берега заросли камышом и кувшинками, с деревянных мостков
      купаются, а по утрам в воде отражаются вершины.
    en: >-
      The country’s largest glacial lake lies between Prokletije and Mount
      Visitor. Reeds and water lilies fringe the shore, people swim from wooden
      jetties, and in the morning the peaks are mirrored in the water.
  facts:
    - ru: >-
        Озеро находится на высоте 906 м; его длина — больше 2 км, глубина — до 9
        м.
      en: It lies at 906 m and is over 2 km long and up to 9 m deep.
    - ru: Из него вытекает река Лим.
      en: The River Lim flows out of it.

- id: osm-way-296560289
  subcategory: lake
  lat: 42.57162
  lon: 20.03468
  town: plav
  name:
    ru: Хридское озеро
    en: Lake Hrid
    local: Hridsko jezero
  aliases:
    - Ридское озеро
    - Хридско езеро
    - Hridsko Lake
    - Ridsko jezero
    - Liqeni i Hridit
    - Хридско језеро
  description:
    ru: >-
      Прозрачное озеро с валунами по берегам спрятано в высокогорном сосновом
      лесу. По легенде, оно создано для горных фей, чтобы те купались вдали от
      людских глаз.
    en: >-
      A clear lake with boulder-strewn shores hides in high pine forest. Legend
      says it was made so that the mountain fairies could bathe out of human
      sight.
  facts:
    - ru: Озеро лежит на высоте 1970 м.
      en: The lake lies at 1,970 m.
    - ru: В воду по традиции бросают украшения — на счастье и удачный брак.
      en: >-
        By tradition, visitors drop in a piece of jewellery for luck and a happy
        marriage.
  tip:
    ru: >-
      Из Плава около 18 км, большей частью по грунтовке; последний отрезок
      проходят пешком.
    en: >-
      It is about 18 km from Plav, mostly on dirt road, with the last part on
      foot.

- id: osm-node-778392894
  duplicateIds:
    - osm-node-1434999374
  subcategory: landmark
  lat: 42.59572
  lon: 19.94597
  town: plav
  name:
    ru: Башня Реджепагичей
    en: Redžepagić Tower
    local: Kula Redžepagića
  aliases:
    - Кула Реджепагича
    - Redzepagic kula
    - Kulla e Rexhepagajve
    - Кула Реџепагића
  description:
    ru: >-
      Так выглядел дом богатой семьи в краю, где приходилось держать оборону:
      глухой каменный низ с бойницами и деревянный жилой верх. Внутри собрана
      старинная утварь и устроены комнаты с низкими диванами.
    en: >-
      This is what a rich family’s house looked like where it had to be
      defended: a blank stone base with loopholes and a timber living floor on
      top. Inside are old household objects and rooms lined with low divans.
  facts:
    - ru: Башню, как считается, построил в 1671 году Хасан-бег Реджепагич.
      en: Hasan-beg Redžepagić is said to have built it in 1671.
    - ru: Стены толще метра; на нижнем этаже держали лошадей.
      en: >-
        The walls are more than a metre thick, and horses were kept on the
        ground floor.

- id: osm-relation-3944523
  subcategory: lake
  lat: 42.62514
  lon: 19.87941
  town: plav
  name:
    ru: Виситорское озеро
    en: Lake Visitor
    local: Visitorsko jezero
  aliases:
    - Виситор
    - Визитор
    - Visitor Lake
    - Виситорско језеро
  description:
    ru: >-
      Небольшое лесное озеро на горе над Плавом известно своим плавучим
      островом. Рассказывают, что он вырос из плота, на котором пастухи укрывали
      скот от волков.
    en: >-
      A small forest lake on the mountain above Plav is known for its floating
      island. The story is that it grew from a raft on which shepherds kept
      their animals safe from wolves.
  facts:
    - ru: Озеро лежит на высоте 1820 м.
      en: The lake lies at 1,820 m.
    - ru: С гребня Виситора видны Плавское озеро и вся цепь Проклетие.
      en: >-
        The ridge of Visitor overlooks Lake Plav and the whole Prokletije chain.
