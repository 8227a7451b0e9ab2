import { formatMoney } from '@escape-room/i18n';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLanguage } from '../../i18n/useLanguage';
import { Text } from '../../ui/Text';

export function BalanceAmount({ balanceCents }: { balanceCents: number }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <View>
      <Text variant="small" color="textMuted">
        {t('profile.balance.label')}
      </Text>
      <Text variant="display">{formatMoney(balanceCents, language)}</Text>
    </View>
  );
}
