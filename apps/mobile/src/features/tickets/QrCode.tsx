import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { encode } from 'uqr';
import { radius } from '../../ui/theme';

/** The minimum of ISO/IEC 18004, in modules. */
const QUIET_ZONE_SIZE = 4;
const MAX_WIDTH = 280;

/** One path for all modules: separate shapes would leave anti-aliased seams between them. */
function buildModulePath(rows: boolean[][]): string {
  return rows
    .flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')))
    .join('');
}

export function QrCode({
  payload,
  accessibilityLabel,
}: {
  payload: string;
  accessibilityLabel: string;
}): ReactElement {
  const { size, path } = useMemo(() => {
    const symbol = encode(payload, { ecc: 'M', border: QUIET_ZONE_SIZE });
    return { size: symbol.size, path: buildModulePath(symbol.data) };
  }, [payload]);

  return (
    <View accessible role="img" aria-label={accessibilityLabel} style={styles.frame}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${size} ${size}`}>
        <Rect width={size} height={size} fill="white" />
        <Path d={path} fill="black" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    maxWidth: MAX_WIDTH,
    aspectRatio: 1,
    borderRadius: radius.control,
    overflow: 'hidden',
  },
});
