import { i18n } from './i18n';

/** Returns the user's text for `error.code`. An unknown code gives a general message. */
export function getErrorMessage({ code, params }, t = i18n.t) {
  return t([`errors.${code}`, 'errors.internal_error'], params);
}
