import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSlotAlertMutation, useSlotAlerts, useSlotAlertsQuery } from '../../api/slotAlerts';
import { OfflineBanner } from '../../components/OfflineBanner';
import type { MainScreenProps } from '../../navigation/routes';
import { Divider } from '../../ui/Divider';
import { EmptyState } from '../../ui/EmptyState';
import { PagedList } from '../../ui/PagedList';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useErrorToast } from '../../ui/useErrorToast';
import { SlotAlertRow } from './SlotAlertRow';

export function SlotAlertsScreen({ navigation }: MainScreenProps<'SlotAlerts'>): ReactElement {
  const { t } = useTranslation();
  const showErrorToast = useErrorToast();
  const query = useSlotAlertsQuery();
  const hasAlerts = useSlotAlerts().length > 0;
  const { mutate: updateAlert, isPending, variables } = useSlotAlertMutation(showErrorToast);

  return (
    <Screen
      title={t('slotAlerts.title')}
      banner={<OfflineBanner query={query} />}
      isScrollable={false}
    >
      <PagedList
        query={query}
        header={
          hasAlerts ? <Text color="textMuted">{t('slotAlerts.explanation')}</Text> : undefined
        }
        Separator={Divider}
        renderItem={(alert) => (
          <SlotAlertRow
            alert={alert}
            isRemoving={
              isPending && variables.roomId === alert.roomId && variables.date === alert.date
            }
            onRemove={() => updateAlert({ roomId: alert.roomId, date: alert.date, isOn: false })}
          />
        )}
        emptyState={
          <EmptyState
            icon={Bell}
            title={t('slotAlerts.emptyTitle')}
            message={t('slotAlerts.emptyMessage')}
            action={{
              label: t('room.exploreRooms'),
              onPress: () => navigation.popTo('Tabs', { screen: 'Explore' }),
            }}
          />
        }
      />
    </Screen>
  );
}
