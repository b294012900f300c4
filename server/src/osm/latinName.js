// prettier-ignore
const LATIN_BY_CYRILLIC = {
  а: 'a', б: 'b', в: 'v', г: 'g', д: 'd', ђ: 'đ', е: 'e', ж: 'ž', з: 'z', и: 'i', ј: 'j',
  к: 'k', л: 'l', љ: 'lj', м: 'm', н: 'n', њ: 'nj', о: 'o', п: 'p', р: 'r', с: 's', т: 't',
  ћ: 'ć', у: 'u', ф: 'f', х: 'h', ц: 'c', ч: 'č', џ: 'dž', ш: 'š',
  // Russian and Ukrainian letters, in Montenegrin spelling.
  ё: 'jo', й: 'j', щ: 'šč', ъ: '', ы: 'i', ь: '', э: 'e', ю: 'ju', я: 'ja',
  є: 'je', і: 'i', ї: 'ji', ґ: 'g',
};

const LATIN_NAME_KEYS = ['name:cnr-Latn', 'name:sr-Latn'];
const LANGUAGE_SEPARATOR = /\s+[-–/|]\s+|\s*[/;]\s*/;

export function hasCyrillic(text) {
  return /\p{Script=Cyrillic}/u.test(text);
}

export function transliterateToLatin(text) {
  return text.replace(/\p{Script=Cyrillic}+/gu, word => {
    const latin = [...word.toLowerCase()]
      .map(letter => LATIN_BY_CYRILLIC[letter] ?? letter)
      .join('');
    if (word.length > 1 && word === word.toUpperCase()) {
      return latin.toUpperCase();
    }
    return /^\p{Lu}/u.test(word)
      ? latin.charAt(0).toUpperCase() + latin.slice(1)
      : latin;
  });
}

/** `Ulcinj - Ulqin` becomes `Ulcinj` when `name:sq` shows the other part to be Albanian. */
function removeAlbanianPart(name, tags) {
  const parts = name.split(LANGUAGE_SEPARATOR);
  const otherParts = parts.filter(part => part !== tags['name:sq']);
  return parts.length === 2 && otherParts.length === 1 ? otherParts[0] : name;
}

/** The Montenegrin name of an OSM element in Latin script, or null when it has none. */
export function getLatinName(tags) {
  const taggedLatinName = LATIN_NAME_KEYS.map(key => tags[key]).find(Boolean);
  const name = tags.name ?? taggedLatinName ?? tags['name:sr'];
  if (!name?.trim()) {
    return null;
  }
  const latinName = hasCyrillic(name) ? (taggedLatinName ?? name) : name;
  return transliterateToLatin(removeAlbanianPart(latinName, tags)).trim();
}
