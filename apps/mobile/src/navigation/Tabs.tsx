import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import Bell from 'lucide-react-native/icons/bell';
import Compass from 'lucide-react-native/icons/compass';
import Heart from 'lucide-react-native/icons/heart';
import Ticket from 'lucide-react-native/icons/ticket';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useUnreadCount } from '../api/notifications';
import { useSavedRoomsPrefetch } from '../api/savedRooms';
import { ExploreScreen } from '../features/explore/ExploreScreen';
import { NotificationsScreen } from '../features/notifications/NotificationsScreen';
import { PushPermissionPrompt } from '../features/notifications/PushPermissionPrompt';
import { usePushNotifications } from '../features/notifications/usePushNotifications';
import { ProfileScreen } from '../features/profile/ProfileScreen';
import { SavedScreen } from '../features/saved/SavedScreen';
import { TicketsScreen } from '../features/tickets/TicketsScreen';
import { useOfflineTickets } from '../features/tickets/useOfflineTickets';
import { Icon } from '../ui/Icon';
import { createThemedStyles, MIN_TOUCH_TARGET, spacing, typography, useTheme } from '../ui/theme';
import type { TabParamList } from './routes';

const Tab = createBottomTabNavigator<TabParamList>();

const ICON_BY_TAB = {
  Explore: Compass,
  Saved: Heart,
  Tickets: Ticket,
  Notifications: Bell,
  Profile: UserRound,
};
const MAX_BADGE_COUNT = 99;
const TAB_BAR_HEIGHT = MIN_TOUCH_TARGET + spacing.md;

/** Stays mounted for the whole session, so it also calls the hooks that work in the background. */
export function Tabs(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const unreadCount = useUnreadCount();
  usePushNotifications();
  useSavedRoomsPrefetch();
  useOfflineTickets();

  const unreadOptions = {
    tabBarBadge: unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount,
    tabBarAccessibilityLabel: t('inbox.tabWithUnread', { unreadCount }),
  };

  return (
    <Tab.Navigator
      layout={({ children }) => (
        <>
          {children}
          <PushPermissionPrompt />
        </>
      )}
      screenOptions={({ route }) => ({
        headerShown: false,
        title: t(`common.tabs.${route.name}`),
        tabBarIcon: ({ focused }) => (
          <Icon
            icon={ICON_BY_TAB[route.name]}
            size="lg"
            color={focused ? 'accentText' : 'textMuted'}
          />
        ),
        tabBarInactiveTintColor: colors.textMuted,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: styles.label,
        tabBarBadgeStyle: styles.badge,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      })}
    >
      <Tab.Screen name="Explore" component={ExploreScreen} />
      <Tab.Screen name="Saved" component={SavedScreen} />
      <Tab.Screen name="Tickets" component={TicketsScreen} />
      <Tab.Screen
        name="Notifications"
        component={NotificationsScreen}
        options={unreadCount > 0 ? unreadOptions : {}}
      />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}

const useStyles = createThemedStyles((colors) => ({
  label: {
    // The longest label needs the tab's own padding on a 320 dp screen.
    maxWidth: '130%',
    marginHorizontal: -spacing.sm,
    fontFamily: 'System',
    fontWeight: '600',
    lineHeight: typography.caption.lineHeight,
  },
  badge: {
    zIndex: 1,
    color: colors.onAccent,
    fontFamily: 'System',
    fontSize: typography.caption.fontSize,
    fontWeight: '600',
  },
}));
