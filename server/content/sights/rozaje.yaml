- id: osm-node-4058742320
  duplicateIds:
    - osm-way-600982909
  subcategory: peak
  lat: 42.75749
  lon: 20.13865
  town: rozaje
  name:
    ru: Гора Хайла
    en: Mount Hajla
    local: Hajla
  aliases:
    - Хайла
    - Hajlë
    - Хајла
  description:
    ru: >-
      Длинный гребень над Рожае с одной стороны обрывается скалами, а с другой
      спускается лугами в Косово. Тропа поднимается через густые ельники и
      летние пастбища, где почти не бывает иностранцев.
    en: >-
      The long ridge above Rožaje falls in cliffs on one side and slopes in
      meadows into Kosovo on the other. The trail climbs through dense spruce
      forest and summer pastures where foreigners are rare.
  facts:
    - ru: Высота — 2403 м.
      en: It is 2,403 m high.
    - ru: У подножия горы берёт начало река Ибар.
      en: The River Ibar rises at its foot.
  tip:
    ru: По гребню проходит граница — возьмите паспорт.
    en: The border runs along the ridge, so carry your passport.

- id: osm-way-167977029
  subcategory: mosque
  lat: 42.84451
  lon: 20.16676
  town: rozaje
  name:
    ru: Мечеть султана Мурата II
    en: Sultan Murat II Mosque
    local: Džamija sultana Murata II
  aliases:
    - Мечеть в Рожае
    - Верхняя мечеть
    - Gornja džamija
    - Rožaje mosque
  description:
    ru: >-
      Главная мечеть Рожае с двумя минаретами заново отстроена на месте
      старейшего храма города. Вокруг сохранилось кладбище с резными
      надгробиями, покрытыми турецкими и арабскими надписями.
    en: >-
      Rožaje’s twin-minareted main mosque was rebuilt on the site of the town’s
      oldest place of worship. Around it survives a graveyard of carved
      headstones with Turkish and Arabic inscriptions.
  facts:
    - ru: Рядом стоит тюрбе шейха Мехмеда Ужичанина, построенное в 1854 году.
      en: Beside it is the tomb of Sheikh Mehmed of Užice, built in 1854.
    - ru: В 200 м находится Кучанская мечеть с деревянным минаретом.
      en: The Kučanska Mosque, with its wooden minaret, is 200 m away.
  tip:
    ru: Заходите между молитвами и снимайте обувь; женщинам нужен платок.
    en: Visit between prayers and take off your shoes; women need a headscarf.
