/** Words that a query may contain and a name need not. */
export const FILLER_WORDS = [
  'в во на у к с со из от до по для и около возле рядом близ недалеко поблизости вокруг',
  'где как что куда найти купить можно хочу нужен нужна мне мной меня есть тут здесь сейчас',
  'добраться доехать ближайший ближайшая ближайшее ближайшие лучший лучшая лучшее лучшие',
  'хороший хорошая хорошее хорошие вкусно недорого недорогой бесплатный бесплатная',
  'круглосуточно круглосуточная круглосуточный черногория черногории центре',
  'the a an of in at on to for from by with and near nearby nearest closest around next',
  'where how what is are can i me my find buy get need here now best good cheap free',
  'часы работы отзывы фото цена цены адрес билет билеты экскурсия меню',
  'montenegro opening hours reviews photos prices address ticket tickets tour visit menu',
  'u na kod do od za sa blizu pored gdje gde je najbliža najbliži najbolji',
].join(' ');

/** Groups of interchangeable words, for the parts of a name that get translated. */
export const SYNONYM_GROUPS = [
  'святой, святого, святая, святые, святых, свети, saint, st, sv, sveta, svete, svetog, svetih, san, santa',
  'старый, старая, старое, старого, old, stara, staro',
  'новый, новая, новое, new',
  'большой, большая, большое, big, great, veliki, velika, veliko, velja, velji',
  'малый, малая, малое, small, little, mala, malo',
  'верхний, верхняя, upper, gornji, gornja, gornje',
  'нижний, нижняя, lower, donji, donja, donje',
  'чёрный, чёрная, чёрное, black, crni, crna, crno',
  'белый, белая, белое, white, bijeli, bijela',
  'голубой, голубая, голубое, blue, plava, plavi',
  'красный, красная, red, crveni, crvena',
  'королевский, королевы, короля, royal, king, queen, kralja, kraljeva, kraljičina',
  'площадь, square, trg, pjaca',
  'ворота, gate, vrata, kapija',
  'стены, стена, walls, zidine, bedemi',
  'маяк, lighthouse, svetionik',
  'набережная, promenade, šetalište',
  'отель, гостиница, hotel',
  'дом, house, kuća',
  'центр, centre, center, centar',
];
