import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile, useProfileQuery } from '../../api/profile';
import { OfflineBanner } from '../../components/OfflineBanner';
import { useServerPageOpener, type ServerPage } from '../../components/useServerPageOpener';
import type { TabScreenProps } from '../../navigation/routes';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { AccountSection } from './AccountSection';
import { NotificationSettings } from './NotificationSettings';
import { PreferencesSection } from './PreferencesSection';
import { ProfileSummary } from './ProfileSummary';
import { usePreferenceUpdater } from './usePreferenceUpdater';

const SERVER_PAGES: ServerPage[] = ['contact', 'withdrawal', 'terms', 'privacy'];

export function ProfileScreen({ navigation }: TabScreenProps<'Profile'>): ReactElement {
  const { t } = useTranslation();
  const { error, refetch } = useProfileQuery();
  const user = useProfile();
  const updatePreferences = usePreferenceUpdater(user);
  const openServerPage = useServerPageOpener();

  return (
    <Screen
      title={t('common.tabs.Profile')}
      banner={<OfflineBanner query={{ data: user, error, refetch }} />}
      onRefresh={refetch}
    >
      <ProfileSummary user={user} />
      {user.isGameMaster && (
        <ListRow
          icon={ScanLine}
          label={t('profile.gameMaster')}
          description={t('profile.gameMasterDescription')}
          onPress={() => navigation.navigate('GameMasterPanel')}
        />
      )}
      <PreferencesSection user={user} onUpdate={updatePreferences} />
      <NotificationSettings user={user} onUpdate={updatePreferences} />
      <Section title={t('profile.help')}>
        {SERVER_PAGES.map((page) => (
          <ListRow
            key={page}
            role="link"
            label={t(`common.serverPages.${page}`)}
            description={page === 'withdrawal' ? t('profile.withdrawalDescription') : undefined}
            onPress={() => openServerPage(page)}
          />
        ))}
      </Section>
      <AccountSection />
    </Screen>
  );
}
