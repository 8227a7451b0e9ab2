import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { RadioRow } from './RadioRow';
import { Sheet } from './Sheet';

interface PickerSheetProps<Value> {
  isVisible: boolean;
  title: string;
  options: readonly { value: Value; label: string; description?: string }[];
  selectedValue: Value | undefined;
  /** The sheet calls onClose after it. */
  onSelect: (value: Value) => void;
  onClose: () => void;
  /** Rendered above the options. */
  children?: ReactNode;
}

export function PickerSheet<Value extends string | number | null>({
  isVisible,
  title,
  options,
  selectedValue,
  onSelect,
  onClose,
  children,
}: PickerSheetProps<Value>): ReactElement {
  return (
    <Sheet isVisible={isVisible} title={title} onClose={onClose}>
      {children}
      <View role="radiogroup" aria-label={title}>
        {options.map(({ value, label, description }) => (
          <RadioRow
            key={String(value)}
            label={label}
            description={description}
            isSelected={value === selectedValue}
            onPress={() => {
              onSelect(value);
              onClose();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
