- id: osm-way-63680059
  duplicateIds:
    - osm-node-5043126221
  subcategory: canyon
  lat: 42.98749
  lon: 19.06717
  town: savnik
  name:
    ru: Каньон Невидио
    en: Nevidio Canyon
    local: Kanjon Nevidio
  aliases:
    - Невидио
    - Каньонинг
    - Каньон Комарницы
    - Komarnica Canyon
    - Canyoning
    - Кањон Невидио
  description:
    ru: >-
      Река Комарница исчезает в такой узкой щели, что солнце не достаёт до дна.
      Пройти её можно только вплавь и прыжками с водопадов, в гидрокостюме и
      каске. Тем, кто к этому не готов, вход в теснину виден с моста.
    en: >-
      The Komarnica vanishes into a crack so narrow that the sun never reaches
      the bottom. The only way through is by swimming and jumping down
      waterfalls in a wetsuit and helmet. If that is not for you, the entrance
      can be seen from a bridge.
  facts:
    - ru: Впервые каньон прошли только в 1965 году альпинисты из Никшича.
      en: It was first traversed only in 1965, by climbers from Nikšić.
    - ru: Местами между стенами меньше метра.
      en: In places the walls are less than a metre apart.
  tip:
    ru: >-
      Только с гидом и только летом, по низкой воде: повернуть назад в каньоне
      нельзя.
    en: >-
      Go only with a guide and only in summer, at low water: there is no turning
      back once inside.
