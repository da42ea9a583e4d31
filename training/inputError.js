/** A fault in the operator's files or arguments. The commands print it without a stack trace. */
export class InputError extends Error {
  constructor(message, options) {
    super(message, options);
    this.name = "InputError";
  }
}
