import {createInstance} from 'i18next';
import {formatMileage} from '../utils/format';
import en from './en.json';

export const i18n = createInstance();

i18n.init({
  lng: 'en',
  resources: {en: {translation: en}},
  initAsync: false,
  // React Native renders text literally, so HTML escaping would show as such.
  interpolation: {escapeValue: false},
});
i18n.services.formatter.add('mileage', formatMileage);

/** Returns the message of a `{code, ...parameters}` error, or null for none. */
export const translateError = error =>
  error ? i18n.t(`errors.${error.code}`, error) : null;
