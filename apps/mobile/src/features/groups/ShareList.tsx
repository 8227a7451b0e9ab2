import type { Group, Share } from '@escape-room/contract';
import { formatMoney } from '@escape-room/i18n';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isShareClaimed } from '../../components/booking/currentStatus';
import { useLanguage } from '../../i18n/useLanguage';
import { useUserId } from '../../session/sessionContext';
import { Icon } from '../../ui/Icon';
import { RowLabel, rowStyles } from '../../ui/RowLabel';
import { Text } from '../../ui/Text';

const ICON_BY_STATUS = {
  paid: { icon: CircleCheck, color: 'success' },
  claimed: { icon: Hourglass, color: 'accentText' },
  unpaid: { icon: CircleDashed, color: 'textMuted' },
  refunded: { icon: Undo, color: 'textMuted' },
} as const;

export function ShareList({
  group,
  currentTime,
}: {
  group: Group;
  currentTime: Date;
}): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const userId = useUserId();

  function getPayerLabel(share: Share, index: number): string {
    if (share.userId === null) return t('groups.shareNumber', { number: index + 1 });
    if (share.userId === userId) return t('booking.you');
    const name = share.payerFirstName ?? t('booking.deletedUser');
    return share.userId === group.organiserId ? t('groups.organiser', { name }) : name;
  }

  return (
    <View role="list" aria-label={t('booking.shares')}>
      {group.shares.map((share, index) => {
        const status = isShareClaimed(share, currentTime) ? 'claimed' : share.status;
        return (
          <View key={share.id} accessible role="listitem" style={rowStyles.row}>
            <Icon size="lg" {...ICON_BY_STATUS[status]} />
            <RowLabel
              label={getPayerLabel(share, index)}
              description={t(`groups.shareStatuses.${status}`)}
            />
            <Text isTabular color={status === 'paid' ? 'text' : 'textMuted'}>
              {formatMoney(share.amountCents, language)}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
