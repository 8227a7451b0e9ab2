import { MINUTE_MS, type Room, type Slot, type SlotAlert } from '@escape-room/contract';
import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServerTime } from '../../api/serverTime';
import { useSlotAlertMutation } from '../../api/slotAlerts';
import { PushPermissionBanner } from '../../components/PushPermissionBanner';
import type { SlotAvailability } from '../../components/slots/useSlotAvailability';
import { useErrorTranslator } from '../../i18n/useErrorTranslator';
import { useMainNavigation } from '../../navigation/routes';
import { Banner } from '../../ui/Banner';
import { Icon } from '../../ui/Icon';
import { SwitchRow } from '../../ui/SwitchRow';
import { createThemedStyles, radius, spacing } from '../../ui/theme';

interface SlotAlertOfferProps {
  room: Room;
  availability: SlotAvailability;
  alerts: SlotAlert[];
  /** Slots of the player's own bookings, for which no alert is offered. */
  ownSlotIds: string[];
}

/** Renders if the selected date has an alert, or a slot that can still open. Key it by that date. */
export function SlotAlertOffer({
  room,
  availability,
  alerts,
  ownSlotIds,
}: SlotAlertOfferProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useMainNavigation();
  const translateError = useErrorTranslator();
  const { selectedDate, slotsQuery } = availability;
  const { mutate: updateAlert, isPending, variables, error, reset } = useSlotAlertMutation();
  const hasAlert = alerts.some(({ roomId, date }) => roomId === room.id && date === selectedDate);
  const earliestStartMs =
    useServerTime(MINUTE_MS).getTime() + room.venue.minimumNoticeMinutes * MINUTE_MS;

  const canSlotOpen = ({ id, status, startsAt }: Slot): boolean =>
    status !== 'open' && !ownSlotIds.includes(id) && Date.parse(startsAt) > earliestStartMs;
  if (!hasAlert && !slotsQuery.data?.items.some(canSlotOpen)) return null;

  function openAlertList(): void {
    reset();
    navigation.navigate('SlotAlerts');
  }

  const isOn = isPending ? variables.isOn : hasAlert;
  const listAction = { label: t('slotAlerts.title'), onPress: openAlertList };
  return (
    <View style={styles.offer}>
      <View style={[styles.row, isOn && styles.activeRow]}>
        <Icon icon={isOn ? BellRing : Bell} color={isOn ? 'accentText' : 'textMuted'} />
        <View style={styles.control}>
          <SwitchRow
            label={t('slotAlerts.offer')}
            description={t(isOn ? 'slotAlerts.onDescription' : 'slotAlerts.offDescription')}
            isOn={isOn}
            onChange={() => updateAlert({ roomId: room.id, date: selectedDate, isOn: !isOn })}
          />
        </View>
      </View>
      {error && (
        <Banner
          tone="danger"
          message={translateError(error)}
          action={error.code === 'too_many_slot_alerts' ? listAction : undefined}
        />
      )}
      {hasAlert && <PushPermissionBanner />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  offer: { gap: spacing.sm, marginTop: spacing.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  activeRow: { backgroundColor: colors.accentSurface },
  control: { flex: 1 },
}));
