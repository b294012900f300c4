- id: osm-way-419691851
  duplicateIds:
    - osm-way-370289007
    - osm-way-543320658
    - osm-way-572039583
  subcategory: peak
  lat: 42.68335
  lon: 19.64892
  town: andrijevica
  name:
    ru: Горы Комови
    en: Komovi Mountains
    local: Komovi
  aliases:
    - Комови
    - Комы
    - Штавна
    - Ком Васоевичский
    - Štavna
    - Kom Vasojevićki
    - Kom Kučki
  description:
    ru: >-
      Три скальные громады встают прямо из ровных пастбищ. Даже если не
      собираетесь наверх, стоит доехать до плато Штавна: там можно переночевать
      в катуне и позавтракать свежим сыром с видом на стены.
    en: >-
      Three great blocks of rock rise straight out of level pasture. Even if you
      do not plan to climb, drive up to the Štavna plateau, where you can sleep
      in a shepherds’ settlement and breakfast on fresh cheese below the cliffs.
  facts:
    - ru: Высшая вершина, Ком Кучский, достигает 2487 м.
      en: The highest summit, Kom Kučki, reaches 2,487 m.
    - ru: Вершины названы по племенам, делившим здешние пастбища.
      en: The peaks are named after the tribes that shared the grazing.
  tip:
    ru: >-
      Проще всего подняться на Ком Васоевичский, но и там крутые осыпи. На
      Штавну сворачивают с перевала Трешневик.
    en: >-
      Kom Vasojevićki is the easiest ascent, though it has steep scree. The road
      to Štavna leaves from Trešnjevik pass.
