import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServerTime } from '../../api/serverTime';
import { Badge } from '../../ui/Badge';
import { formatCountdown } from './formatCountdown';

export function CountdownBadge({ endsAt }: { endsAt: string }): ReactElement {
  const { t } = useTranslation();
  const countdown = formatCountdown(endsAt, useServerTime());
  return (
    <View role="timer">
      <Badge tone="accent" icon={Timer} label={t('booking.timeLeft', { countdown })} />
    </View>
  );
}
