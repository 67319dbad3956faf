// Hermes has no Intl.PluralRules, which i18next needs to choose between _one and _other.
import 'intl-pluralrules';
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from '@/locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

void i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  showSupportNotice: false,
  // Strings are drawn as text, never as HTML.
  interpolation: { escapeValue: false },
});

// i18next's own `number` makes a new Intl.NumberFormat for each new value, which every tap on the roll would pay for.
const numbers = new Intl.NumberFormat('en');
i18next.services.formatter?.add('number', (value: number) => numbers.format(value));

/** For code outside components. Components call `useTranslation`. */
export const t = i18next.t;
