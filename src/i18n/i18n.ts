import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { english } from './en/english';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: english } },
  initAsync: false,
  // React Native renders text, not markup.
  interpolation: { escapeValue: false },
});
