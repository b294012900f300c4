import {randomInt} from 'node:crypto';
import {Router} from 'express';
import {listRunningAds} from '../queries/ads.js';
import {getLocalDate} from '../time.js';
import {memoizeWithTtl} from './caching.js';

/** Picks at random among the matching campaigns; targeted ones take precedence. */
function selectAd(ads, {language, townId, category}) {
  const matchingAds = ads.filter(
    ad =>
      ad.language === language &&
      (ad.townId === null || ad.townId === townId) &&
      (ad.category === null || ad.category === category),
  );
  const targetedAds = matchingAds.filter(ad => ad.townId || ad.category);
  const candidates = targetedAds.length > 0 ? targetedAds : matchingAds;
  return candidates.length > 0
    ? candidates[randomInt(candidates.length)]
    : null;
}

export function createAdRouter({pool, clock}) {
  const router = Router();
  const getRunningAds = memoizeWithTtl(clock, () =>
    listRunningAds(pool, getLocalDate(clock.now())),
  );

  router.get('/ad', async (request, response) => {
    const ad = selectAd(await getRunningAds(), request.query);
    if (ad) {
      response.json({id: ad.id, text: ad.text, url: ad.url});
    } else {
      response.status(204).end();
    }
  });

  return router;
}
