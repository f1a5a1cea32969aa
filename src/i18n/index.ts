import { createInstance } from 'i18next';
import { en } from './en';

const i18n = createInstance();

void i18n.init({
  lng: 'en',
  fallbackLng: false,
  resources: { en: { translation: en } },
  initAsync: false,
  // Nothing here is HTML, so escaping would only show entities.
  interpolation: { escapeValue: false },
});

const fixedTexts = new Map<string, string>();
const lookUp = i18n.t as (key: string, values?: object) => string;

/** i18next's own `t`, which is slow enough to show in a tap, with the fixed texts remembered. */
export const t = ((key: string, values?: object) => {
  if (values) return lookUp(key, values);
  if (!fixedTexts.has(key)) fixedTexts.set(key, lookUp(key));
  return fixedTexts.get(key);
}) as typeof i18n.t;
