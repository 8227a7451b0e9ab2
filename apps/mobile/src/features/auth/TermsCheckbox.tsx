import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Checkbox } from '../../ui/Checkbox';
import { ServerPageLinks } from './ServerPageLinks';

interface TermsCheckboxProps {
  isChecked: boolean;
  isInvalid: boolean;
  onChange: (isChecked: boolean) => void;
}

export function TermsCheckbox({
  isChecked,
  isInvalid,
  onChange,
}: TermsCheckboxProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View>
      <Checkbox
        label={t('auth.acceptTerms')}
        isChecked={isChecked}
        errorMessage={isInvalid ? t('errors.codes.terms_required') : undefined}
        onChange={onChange}
      />
      <ServerPageLinks pages={['terms', 'privacy']} />
    </View>
  );
}
