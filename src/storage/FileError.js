/** A fault of a file. `code` selects the message that the user sees. */
export class FileError extends Error {
  constructor(code, message) {
    super(message);
    this.name = 'FileError';
    this.code = code;
  }
}

/** Throws a FileError with `code` if `value` is greater than `maxValue`. */
export function checkLimit(code, name, value, maxValue) {
  if (value > maxValue) {
    throw new FileError(
      code,
      `${name} must be at most ${maxValue}, got ${value}`,
    );
  }
}
