/** An error in the operator's input or configuration. Commands print its message without a stack trace. */
export class InputError extends Error {
  name = 'InputError';
}
