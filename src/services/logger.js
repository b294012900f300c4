/** The app's only log output. Messages never include coordinates or the user's text. */
export const logger = {
  warn(message, error) {
    console.warn(`${message}: ${error?.message ?? error}`);
  },
};
