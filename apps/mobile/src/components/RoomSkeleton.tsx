import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Skeleton } from '../ui/Skeleton';
import { MIN_TOUCH_TARGET, POSTER_ASPECT_RATIO, radius, spacing } from '../ui/theme';

export function RoomSkeleton(): ReactElement {
  return (
    <View style={styles.skeleton}>
      <Skeleton aspectRatio={POSTER_ASPECT_RATIO} borderRadius={radius.picture} />
      <Skeleton width="60%" height={spacing.xl} />
      <Skeleton width="80%" />
      <Skeleton width="40%" />
      <Skeleton height={MIN_TOUCH_TARGET} />
    </View>
  );
}

const styles = StyleSheet.create({ skeleton: { gap: spacing.md, paddingBottom: spacing.lg } });
