import type { RoomSummary } from '@escape-room/contract';
import { formatMoney } from '@escape-room/i18n';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../i18n/useLanguage';
import { Text } from '../ui/Text';

interface RoomPriceProps {
  room: RoomSummary;
  amountVariant?: 'small' | 'body' | 'heading';
}

export function RoomPrice({ room, amountVariant = 'body' }: RoomPriceProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <Text variant="small" color="textMuted">
      <Text variant={amountVariant} isBold>
        {formatMoney(room.pricePerPlayerCents, language)}
      </Text>{' '}
      {t('room.perPlayer')}
    </Text>
  );
}
