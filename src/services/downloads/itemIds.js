export const GUIDE_ID = 'guide';
export const REGION_IDS = ['coast', 'central', 'north'];

/** In the order in which they are downloaded. */
export const ITEM_IDS = [GUIDE_ID, ...REGION_IDS];
