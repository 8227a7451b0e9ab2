import type { User } from '@escape-room/contract';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useMainNavigation } from '../../navigation/routes';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { createThemedStyles, radius, spacing, stateStyles } from '../../ui/theme';
import { Avatar } from './Avatar';
import { BalanceAmount } from './BalanceAmount';

const AVATAR_SIZE = 64;

export function ProfileSummary({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useMainNavigation();
  return (
    <>
      <View style={styles.identity}>
        <Avatar user={user} size={AVATAR_SIZE} />
        <View style={styles.identityText}>
          <Text variant="heading" numberOfLines={2}>
            {user.name}
          </Text>
          <Text variant="small" color="textMuted" numberOfLines={1}>
            {user.email}
          </Text>
          {user.formattedPhone !== null && (
            <Text variant="small" color="textMuted">
              {user.formattedPhone}
            </Text>
          )}
        </View>
        <IconButton
          icon={Pencil}
          variant="outlined"
          accessibilityLabel={t('profile.edit')}
          onPress={() => navigation.navigate('EditProfile')}
        />
      </View>
      <Pressable
        role="button"
        onPress={() => navigation.navigate('BalanceHistory')}
        style={({ pressed }) => [styles.balance, pressed && stateStyles.pressed]}
      >
        <BalanceAmount balanceCents={user.balanceCents} />
        <View style={styles.historyLink}>
          <Text variant="small" color="textMuted">
            {t('profile.balance.history')}
          </Text>
          <Icon icon={ChevronRight} size="sm" color="textMuted" />
        </View>
      </Pressable>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  identityText: { flex: 1 },
  balance: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radius.picture,
    backgroundColor: colors.surface,
  },
  historyLink: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));
