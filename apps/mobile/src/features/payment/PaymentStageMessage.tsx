import { formatMoney } from '@escape-room/i18n';
import type { LucideIcon } from 'lucide-react-native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import TimerOff from 'lucide-react-native/icons/timer-off';
import Undo from 'lucide-react-native/icons/undo-2';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useLanguage } from '../../i18n/useLanguage';
import { IconCircle } from '../../ui/IconCircle';
import { Text } from '../../ui/Text';
import { spacing, useTheme, type Tone } from '../../ui/theme';
import { useAnnouncement } from '../../ui/useAnnouncement';
import type { PaymentStage } from './getPaymentStage';

const ICON_BY_STAGE: Record<Exclude<PaymentStage, 'checking'>, { icon: LucideIcon; tone: Tone }> = {
  pending: { icon: Hourglass, tone: 'accent' },
  amountChanged: { icon: CircleAlert, tone: 'accent' },
  rejected: { icon: CircleX, tone: 'danger' },
  unreachable: { icon: CloudOff, tone: 'danger' },
  paid: { icon: CircleCheck, tone: 'success' },
  credited: { icon: Wallet, tone: 'accent' },
  refunded: { icon: Undo, tone: 'neutral' },
  expired: { icon: TimerOff, tone: 'neutral' },
  cancelled: { icon: CalendarX, tone: 'neutral' },
  groupClosed: { icon: CalendarX, tone: 'neutral' },
  claimExpired: { icon: TimerOff, tone: 'neutral' },
};

interface PaymentStageMessageProps {
  stage: PaymentStage;
  amountCents: number;
  children: ReactNode;
}

export function PaymentStageMessage({
  stage,
  amountCents,
  children,
}: PaymentStageMessageProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const amount = formatMoney(amountCents, useLanguage());
  const title = t(`payment.stages.${stage}.title`);
  useAnnouncement(title);
  return (
    <View style={styles.container}>
      {stage === 'checking' ? (
        <ActivityIndicator aria-hidden size="large" color={colors.accentText} />
      ) : (
        <IconCircle {...ICON_BY_STAGE[stage]} />
      )}
      <View role="status" style={styles.text}>
        <Text role="heading" aria-level={2} variant="display" align="center">
          {title}
        </Text>
        <Text color="textMuted" align="center">
          {t(`payment.stages.${stage}.message`, { amount })}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md },
  text: { alignSelf: 'stretch', gap: spacing.xs, paddingHorizontal: spacing.sm },
});
