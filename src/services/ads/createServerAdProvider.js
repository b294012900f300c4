/**
 * @typedef {object} AdProvider
 * @property {(context: {language: string, townId?: string, category?: string}) => Promise<{id: string, text: string, url: string}>} load
 *   Resolves to a banner, or rejects when there is none to show.
 * @property {(personalised: boolean) => void} setConsent
 */

/** @returns {AdProvider} */
export function createServerAdProvider({apiClient}) {
  let isPersonalised = false;

  return {
    setConsent(personalised) {
      isPersonalised = personalised;
    },

    async load({language, townId, category}) {
      const ad = await apiClient.getAd(
        isPersonalised ? {language, townId, category} : {language},
      );
      if (!ad) {
        throw new Error(`No campaign for language=${language}`);
      }
      return ad;
    },
  };
}
