import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DoorwayScene } from '../../components/DoorwayScene';
import { Text } from '../../ui/Text';
import { createThemedStyles, FixedColorScheme, SCREEN_GUTTER, spacing } from '../../ui/theme';

const MIN_SCENE_HEIGHT = 120;

function HeroContent(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.hero, { paddingTop: insets.top }]}>
      {useIsFocused() && <StatusBar barStyle="light-content" />}
      <View style={styles.scene}>
        <DoorwayScene fit="meet" />
      </View>
      <View style={styles.text}>
        <Text role="heading" variant="display" isUppercase align="center">
          {t('common.productName')}
        </Text>
        <Text variant="small" color="textMuted" align="center">
          {t('auth.tagline')}
        </Text>
      </View>
    </View>
  );
}

/** Takes the height that the form leaves, and is dark in both themes. */
export function SignInHero(): ReactElement {
  return (
    <FixedColorScheme value="dark">
      <HeroContent />
    </FixedColorScheme>
  );
}

const useStyles = createThemedStyles((colors) => ({
  hero: { flexGrow: 1, paddingBottom: spacing.lg, backgroundColor: colors.background },
  scene: { flexGrow: 1, minHeight: MIN_SCENE_HEIGHT },
  text: { marginTop: -spacing.lg, paddingHorizontal: SCREEN_GUTTER },
}));
