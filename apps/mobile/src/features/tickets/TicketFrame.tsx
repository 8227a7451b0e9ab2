import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { createThemedStyles, FixedColorScheme, radius, spacing, useTheme } from '../../ui/theme';

const NOTCH_SIZE = spacing.xl;
const TEAR_LINE_WIDTH = 2;

/** A paper ticket: its content uses the light palette in both themes. */
export function TicketFrame({
  header,
  children,
}: {
  header: ReactNode;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.ticket}>
      <FixedColorScheme value="light">
        <View style={styles.header}>{header}</View>
        <View aria-hidden style={styles.separator}>
          <View style={styles.notch} />
          <View style={styles.tearLine}>
            <Svg width="100%" height={TEAR_LINE_WIDTH}>
              <Line
                x2="100%"
                stroke={colors.controlBorder}
                strokeWidth={TEAR_LINE_WIDTH}
                strokeDasharray="6 6"
              />
            </Svg>
          </View>
          <View style={styles.notch} />
        </View>
        <View style={styles.body}>{children}</View>
      </FixedColorScheme>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  ticket: { borderRadius: radius.picture, overflow: 'hidden', backgroundColor: colors.ticket },
  header: { gap: spacing.md, padding: spacing.lg, paddingBottom: 0 },
  separator: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginHorizontal: -NOTCH_SIZE / 2,
  },
  notch: {
    width: NOTCH_SIZE,
    height: NOTCH_SIZE,
    borderRadius: radius.full,
    backgroundColor: colors.background,
  },
  tearLine: { flex: 1 },
  body: { alignItems: 'center', gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.xs },
}));
