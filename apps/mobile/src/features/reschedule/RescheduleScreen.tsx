import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBookingQuery } from '../../api/bookings';
import { GamePlaceholder } from '../../components/booking/GamePlaceholder';
import type { MainScreenProps } from '../../navigation/routes';
import { Screen } from '../../ui/Screen';
import { RescheduleForm } from './RescheduleForm';

export function RescheduleScreen({ route }: MainScreenProps<'Reschedule'>): ReactElement {
  const { t } = useTranslation();
  const query = useBookingQuery(route.params.bookingId);
  if (query.data) return <RescheduleForm key={query.data.id} booking={query.data} />;
  return (
    <Screen title={t('reschedule.title')}>
      <GamePlaceholder query={query} />
    </Screen>
  );
}
