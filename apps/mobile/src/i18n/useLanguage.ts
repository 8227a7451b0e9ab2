import { resolveLanguage, type Language } from '@escape-room/contract';
import { useTranslation } from 'react-i18next';

/** Returns the interface language, for formatMoney and formatDateTime. */
export function useLanguage(): Language {
  return resolveLanguage(useTranslation().i18n.language);
}
