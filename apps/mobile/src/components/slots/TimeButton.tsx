import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Text } from '../../ui/Text';
import { createThemedStyles, MIN_TOUCH_TARGET, radius, spacing, stateStyles } from '../../ui/theme';

interface TimeButtonProps {
  time: string;
  caption?: string;
  accessibilityHint?: string;
  isDisabled?: boolean;
  onPress: () => void;
}

/** Lays out TimeButtons in three columns, or in fewer if their text needs more width. */
export function TimeGrid({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().grid}>{children}</View>;
}

export function TimeButton({
  time,
  caption,
  accessibilityHint,
  isDisabled,
  onPress,
}: TimeButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.gridCell}>
      <Pressable
        role="button"
        accessibilityHint={accessibilityHint}
        disabled={isDisabled}
        onPress={() => onPress()}
        style={({ pressed }) => [
          styles.button,
          isDisabled && styles.disabledButton,
          pressed && stateStyles.pressed,
        ]}
      >
        <Text
          isBold
          isTabular
          color={isDisabled ? 'textMuted' : 'accentText'}
          style={isDisabled && styles.disabledTime}
        >
          {time}
        </Text>
        {caption !== undefined && (
          <Text variant="caption" color="textMuted" style={styles.caption}>
            {caption}
          </Text>
        )}
      </Pressable>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  gridCell: { minWidth: '33.33%', padding: spacing.xs },
  button: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderWidth: 1,
    borderColor: colors.accent,
    borderRadius: radius.control,
  },
  disabledButton: { borderColor: colors.surface, backgroundColor: colors.surface },
  disabledTime: { textDecorationLine: 'line-through' },
  caption: { top: -spacing.xs / 2 },
}));
