import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  type Notification,
  type NotificationKind,
} from '@escape-room/contract';
import { formatNotification } from '@escape-room/i18n';
import type { LucideIcon } from 'lucide-react-native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Star from 'lucide-react-native/icons/star';
import TicketCheck from 'lucide-react-native/icons/ticket-check';
import TimerOff from 'lucide-react-native/icons/timer-off';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useServerTime } from '../../api/serverTime';
import { formatAccountDate } from '../../i18n/formatAccountDate';
import { useLanguage } from '../../i18n/useLanguage';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import {
  createThemedStyles,
  radius,
  spacing,
  stateStyles,
  toneColors,
  useTheme,
  type Tone,
} from '../../ui/theme';

const APPEARANCE_BY_KIND: Record<NotificationKind, { icon: LucideIcon; tone: Tone }> = {
  confirmation: { icon: TicketCheck, tone: 'success' },
  reminder: { icon: AlarmClock, tone: 'accent' },
  group_paid: { icon: Users, tone: 'success' },
  group_failed: { icon: Users, tone: 'danger' },
  group_reminder: { icon: Hourglass, tone: 'accent' },
  review_prompt: { icon: Star, tone: 'accent' },
  booking_rescheduled: { icon: CalendarClock, tone: 'accent' },
  booking_cancelled: { icon: CalendarX, tone: 'danger' },
  booking_expired: { icon: TimerOff, tone: 'danger' },
  slot_available: { icon: BellRing, tone: 'accent' },
  balance_credit: { icon: Wallet, tone: 'success' },
};

function useAgeText(createdAt: string): string {
  const { t } = useTranslation();
  const language = useLanguage();
  const ageMs = useServerTime(MINUTE_MS).getTime() - Date.parse(createdAt);
  // ageMs is negative if the device's clock was set back since the server's last reply.
  if (ageMs >= DAY_MS || ageMs < -HOUR_MS) return formatAccountDate(createdAt, language);
  if (ageMs < MINUTE_MS) return t('inbox.age.now');
  if (ageMs < HOUR_MS) return t('inbox.age.minutes', { minutes: Math.floor(ageMs / MINUTE_MS) });
  return t('inbox.age.hours', { hours: Math.floor(ageMs / HOUR_MS) });
}

export function NotificationRow({
  notification,
  onPress,
}: {
  notification: Notification;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { title, body } = formatNotification(notification, useLanguage());
  const ageText = useAgeText(notification.createdAt);
  const isUnread = !notification.read;
  const { icon, tone } = APPEARANCE_BY_KIND[notification.kind];
  const { foreground, background } = toneColors[isUnread ? tone : 'neutral'];

  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && stateStyles.pressed]}
    >
      <View style={[styles.iconCircle, { backgroundColor: colors[background] }]}>
        <Icon icon={icon} color={foreground} />
      </View>
      <View style={styles.text}>
        <Text isBold={isUnread}>{title}</Text>
        <Text variant="small" color="textMuted">
          {body}
        </Text>
        <Text variant="caption" color="textMuted" style={styles.age}>
          {ageText}
        </Text>
      </View>
      <View style={styles.dotColumn}>
        {isUnread && <View role="img" aria-label={t('inbox.unread')} style={styles.unreadDot} />}
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingVertical: spacing.lg,
  },
  iconCircle: { padding: spacing.md, borderRadius: radius.full },
  text: { flex: 1 },
  age: { marginTop: spacing.xs },
  dotColumn: { width: spacing.sm, paddingTop: spacing.sm },
  unreadDot: { height: spacing.sm, borderRadius: radius.full, backgroundColor: colors.accentText },
}));
