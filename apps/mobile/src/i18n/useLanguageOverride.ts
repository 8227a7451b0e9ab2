import { resolveLanguage, type Language } from '@escape-room/contract';
import { useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeviceServices } from '../device/useDeviceServices';

/** Sets the interface language to override, or to the device language if override is null. */
export function useLanguageOverride(override: Language | null): void {
  const { i18n } = useTranslation();
  const { locale } = useDeviceServices();
  const language = override ?? resolveLanguage(locale.getLanguageTag());
  useLayoutEffect(() => {
    if (i18n.language !== language) void i18n.changeLanguage(language);
  }, [i18n, language]);
}
