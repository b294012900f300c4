/** A problem in the developer's environment. Its message says what to set, and is shown without a stack. */
class SetupError extends Error {}

module.exports = {SetupError};
