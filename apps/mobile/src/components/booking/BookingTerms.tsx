import { canCancelBooking } from '@escape-room/contract';
import { formatDateTime } from '@escape-room/i18n';
import type { LucideIcon } from 'lucide-react-native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Timer from 'lucide-react-native/icons/timer';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServerTime } from '../../api/serverTime';
import { useLanguage } from '../../i18n/useLanguage';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';

interface BookingTermsProps {
  cancellationDeadline: Date | string;
  /** Set while a group is, or would be, collecting its shares. */
  groupDeadline?: Date | string;
  timeZone: string;
  isBooker: boolean;
}

function Term({ icon, text }: { icon: LucideIcon; text: string }): ReactElement {
  return (
    <View style={styles.term}>
      <Icon icon={icon} color="textMuted" />
      <Text variant="small" color="textMuted" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

export function BookingTerms({
  cancellationDeadline,
  groupDeadline,
  timeZone,
  isBooker,
}: BookingTermsProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const isCancellable = canCancelBooking(
    'confirmed',
    new Date(cancellationDeadline),
    useServerTime(),
  );
  const cancellationText = t(`booking.terms.${isBooker ? 'bookerCancels' : 'organiserCancels'}`, {
    deadline: formatDateTime(cancellationDeadline, timeZone, language, 'longDateTime'),
  });

  return (
    <View style={styles.terms}>
      {groupDeadline !== undefined && (
        <Term
          icon={Timer}
          text={t('booking.terms.groupDeadline', {
            deadline: formatDateTime(groupDeadline, timeZone, language, 'longDateTime'),
          })}
        />
      )}
      <Term
        icon={CalendarX}
        text={isCancellable ? cancellationText : t('booking.terms.notCancellable')}
      />
      <Term icon={Wallet} text={t('booking.terms.refunds')} />
    </View>
  );
}

const styles = StyleSheet.create({
  terms: { gap: spacing.sm },
  term: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1 },
});
