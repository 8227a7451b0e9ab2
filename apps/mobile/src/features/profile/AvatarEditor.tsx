import type { User } from '@escape-room/contract';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ApiError } from '../../api/ApiError';
import { useErrorTranslator } from '../../i18n/useErrorTranslator';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { spacing } from '../../ui/theme';
import { Avatar } from './Avatar';
import { useAvatarChange } from './useAvatarChange';

const AVATAR_SIZE = 96;
const ACTIONS = [
  { source: 'library', icon: Images },
  { source: 'camera', icon: Camera },
  { source: null, icon: Trash },
] as const;

/** The actions are inline, because iOS cannot present a picker while a modal is closing. */
export function AvatarEditor({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const translateError = useErrorTranslator();
  const { mutate: changeAvatar, isPending, variables: pendingSource, error } = useAvatarChange();
  const actions = ACTIONS.filter(({ source }) => source !== null || user.avatarUrl !== null);

  return (
    <>
      <View style={styles.editor}>
        <Avatar user={user} size={AVATAR_SIZE} />
        <View style={styles.actions}>
          {actions.map(({ source, icon }) => (
            <Button
              key={source}
              variant="text"
              icon={icon}
              label={t(`profile.avatar.${source ?? 'remove'}`)}
              isLoading={isPending && pendingSource === source}
              isDisabled={isPending}
              onPress={() => changeAvatar(source)}
              style={styles.action}
            />
          ))}
        </View>
      </View>
      {error && (
        <Banner
          tone="danger"
          message={error instanceof ApiError ? translateError(error) : t('profile.avatar.failed')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  editor: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  actions: { flex: 1 },
  action: { justifyContent: 'flex-start' },
});
