import { LANGUAGES, type Language } from '@escape-room/contract';
import { getAppTranslations, type AppTranslations } from '@escape-room/i18n/app';
import { createInstance, type i18n } from 'i18next';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: AppTranslations };
  }
}

export function createI18n(initialLanguage: Language): i18n {
  const instance = createInstance({
    lng: initialLanguage,
    fallbackLng: false,
    resources: Object.fromEntries(
      LANGUAGES.map((language) => [language, { translation: getAppTranslations(language) }]),
    ),
    // React Native renders strings as text, never as markup.
    interpolation: { escapeValue: false },
    initAsync: false,
  });
  void instance.init();
  return instance;
}
