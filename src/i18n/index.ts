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

export const { t } = i18n;
