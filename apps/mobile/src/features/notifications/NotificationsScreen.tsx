import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useMarkAllNotificationsRead,
  useNotificationsQuery,
  useUnreadCount,
} from '../../api/notifications';
import { OfflineBanner } from '../../components/OfflineBanner';
import { PushPermissionBanner } from '../../components/PushPermissionBanner';
import { useErrorTranslator } from '../../i18n/useErrorTranslator';
import type { TabScreenProps } from '../../navigation/routes';
import { Divider } from '../../ui/Divider';
import { EmptyState } from '../../ui/EmptyState';
import { IconButton } from '../../ui/IconButton';
import { PagedList } from '../../ui/PagedList';
import { Screen } from '../../ui/Screen';
import { useToast } from '../../ui/Toast';
import { NotificationRow } from './NotificationRow';
import { useNotificationOpener } from './useNotificationOpener';

export function NotificationsScreen({ navigation }: TabScreenProps<'Notifications'>): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const translateError = useErrorTranslator();
  const query = useNotificationsQuery();
  const unreadCount = useUnreadCount();
  const markAllRead = useMarkAllNotificationsRead();
  const openNotification = useNotificationOpener();

  const markAllReadButton = unreadCount > 0 && (
    <IconButton
      icon={CheckCheck}
      accessibilityLabel={t('inbox.markAllRead')}
      isDisabled={markAllRead.isPending}
      onPress={() =>
        markAllRead.mutate(undefined, { onError: (error) => showToast(translateError(error)) })
      }
    />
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
        header={<PushPermissionBanner />}
        Separator={Divider}
        renderItem={(notification) => (
          <NotificationRow
            notification={notification}
            onPress={() => openNotification({ ...notification, notificationId: notification.id })}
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
