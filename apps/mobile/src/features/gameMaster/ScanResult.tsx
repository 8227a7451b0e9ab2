import type { CheckInResult } from '@escape-room/contract';
import { formatDateTime } from '@escape-room/i18n';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import MapPinX from 'lucide-react-native/icons/map-pin-x';
import Repeat from 'lucide-react-native/icons/repeat';
import TicketX from 'lucide-react-native/icons/ticket-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLanguage } from '../../i18n/useLanguage';
import { Button } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { createThemedStyles, FixedColorScheme, radius, spacing } from '../../ui/theme';
import { BookingSummary } from './BookingSummary';
import { FullScreenMessage } from './FullScreenMessage';
import { useResultTranslator } from './useResultTranslator';

const APPEARANCE_BY_STATUS = {
  checked_in: { color: 'success', icon: CircleCheck },
  already_checked_in: { color: 'accent', icon: Repeat },
  wrong_time: { color: 'accent', icon: ClockAlert },
  wrong_venue: { color: 'danger', icon: MapPinX },
  cancelled: { color: 'danger', icon: TicketX },
  unknown_code: { color: 'danger', icon: CircleQuestionMark },
} as const;

interface ScanResultProps {
  result: CheckInResult;
  onDismiss: () => void;
}

export function ScanResult({ result, onDismiss }: ScanResultProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();
  const translateResult = useResultTranslator();
  const { checkInStatus, booking } = result;
  return (
    <FullScreenMessage
      {...APPEARANCE_BY_STATUS[checkInStatus]}
      {...translateResult(result)}
      actions={<Button label={t('gameMaster.scanner.scanNext')} onPress={onDismiss} />}
      onClose={onDismiss}
    >
      {booking && (
        <FixedColorScheme value="light">
          <View style={styles.ticket}>
            <BookingSummary booking={booking} />
            <Text isBold isTabular>
              {formatDateTime(booking.startsAt, booking.venue.timeZone, language, 'shortDateTime')}
            </Text>
          </View>
        </FixedColorScheme>
      )}
    </FullScreenMessage>
  );
}

const useStyles = createThemedStyles((colors) => ({
  ticket: {
    gap: spacing.sm,
    marginTop: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.picture,
    backgroundColor: colors.ticket,
  },
}));
