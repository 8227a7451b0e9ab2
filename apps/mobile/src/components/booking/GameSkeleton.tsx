import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Skeleton } from '../../ui/Skeleton';
import { radius, spacing } from '../../ui/theme';
import { GAME_PHOTO_SIZE } from './GameSummary';

export function GameSkeleton(): ReactElement {
  return (
    <View style={styles.summary}>
      <Skeleton width={GAME_PHOTO_SIZE} height={GAME_PHOTO_SIZE} borderRadius={radius.picture} />
      <View style={styles.text}>
        <Skeleton width="70%" height={spacing.xl} />
        <Skeleton width="50%" />
        <Skeleton width="60%" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, gap: spacing.sm },
});
