import { useCallback, useState, type ReactElement } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useIsOnline } from '../api/useIsOnline';
import { createThemedStyles, POSTER_ASPECT_RATIO, radius } from '../ui/theme';
import { DoorwayScene } from './DoorwayScene';

interface RoomPhotoProps {
  url: string | null | undefined;
  /** Omit it where the room's name is beside the photo. */
  accessibilityLabel?: string;
  /** By default the photo is 3:2, with rounded corners. */
  style?: StyleProp<ViewStyle>;
}

/** Shows a drawn scene if there is no photo or it cannot be loaded. */
export function RoomPhoto({ url, accessibilityLabel, style }: RoomPhotoProps): ReactElement {
  const styles = useStyles();
  // A failure applies to one attempt, so a recycled row or a restored connection loads again.
  const attemptKey = `${useIsOnline()}:${url}`;
  const [failedAttemptKey, setFailedAttemptKey] = useState<string | null>(null);
  // react-native-web restarts the download whenever onError changes.
  const handleError = useCallback(() => setFailedAttemptKey(attemptKey), [attemptKey]);
  const isLabelled = accessibilityLabel !== undefined;

  return (
    <View
      accessible={isLabelled}
      role={isLabelled ? 'img' : undefined}
      aria-label={accessibilityLabel}
      style={[styles.frame, style]}
    >
      {url && attemptKey !== failedAttemptKey ? (
        <Image source={{ uri: url }} onError={handleError} style={StyleSheet.absoluteFill} />
      ) : (
        <DoorwayScene />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    aspectRatio: POSTER_ASPECT_RATIO,
    borderRadius: radius.picture,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
}));
