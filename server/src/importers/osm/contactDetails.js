const PHONE_KEYS = ['phone', 'contact:phone', 'contact:mobile', 'mobile'];
const WEBSITE_KEYS = [
  'website',
  'contact:website',
  'url',
  'contact:instagram',
  'contact:facebook',
];
const CARD_KEYS = [
  'cards',
  'credit_cards',
  'debit_cards',
  'visa',
  'mastercard',
  'contactless',
].map(method => `payment:${method}`);
const MAX_WEBSITE_LENGTH = 150;
const TRACKING_PARAMETER_PATTERN = /^(utm_|fbclid|gclid|igsh)/;

/** One dialable number: `+382 32 123 456`, a short code such as `19891`, or a foreign number. Otherwise null. */
function normalizePhone(text) {
  const [firstNumber] = text.normalize('NFKC').split(/[;,]|(?<=\d{2} ?)(?=\+)/);
  const digits = firstNumber
    .replace(/^[^\d+]*(\++|00)/, '+')
    .replace(/(?!^\+)\D/g, '');
  const [, area, start, end] =
    digits.match(/^(?:\+?3820?|0)([2-8]\d)(\d{3})(\d{3})$/) ?? [];
  if (area) {
    return `+382 ${area} ${start} ${end}`;
  }
  return /^(1\d{2,4}|\+(?!382)[1-9]\d{9,13})$/.test(digits) ? digits : null;
}

/** An http or https URL without tracking parameters, or null. */
function normalizeWebsite(text) {
  const [address] = text.trim().split(/[;\s]/);
  const urlText = /^https?:\/\//i.test(address) ? address : `http://${address}`;
  if (!URL.canParse(urlText)) {
    return null;
  }
  const url = new URL(urlText);
  for (const name of [...url.searchParams.keys()]) {
    if (TRACKING_PARAMETER_PATTERN.test(name)) {
      url.searchParams.delete(name);
    }
  }
  const isWebsite =
    /\.[a-z]{2,}$/.test(url.hostname) &&
    !/^[^/]*@/.test(address.replace(/^https?:\/\//i, '')) &&
    url.href.length <= MAX_WEBSITE_LENGTH;
  return isWebsite ? url.href : null;
}

export function getPhone(tags) {
  return (
    PHONE_KEYS.map(key => tags[key] && normalizePhone(tags[key])).find(
      Boolean,
    ) ?? null
  );
}

export function getWebsite(tags) {
  return (
    WEBSITE_KEYS.filter(key => tags[key])
      // A social network's key often holds a bare account name, which looks like a host.
      .filter(
        key => !/instagram|facebook/.test(key) || /\.com\//.test(tags[key]),
      )
      .map(key => normalizeWebsite(tags[key]))
      .find(Boolean) ?? null
  );
}

/** Null when the tags don't say. */
export function getAcceptsCards(tags) {
  const values = CARD_KEYS.map(key => tags[key]);
  if (values.some(value => value === 'yes' || value === 'only')) {
    return true;
  }
  const isRefused =
    tags['payment:cash'] === 'only' ||
    tags['payment:cards'] === 'no' ||
    tags['payment:credit_cards'] === 'no';
  return isRefused ? false : null;
}
