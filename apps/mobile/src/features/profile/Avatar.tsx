import type { User } from '@escape-room/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text';
import { createThemedStyles, radius } from '../../ui/theme';

function getInitials(name: string): string {
  const [firstInitial = '', ...otherInitials] = name
    .split(/\s+/)
    .map((word) => Array.from(word)[0]);
  return firstInitial + (otherInitials.at(-1) ?? '');
}

/** The initials lie under the photo, so they also show while it loads and when offline. */
export function Avatar({ user, size }: { user: User; size: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.circle, { width: size, height: size }]}>
      <Text aria-hidden variant="display" isUppercase allowFontScaling={false}>
        {getInitials(user.name)}
      </Text>
      {user.avatarUrl !== null && (
        <View
          accessible
          role="img"
          aria-label={t('profile.avatar.title')}
          style={StyleSheet.absoluteFill}
        >
          <Image source={{ uri: user.avatarUrl }} style={StyleSheet.absoluteFill} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.full,
    backgroundColor: colors.border,
  },
}));
