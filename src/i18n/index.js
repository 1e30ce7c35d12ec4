import {createInstance} from 'i18next';
import {parseIsoDate} from '../utils/dates';
import {formatMileage} from '../utils/format';
import en from './en.json';

const i18n = createInstance();

i18n.init({
  lng: 'en',
  resources: {en: {translation: en}},
  initAsync: false,
  // React Native renders text literally, so HTML escaping would show as such.
  interpolation: {escapeValue: false},
});
i18n.services.formatter.add('mileage', formatMileage);

// The language never changes at run time, so components need no subscription.
export const {t} = i18n;

/** Returns the message of a `{code, ...parameters}` error, or null for none. */
export const translateError = error =>
  error ? t(`errors.${error.code}`, error) : null;

/** @returns {{day: number, month: string, full: string}} */
export const translateDate = isoDate => {
  const date = parseIsoDate(isoDate);
  const day = date.getDate();
  const month = t(`dates.months.${date.getMonth()}`);
  return {
    day,
    month,
    full: t('dates.full', {day, month, year: date.getFullYear()}),
  };
};
