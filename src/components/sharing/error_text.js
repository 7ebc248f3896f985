import {t} from '../../i18n';

// `kind` is 'garden' or 'card'. A code with no message counts as a server error.
function translateError(group, code, kind) {
  return t([`sharing.${group}.${code}`, `sharing.${group}.server_error`], {
    context: kind,
  });
}

/** Returns what went wrong. */
export function getErrorTitle(code, kind) {
  return translateError('errorTitles', code, kind);
}

/** Returns what to do next. */
export function getErrorHint(code, kind) {
  return translateError('errorHints', code, kind);
}

/** Returns the whole message for a failed request, if there is an `error`. */
export function describeError(error, kind) {
  return (
    error &&
    `${getErrorTitle(error.code, kind)}\n${getErrorHint(error.code, kind)}`
  );
}

/** Returns the message for one of parseForm's errors, if there is one. */
export function describeFieldError(error) {
  return error && t(`sharing.fieldErrors.${error.code}`, {limit: error.limit});
}
