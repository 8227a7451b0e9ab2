import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { createThemedStyles, MIN_TOUCH_TARGET, SCREEN_GUTTER, spacing, stateStyles } from './theme';

interface SegmentedTabsProps<Value> {
  options: readonly { value: Value; label: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

/** Spans the screen's width and includes the gutter. */
export function SegmentedTabs<Value extends string>({
  options,
  selectedValue,
  onSelect,
}: SegmentedTabsProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.tabList}>
      {options.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <Pressable
            key={value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(value)}
            style={({ pressed }) => [
              styles.tab,
              isSelected && styles.selectedTab,
              pressed && stateStyles.pressed,
            ]}
          >
            <Text isBold align="center" color={isSelected ? 'text' : 'textMuted'}>
              {label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tabList: {
    flexDirection: 'row',
    paddingHorizontal: SCREEN_GUTTER,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
  tab: {
    flex: 1,
    minHeight: MIN_TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  selectedTab: { borderColor: colors.text },
}));
