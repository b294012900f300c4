/** The kinds of sight. `vocabulary.js` describes the fields. */
export const SIGHT_KINDS = [
  {
    terms:
      'достопримечательность, посмотреть, интересные места, sight, sightseeing, attraction, landmark, things to do, what to see, znamenitost, atrakcija',
  },
  {
    subcategories: ['old_town'],
    terms:
      'старый город, исторический центр, old town, old city, historic centre, stari grad',
  },
  {
    subcategories: ['settlement', 'town'],
    terms:
      'город, городок, деревня, село, посёлок, town, city, village, selo, naselje',
  },
  {
    subcategories: ['fortress'],
    terms:
      'крепость, форт, замок, замки, укрепление, fortress, fort, castle, fortification, tvrđava, utvrđenje, zamak',
    narrowTerms: ['цитадель, citadel, citadela', 'башня, tower, kula, toranj'],
  },
  {
    subcategories: ['palace'],
    terms: 'дворец, дворцы, palace, palazzo, palata, dvorac',
  },
  {
    subcategories: ['monastery'],
    terms: 'монастырь, monastery, monasteries, convent, manastir, samostan',
  },
  {
    subcategories: ['church'],
    terms: 'церковь, церкви, храм, church, temple, crkva',
    narrowTerms: [
      'собор, cathedral, katedrala, saborni, saborna',
      'часовня, chapel, kapela',
    ],
  },
  {subcategories: ['mosque'], terms: 'мечеть, mosque, džamija, xhamia'},
  {
    subcategories: ['museum'],
    terms: 'музей, museum, muzej',
    narrowTerms: ['галерея, gallery, galerija'],
  },
  {
    subcategories: ['monument'],
    terms: 'памятник, монумент, мемориал, monument, memorial, spomenik',
    narrowTerms: ['статуя, скульптура, statue, sculpture, statua, skulptura'],
  },
  {
    subcategories: ['archaeological_site'],
    terms:
      'раскопки, археология, археологический памятник, archaeological site, archaeology, arheološko nalazište, arheološki lokalitet',
    narrowTerms: ['руины, развалины, ruins, ruševine'],
  },
  {subcategories: ['bridge'], terms: 'мост, bridge, most'},
  {
    subcategories: ['viewpoint'],
    terms:
      'смотровая, смотровая площадка, обзорная площадка, видовая точка, viewpoint, view point, lookout, observation deck, vidikovac',
  },
  {
    subcategories: ['beach'],
    terms:
      'пляж, купаться, искупаться, beach, swim, swimming, plaža, kupalište',
  },
  {subcategories: ['island'], terms: 'остров, island, islet, ostrvo, otok'},
  {
    subcategories: ['bay'],
    terms: 'залив, бухта, bay, gulf, cove, zaliv, uvala',
  },
  {subcategories: ['lake'], terms: 'озеро, lake, jezero'},
  {subcategories: ['river'], terms: 'река, речка, river, rijeka'},
  {
    subcategories: ['waterfall'],
    terms: 'водопад, waterfall, falls, vodopad, slap',
  },
  {
    subcategories: ['spring'],
    terms: 'источник, родник, spring, izvor, vrelo',
  },
  {
    subcategories: ['canyon'],
    terms: 'каньон, ущелье, canyon, gorge, kanjon, klisura',
  },
  {subcategories: ['valley'], terms: 'долина, valley, dolina'},
  {
    subcategories: ['cave'],
    terms: 'пещера, грот, cave, grotto, pećina, špilja',
  },
  {
    subcategories: ['peak'],
    terms: 'гора, вершина, пик, peak, mountain, mount, summit, vrh, planina',
  },
  {
    subcategories: ['national_park'],
    terms:
      'национальный парк, нацпарк, нац парк, national park, nacionalni park, np',
  },
  {
    subcategories: ['nature_reserve', 'national_park'],
    terms:
      'заповедник, природный парк, nature reserve, nature park, rezervat, park prirode',
  },
  {
    subcategories: ['park', 'national_park', 'nature_reserve'],
    terms: 'парк, сквер, park',
    narrowTerms: ['сад, garden, bašta, vrt'],
  },
  {
    subcategories: ['marina'],
    terms: 'марина, яхты, гавань, marina, yacht, harbour, harbor, lučica',
  },
  {
    subcategories: ['scenic_route'],
    terms:
      'живописная дорога, панорамная дорога, маршрут, scenic route, scenic road, panoramic road, panoramski put',
    narrowTerms: ['серпантин, serpentine, serpentina'],
  },
  {
    subcategories: ['winery'],
    terms:
      'винодельня, виноградник, дегустация, winery, wineries, vineyard, wine tasting, vinarija',
  },
  {
    subcategories: ['ski_resort'],
    terms:
      'горнолыжный курорт, горнолыжный центр, горнолыжный, лыжи, ski, skiing, ski resort, ski centre, ski centar, skijalište',
  },
  {
    subcategories: ['cable_car'],
    terms:
      'канатная дорога, канатка, фуникулёр, подъёмник, cable car, cableway, gondola, žičara',
  },
];
