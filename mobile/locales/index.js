import { getCalendars, getLocales } from 'expo-localization';
import { I18n } from 'i18n-js';
import { createFormats } from '../utils/formats';
import { isolateValues } from '../utils/userText';
import { en } from './en';
import { es } from './es';

/** Each language under its own name. */
export const LANGUAGE_NAMES = { en: 'English', es: 'Español' };

const i18n = new I18n({ en, es });
const cache = new Map();

function resolve(language) {
  const wanted = language === 'system' ? Object.keys(LANGUAGE_NAMES) : [language];
  // The phone's own tag brings its region's way of writing dates and numbers.
  const phone = getLocales().find(({ languageCode }) => wanted.includes(languageCode));
  return { locale: phone?.languageCode ?? wanted[0], tag: phone?.languageTag ?? wanted[0] };
}

/** `{t, format}` for the language setting, which is 'system' or a key of LANGUAGE_NAMES. */
export function textsFor(language, timeZone) {
  const { locale, tag } = resolve(language);
  const [{ timeZone: phoneZone, uses24hourClock }] = getCalendars();
  const hour12 = uses24hourClock === null ? undefined : !uses24hourClock;
  const key = `${tag} ${timeZone} ${phoneZone} ${hour12}`;
  if (!cache.has(key)) {
    const t = (scope, values) => i18n.t(scope, { ...isolateValues(values), locale });
    cache.set(key, { locale, t, format: createFormats({ tag, timeZone, hour12, t }) });
  }
  return cache.get(key);
}
