import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';
import { radius, spacing, useTheme } from './theme';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  /** Replaces height. */
  aspectRatio?: number;
  borderRadius?: number;
}

export function Skeleton({
  width = '100%',
  height = spacing.lg,
  aspectRatio,
  borderRadius = radius.control,
}: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  const size = aspectRatio === undefined ? { width, height } : { width, aspectRatio };
  return <View style={[size, { borderRadius, backgroundColor: colors.surface }]} />;
}

/** Presents the skeletons inside it to screen readers as one loading indicator. */
export function SkeletonGroup({
  children,
  style,
}: {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[{ gap: spacing.lg }, style]}
    >
      {children}
    </View>
  );
}
