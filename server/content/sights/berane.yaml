- id: osm-node-710901203
  subcategory: monastery
  lat: 42.8527
  lon: 19.86102
  town: berane
  name:
    ru: Монастырь Джурджеви-Ступови
    en: Đurđevi Stupovi Monastery
    local: Manastir Đurđevi stupovi
  aliases:
    - Джурджеви Ступови
    - Георгиевы столпы
    - Djurdjevi Stupovi
    - Ђурђеви ступови
  description:
    ru: >-
      Белая церковь с массивной башней стоит на окраине Беране уже восемь веков.
      Это духовный центр долины Лима и место, где собиралось на сходы племя
      васоевичей.
    en: >-
      A white church with a massive tower has stood on the edge of Berane for
      eight centuries. It is the spiritual centre of the Lim valley and was the
      meeting place of the Vasojevići tribe.
  facts:
    - ru: >-
        Монастырь построил в 1213 году жупан Первослав, племянник Стефана
        Немани.
      en: Župan Prvoslav, a nephew of Stefan Nemanja, built it in 1213.
    - ru: Гробница основателя находится в храме, в правой части нефа.
      en: The founder’s tomb is inside, on the right of the nave.

- id: osm-way-241342971
  subcategory: lake
  lat: 42.85516
  lon: 19.68863
  town: berane
  name:
    ru: Пешича озеро
    en: Lake Pešića
    local: Pešića jezero
  aliases:
    - Пешича езеро
    - Озеро Пешича
    - Pesica lake
    - Пешића језеро
  description:
    ru: >-
      Ледниковое озеро лежит в зелёной чаше под главными вершинами Беласицы.
      Горы здесь мягкие и травянистые, так что это хорошая цель для похода без
      скал и обрывов.
    en: >-
      A glacial lake lies in a green bowl beneath the main summits of Bjelasica.
      The mountains here are soft and grassy, making it a good goal for a hike
      without crags or drops.
  facts:
    - ru: Над озером поднимается Црна-Глава, 2139 м, — высшая точка массива.
      en: Above it rises Crna Glava, at 2,139 m the highest point of the range.
    - ru: Соседнюю Зекову-Главу легко узнать по радиобашне на вершине.
      en: Neighbouring Zekova Glava is easily recognised by the mast on top.
  tip:
    ru: Грунтовые подъезды годятся только для внедорожника.
    en: The dirt approach roads need a four-wheel drive.
