import { MAX_PLAYER_COUNT, MIN_PLAYER_COUNT } from '@escape-room/contract';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { createThemedStyles, radius, spacing } from '../../ui/theme';

interface PlayerCountFilterProps {
  /** Undefined means any count, and is the step below MIN_PLAYER_COUNT. */
  playerCount: number | undefined;
  onChange: (playerCount: number | undefined) => void;
}

/** A stepper in the shape of a Chip. */
export function PlayerCountFilter({ playerCount, onChange }: PlayerCountFilterProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t('explore.players');
  const isSet = playerCount !== undefined;
  const color = isSet ? 'onAccent' : 'text';

  function changeCount(step: number): void {
    const nextCount = (playerCount ?? MIN_PLAYER_COUNT - 1) + step;
    onChange(nextCount < MIN_PLAYER_COUNT ? undefined : nextCount);
  }

  return (
    <View role="group" aria-label={label} style={styles.stepper}>
      <View style={[StyleSheet.absoluteFill, styles.outline, isSet && styles.selectedOutline]} />
      <IconButton
        icon={Minus}
        color={color}
        accessibilityLabel={t('common.decrease', { label })}
        isDisabled={!isSet}
        onPress={() => changeCount(-1)}
      />
      <View style={styles.value}>
        <Icon icon={Users} size="sm" color={color} />
        <Text aria-live="polite" variant="small" isBold isTabular color={color}>
          {playerCount ?? t('explore.anyPlayerCount')}
        </Text>
      </View>
      <IconButton
        icon={Plus}
        color={color}
        accessibilityLabel={t('common.increase', { label })}
        isDisabled={playerCount === MAX_PLAYER_COUNT}
        onPress={() => changeCount(1)}
      />
    </View>
  );
}

/** Fits the longest value, so that the buttons do not move between taps. */
const VALUE_WIDTH = 64;

const useStyles = createThemedStyles((colors) => ({
  stepper: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  outline: {
    marginVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
  },
  selectedOutline: { borderColor: colors.accent, backgroundColor: colors.accent },
  value: {
    minWidth: VALUE_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    marginHorizontal: -spacing.sm,
    pointerEvents: 'none',
  },
}));
