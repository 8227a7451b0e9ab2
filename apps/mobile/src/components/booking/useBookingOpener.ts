import { useMainNavigation } from '../../navigation/routes';

/**
 * Returns the function that ends a checkout: it opens the group, or else the booking, directly
 * above Tickets, so that Back never returns to a completed step.
 */
export function useBookingOpener(): (bookingId: string, groupId: string | null) => void {
  const navigation = useMainNavigation();
  return (bookingId, groupId) => {
    navigation.popTo('Tabs', { screen: 'Tickets', params: { period: 'upcoming' } });
    if (groupId === null) navigation.navigate('BookingDetail', { bookingId });
    else navigation.navigate('GroupPayment', { groupId });
  };
}
