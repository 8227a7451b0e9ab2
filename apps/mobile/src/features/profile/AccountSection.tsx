import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../api/profile';
import { useMainNavigation } from '../../navigation/routes';
import { useSession } from '../../session/sessionContext';
import { Banner } from '../../ui/Banner';
import { ConfirmationDialog } from '../../ui/ConfirmationDialog';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';

export function AccountSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useMainNavigation();
  const { endSession } = useSession();
  const { isGameMaster } = useProfile();
  const [isSignOutDialogVisible, setIsSignOutDialogVisible] = useState(false);
  return (
    <Section title={t('profile.account')}>
      <ListRow
        icon={LogOut}
        label={t('profile.signOut.label')}
        onPress={() => setIsSignOutDialogVisible(true)}
      />
      <ListRow
        icon={Trash}
        isDestructive
        label={t('profile.deletion.title')}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
      <ConfirmationDialog
        isVisible={isSignOutDialogVisible}
        isDestructive
        title={t('profile.signOut.title')}
        message={t('profile.signOut.message')}
        confirmLabel={t('profile.signOut.label')}
        onConfirm={() => endSession('signedOut')}
        onCancel={() => setIsSignOutDialogVisible(false)}
      >
        {isGameMaster && <Banner message={t('profile.signOut.finishPhotoWarning')} />}
      </ConfirmationDialog>
    </Section>
  );
}
