import { useTranslation } from 'react-i18next';
import type { TextFieldProps } from '../../ui/TextField';

export function useEmailFieldProps(): TextFieldProps & { name: 'email'; invalidMessage: string } {
  const { t } = useTranslation();
  return {
    name: 'email',
    label: t('auth.email'),
    invalidMessage: t('auth.invalidEmail'),
    inputMode: 'email',
    autoComplete: 'email',
    autoCapitalize: 'none',
    autoCorrect: false,
  };
}
