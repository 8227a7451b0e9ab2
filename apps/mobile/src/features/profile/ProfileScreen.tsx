import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../api/profile';
import { useSession } from '../../session/sessionContext';
import { Button } from '../../ui/Button';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const user = useProfile();
  const { endSession } = useSession();
  return (
    <Screen title={t('common.tabs.Profile')}>
      <ListRow label={user.name} description={user.email} />
      <Button
        variant="secondary"
        label={t('profile.signOut.label')}
        onPress={() => endSession('signedOut')}
      />
    </Screen>
  );
}
