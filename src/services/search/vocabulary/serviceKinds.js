/** The kinds of place to eat and drink. `vocabulary.js` describes the fields. */
export const FOOD_KINDS = [
  {
    terms:
      'поесть, покушать, перекусить, еда, обед, пообедать, ужин, поужинать, завтрак, позавтракать, food, eat, lunch, dinner, breakfast, hrana, ručak, večera, doručak',
  },
  {
    subcategories: ['restaurant'],
    terms: 'ресторан, restaurant, restoran, ristorante',
    narrowTerms: [
      'коноба, таверна, konoba, tavern, taverna',
      'рыба, рыбный, морепродукты, fish, seafood, riba, riblji',
      'суши, sushi',
      'стейк, steak, steakhouse',
    ],
  },
  {
    subcategories: ['restaurant', 'fast_food'],
    narrowTerms: [
      'пицца, пиццерия, pizza, pizzeria, pica, picerija',
      'гриль, барбекю, grill, barbecue, bbq, roštilj',
      'бургер, бургерная, burger',
    ],
  },
  {
    subcategories: ['cafe'],
    terms:
      'кафе, кофе, кофейня, cafe, caffe, coffee, coffee shop, kafa, kafić, kafana, kafeterija',
  },
  {
    subcategories: ['bar'],
    terms:
      'бар, паб, пиво, пивная, выпить, коктейль, bar, pub, beer, drinks, cocktail, nightlife, pivnica',
  },
  {
    subcategories: ['fast_food'],
    terms:
      'фастфуд, фаст фуд, закусочная, fast food, fastfood, takeaway, snack, brza hrana',
    narrowTerms: ['шаурма, кебаб, гирос, kebab, doner, gyros, shawarma'],
  },
  {
    subcategories: ['bakery'],
    terms:
      'пекарня, булочная, выпечка, хлеб, бурек, bakery, bakeries, bread, pastry, pekara, burek',
  },
  {
    subcategories: ['ice_cream'],
    terms: 'мороженое, ice cream, icecream, gelato, gelateria, sladoled',
  },
];

/** The kinds of practical place. */
export const SERVICE_KINDS = [
  {
    subcategories: ['atm'],
    terms:
      'банкомат, наличные, снять наличные, снять деньги, atm, cash, cash machine, cashpoint, withdraw, bankomat',
  },
  {subcategories: ['bank'], terms: 'банк, bank, banka'},
  {
    subcategories: ['exchange_office', 'bank'],
    terms:
      'обменник, обмен, обмен валюты, обмен денег, обменный пункт, пункт обмена, пункт обмена валюты, валюта, поменять деньги, exchange, currency, currency exchange, money exchange, exchange office, change money, bureau de change, mjenjačnica, menjačnica',
  },
  {
    subcategories: ['atm', 'bank', 'exchange_office', 'payment_terminal'],
    terms: 'деньги, money, novac',
  },
  {
    subcategories: ['payment_terminal'],
    terms:
      'терминал, платёжный терминал, терминал оплаты, payment terminal, platni terminal',
  },
  {
    subcategories: ['pharmacy'],
    terms:
      'аптека, лекарство, таблетки, pharmacy, pharmacies, chemist, drugstore, drug store, medicine, apoteka, ljekarna',
  },
  {
    subcategories: ['hotspot', 'library'],
    includesWifiVenues: true,
    terms: 'вайфай, вай фай, интернет, wifi, wi fi, internet, hotspot, wlan',
  },
  {
    subcategories: ['library'],
    terms: 'библиотека, library, libraries, biblioteka',
  },
  {
    subcategories: ['hospital'],
    terms: 'больница, госпиталь, hospital, bolnica',
  },
  {
    subcategories: ['clinic'],
    terms:
      'клиника, поликлиника, медпункт, медицинский центр, clinic, medical centre, health centre, klinika, ambulanta, dom zdravlja',
  },
  {
    subcategories: ['hospital', 'clinic'],
    terms:
      'врач, доктор, скорая, скорая помощь, травмпункт, doctor, emergency, ambulance, first aid, ljekar, hitna, hitna pomoć',
  },
  {
    subcategories: ['dentist'],
    terms:
      'стоматолог, стоматология, зубной, зубной врач, дантист, dentist, dental, dental clinic, stomatolog, zubar',
  },
  {
    subcategories: ['police'],
    terms:
      'полиция, полицейский участок, police, police station, policija, policijska stanica',
  },
  {
    subcategories: ['fuel'],
    terms:
      'заправка, автозаправка, азс, бензин, топливо, заправиться, fuel, petrol, gas, diesel, gas station, petrol station, fuel station, filling station, pumpa, benzinska, benzinska pumpa, benzinska stanica, gorivo',
  },
  {
    subcategories: ['supermarket'],
    terms:
      'супермаркет, магазин, продукты, продуктовый, supermarket, grocery, groceries, shop, store, prodavnica, samoposluga',
  },
  {
    subcategories: ['market'],
    terms:
      'рынок, рынки, базар, market, marketplace, farmers market, bazaar, pijaca, tržnica',
  },
  {
    subcategories: ['bus_station'],
    terms:
      'автовокзал, автостанция, автобус, автобусная станция, автобусный вокзал, bus, bus station, bus terminal, bus stop, autobus, autobuska, autobuska stanica',
  },
  {
    subcategories: ['train_station'],
    terms:
      'жд, ж/д, жд вокзал, ж/д вокзал, жд станция, железнодорожный вокзал, железнодорожная станция, поезд, электричка, train, train station, railway, railway station, voz, željeznička, željeznička stanica',
  },
  {
    subcategories: ['train_station', 'bus_station'],
    terms: 'вокзал, станция, station, stanica',
  },
  {subcategories: ['airport'], terms: 'аэропорт, airport, aerodrom'},
  {
    subcategories: ['ferry'],
    terms:
      'паром, переправа, паромная переправа, ferry, ferries, ferry terminal, trajekt',
  },
  {
    subcategories: ['taxi'],
    terms: 'такси, стоянка такси, taxi, cab, taxi rank, taxi stand',
  },
  {
    subcategories: ['car_rental'],
    terms:
      'прокат, прокат авто, прокат автомобилей, прокат машин, аренда авто, аренда автомобиля, аренда машины, автопрокат, car rental, car hire, rent a car, rentacar',
  },
  {
    subcategories: ['parking'],
    terms:
      'парковка, паркинг, стоянка, автостоянка, припарковаться, parking, parking lot, car park, parkiralište',
  },
  {
    subcategories: ['toilets'],
    terms:
      'туалет, общественный туалет, уборная, toilet, public toilet, wc, restroom, bathroom, toalet',
  },
  {
    subcategories: ['tourist_office'],
    terms:
      'туристический офис, туристический центр, туристическая информация, информация, инфоцентр, турофис, tourist office, tourist information, tourist info, visitor centre, information, turistička organizacija, turistički biro',
  },
  {
    subcategories: ['post'],
    terms: 'почта, почтовое отделение, post, post office, mail, pošta',
  },
];
