import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useMarkAllNotificationsRead,
  useNotificationsQuery,
  useUnreadCount,
} from '../../api/notifications';
import { useSlotAlerts } from '../../api/slotAlerts';
import { OfflineBanner } from '../../components/OfflineBanner';
import { PushPermissionBanner } from '../../components/PushPermissionBanner';
import type { TabScreenProps } from '../../navigation/routes';
import { Divider } from '../../ui/Divider';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { ListRow } from '../../ui/ListRow';
import { PagedList } from '../../ui/PagedList';
import { Screen } from '../../ui/Screen';
import { useErrorToast } from '../../ui/useErrorToast';
import { NotificationRow } from './NotificationRow';
import { useNotificationOpener } from './useNotificationOpener';

export function NotificationsScreen({ navigation }: TabScreenProps<'Notifications'>): ReactElement {
  const { t } = useTranslation();
  const showErrorToast = useErrorToast();
  const query = useNotificationsQuery();
  const unreadCount = useUnreadCount();
  const alertCount = useSlotAlerts().length;
  const markAllRead = useMarkAllNotificationsRead();
  const openNotification = useNotificationOpener();

  const markAllReadButton = unreadCount > 0 && (
    <IconButton
      icon={CheckCheck}
      accessibilityLabel={t('inbox.markAllRead')}
      isDisabled={markAllRead.isPending}
      onPress={() => markAllRead.mutate(undefined, { onError: showErrorToast })}
    />
  );

  const header = (
    <>
      <PushPermissionBanner />
      {alertCount > 0 && (
        <>
          <ListRow
            icon={BellRing}
            label={t('slotAlerts.title')}
            value={String(alertCount)}
            onPress={() => navigation.navigate('SlotAlerts')}
          />
          <Divider />
        </>
      )}
    </>
  );

  return (
    <Screen
      title={t('common.tabs.Notifications')}
      headerAction={markAllReadButton}
      banner={<OfflineBanner query={query} />}
      isScrollable={false}
    >
      <PagedList
        query={query}
        header={header}
        Separator={Divider}
        renderItem={(notification) => (
          <NotificationRow
            notification={notification}
            onPress={() =>
              openNotification({
                ...notification,
                notificationId: notification.id,
                date: notification.details.date,
              })
            }
          />
        )}
        emptyState={
          <EmptyState
            icon={Bell}
            title={t('inbox.emptyTitle')}
            message={t('inbox.emptyMessage')}
            action={{ label: t('inbox.findRoom'), onPress: () => navigation.navigate('Explore') }}
          />
        }
      />
    </Screen>
  );
}
