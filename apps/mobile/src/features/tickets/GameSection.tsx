import type { Booking } from '@escape-room/contract';
import { formatDateTime } from '@escape-room/i18n';
import Calendar from 'lucide-react-native/icons/calendar';
import DoorOpen from 'lucide-react-native/icons/door-open';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeviceServices } from '../../device/useDeviceServices';
import { useLanguage } from '../../i18n/useLanguage';
import { useMainNavigation } from '../../navigation/routes';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { useErrorToast } from '../../ui/useErrorToast';
import { ScheduleActions } from './ScheduleActions';

export function GameSection({ booking }: { booking: Booking }): ReactElement {
  const { room, venue, startsAt, endsAt } = booking;
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useMainNavigation();
  const { linkOpener } = useDeviceServices();
  const showErrorToast = useErrorToast();
  const { phone, timeZone } = venue;

  return (
    <Section title={t('tickets.gameSection')}>
      <ListRow
        icon={Calendar}
        label={formatDateTime(startsAt, timeZone, language, 'fullDate')}
        description={t('tickets.timeRange', {
          start: formatDateTime(startsAt, timeZone, language, 'time'),
          end: formatDateTime(endsAt, timeZone, language, 'time'),
        })}
      />
      <ScheduleActions booking={booking} />
      <ListRow
        role="link"
        icon={MapPin}
        label={t('tickets.openInMaps')}
        description={`${venue.name} · ${venue.address}`}
        onPress={() => void linkOpener.openMap(venue, venue.name).catch(showErrorToast)}
      />
      {phone !== null && (
        <ListRow
          role="link"
          icon={Phone}
          label={t('tickets.callVenue')}
          description={phone}
          onPress={() =>
            void linkOpener.openUrl(`tel:${phone.replace(/[^+\d]/g, '')}`).catch(showErrorToast)
          }
        />
      )}
      <ListRow
        icon={DoorOpen}
        label={t('tickets.viewRoom')}
        onPress={() => navigation.navigate('RoomDetail', { roomId: room.id })}
      />
    </Section>
  );
}
