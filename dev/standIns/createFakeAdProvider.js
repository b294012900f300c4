export const STATIC_BANNER = {
  id: 'static',
  text: 'Sample boat trips from Kotor',
  url: 'https://example.org/boats',
};

/** An AdProvider that returns `banner`, or fails when it is null. */
export function createFakeAdProvider(banner = STATIC_BANNER) {
  const consentHistory = [];
  return {
    consentHistory,
    setConsent: personalised => consentHistory.push(personalised),
    async load() {
      if (!banner) {
        throw new Error('The fake ad provider has no banner');
      }
      return banner;
    },
  };
}
