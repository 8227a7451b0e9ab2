import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { Text } from './Text';
import { MIN_TOUCH_TARGET, stateStyles, type ColorName } from './theme';

interface TextLinkProps {
  label: string;
  onPress: () => void;
  color?: ColorName;
}

export function TextLink({ label, onPress, color }: TextLinkProps): ReactElement {
  return (
    <Pressable
      role="link"
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, pressed && stateStyles.pressed]}
    >
      <Text variant="small" color={color} style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: MIN_TOUCH_TARGET,
    minWidth: MIN_TOUCH_TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  label: { textDecorationLine: 'underline' },
});
