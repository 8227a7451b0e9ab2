import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { iconSize, useTheme, type ColorName } from './theme';

interface IconProps {
  icon: LucideIcon;
  size?: keyof typeof iconSize;
  color?: ColorName;
  isFilled?: boolean;
}

/** Hidden from screen readers: the enclosing control or the adjacent text carries the label. */
export function Icon({
  icon: Glyph,
  size = 'md',
  color = 'text',
  isFilled,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={iconSize[size]} color={colors[color]} fill={isFilled ? colors[color] : 'none'} />
    </View>
  );
}
