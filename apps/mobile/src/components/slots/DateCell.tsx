import { formatDate } from '@escape-room/i18n';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, type StyleProp, type ViewStyle } from 'react-native';
import { useLanguage } from '../../i18n/useLanguage';
import { Text } from '../../ui/Text';
import { createThemedStyles, MIN_TOUCH_TARGET, radius, stateStyles } from '../../ui/theme';

interface DateCellProps {
  date: string;
  /** Shown above the day of the month. */
  caption?: string;
  isSelected: boolean;
  hasOpenSlot: boolean;
  isDisabled?: boolean;
  onSelect: (date: string) => void;
  style: StyleProp<ViewStyle>;
}

/** Needs a parent with the radiogroup role. */
export function DateCell({
  date,
  caption,
  isSelected,
  hasOpenSlot,
  isDisabled,
  onSelect,
  style,
}: DateCellProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const longDate = formatDate(date, useLanguage(), 'longDate');
  const unselectedColor = hasOpenSlot ? 'text' : 'textMuted';
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      aria-label={hasOpenSlot ? longDate : t('slots.dateWithoutTimes', { date: longDate })}
      disabled={isDisabled}
      onPress={() => onSelect(date)}
      style={({ pressed }) => [
        styles.cell,
        style,
        isSelected && styles.selectedCell,
        pressed && stateStyles.pressed,
        isDisabled && stateStyles.disabled,
      ]}
    >
      {caption !== undefined && (
        <Text variant="caption" isUppercase color={isSelected ? 'onAccent' : 'textMuted'}>
          {caption}
        </Text>
      )}
      <Text
        variant="title"
        color={isSelected ? 'onAccent' : unselectedColor}
        style={!hasOpenSlot && !isDisabled && styles.unavailableDay}
      >
        {new Date(date).getUTCDate()}
      </Text>
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cell: {
    minHeight: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  selectedCell: { backgroundColor: colors.accent },
  unavailableDay: { textDecorationLine: 'line-through' },
}));
