import * as v from 'valibot';

// The message of each check is an error code, which the form translates.

/** Trimmed text, which may be empty. */
export function buildTextSchema(maxLength) {
  return v.pipe(v.string(), v.trim(), v.maxLength(maxLength, 'tooLong'));
}

/** Text that is folded onto one line and is not empty. */
export function buildLineSchema(maxLength, tooLongCode = 'tooLong') {
  return v.pipe(
    v.string(),
    v.transform(text => text.replace(/\s+/g, ' ').trim()),
    v.nonEmpty('required'),
    v.maxLength(maxLength, tooLongCode),
  );
}

/**
 * Returns the cleaned `output`, or else null and the first error of each field.
 * @returns {{output: ?object, errors: Object<string, {code: string, limit: *}>}}
 */
export function parseForm(schema, input) {
  const {success, output, issues = []} = v.safeParse(schema, input);
  const errors = {};
  for (const {path, message, requirement} of issues) {
    errors[path[0].key] ??= {code: message, limit: requirement};
  }
  return {output: success ? output : null, errors};
}
