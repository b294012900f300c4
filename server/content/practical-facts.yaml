# checkedOn is the date of a note's newest source, not the date of the last edit.
# 2026-01-01 is nominal: it stands for a source dated only 2026, or for undated ones.

- id: registration
  title: {ru: Регистрация, en: Registration}
  text:
    ru: Отель или хозяин жилья обязан зарегистрировать гостя в течение 12 часов. Если принимающей стороны нет, зарегистрируйтесь сами в течение 24 часов в местной туристической организации или в полиции. При переезде в другую общину дольше чем на сутки регистрируются заново; туристическая организация Тивата называет срок в 12 часов.
    en: Your hotel or host must register you within 12 hours. With no host, register yourself within 24 hours at the local tourist organisation or the police. Register again in each municipality where you stay more than 24 hours; Tivat's tourist organisation gives 12 hours as the limit.
  checkedOn: 2026-01-01
  sources:
    - https://sites.google.com/montenegro.travel/info/INFO/dobro-je-znati
    - https://tivat.travel/en/tourist-registration/
    - https://mdrealty.me/en/blog/registracija-turistic-nalog-montenegro

- id: tourist-tax
  title: {ru: Туристический сбор, en: Tourist tax}
  text:
    ru: Ставку назначает каждая община; обычно это 1 € в сутки со взрослого. Подростки от 12 до 18 лет платят половину, дети до 12 лет не платят.
    en: Each municipality sets its own rate, usually €1 a day for an adult. Those aged 12 to 18 pay half, and children under 12 pay nothing.
  checkedOn: 2026-01-01
  sources:
    - https://tivat.travel/en/tourist-registration/
    - https://mdrealty.me/en/blog/registracija-turistic-nalog-montenegro

- id: sunday-closing
  title: {ru: Магазины по воскресеньям, en: Sunday closing}
  text:
    ru: По воскресеньям и праздникам большинство магазинов закрыто, так что продукты покупайте накануне. Запрет не касается аптек, пекарен, киосков, заправок, рынков и магазинов на вокзалах, в аэропортах и портах. В феврале 2026 года закон приняли заново; обсуждалось исключение на время сезона.
    en: Most shops close on Sundays and public holidays, so buy groceries the day before. Pharmacies, bakeries, kiosks, petrol stations, markets and shops in stations, airports and ports are exempt. The law was re-enacted in February 2026, when an exception for the tourist season was under discussion.
  checkedOn: 2026-02-16
  sources:
    - https://mondo.ba/Info/Region/a1449724/u-crnoj-gori-izglasan-zakon-o-neradnoj-nedjelji.html
    - https://mondo.me/info/Crna-gora/a1352284/Skupstina-sjutra-o-neradnoj-nedjelji-PES-trazi-hitne-izmjene-zakona.html

- id: money
  title: {ru: Деньги, en: Money}
  text:
    ru: В Черногории платят в евро. Карты принимают в городах и на курортах, но на рынках и в маленьких заведениях нужны наличные. Вдали от городов банкоматов мало, поэтому снимайте деньги до поездки в горы.
    en: Montenegro uses the euro. Cards are widely accepted in towns and resorts, but markets and small businesses want cash. ATMs are scarce in remote areas, so draw money before you head for the mountains.
  checkedOn: 2026-01-01
  sources:
    - https://www.iexplore.com/articles/travel-guides/europe/montenegro/travel-tips
    - https://www.originaltravel.co.uk/travel-guide/montenegro/travel-advice
    - https://vayay.co/country/montenegro

- id: water
  title: {ru: Вода из-под крана, en: Tap water}
  text:
    ru: Воду из городского водопровода, как правило, можно пить. После сильных ливней она бывает небезопасна. Не пейте воду из частных резервуаров — ими пользуются, например, в части домов на Луштице.
    en: Mains water is generally drinkable, though it can be unsafe after heavy rain. Do not drink from private tanks, which supply parts of the Luštica peninsula, among other places.
  checkedOn: 2026-01-01
  sources:
    - https://adriacom.me/can-you-drink-tap-water-in-montenegro
    - https://total-montenegro-news.com/lifestyle/5316-water-not-drinkable-in-some-parts-of-tivat

- id: plugs
  title: {ru: Розетки, en: Plugs}
  text:
    ru: Розетки европейские, типов C и F; в сети 230 В, 50 Гц. Для британских и американских вилок нужен переходник.
    en: Sockets are the European types C and F, at 230 V and 50 Hz. British and American plugs need an adapter.
  checkedOn: 2026-01-01
  sources:
    - https://www.iexplore.com/articles/travel-guides/europe/montenegro/travel-tips
    - https://www.originaltravel.co.uk/travel-guide/montenegro/travel-advice
