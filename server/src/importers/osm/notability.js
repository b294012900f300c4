import {foldText} from './names/foldText.js';

/** Evidence that visitors know the object: an article, or a name in their language. */
export function isNotable(tags) {
  return Boolean(
    tags.wikipedia ||
    tags['name:ru'] ||
    tags.tourism === 'attraction' ||
    (tags['name:en'] &&
      foldText(tags['name:en']) !== foldText(tags.name ?? '')),
  );
}

/** Weaker than `isNotable`, since Wikidata has an item for nearly every hill and bay. */
export function isDocumented(tags) {
  return isNotable(tags) || Boolean(tags.wikidata);
}
