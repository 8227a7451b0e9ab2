import type { ReactElement, ReactNode } from 'react';
import { StatusBar, StyleSheet, useWindowDimensions, View } from 'react-native';
import { createThemedStyles, MAX_COLUMN_WIDTH, useTheme } from './theme';

/** Paints the window and confines its children to a centred column. */
export function AppFrame({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { colorScheme } = useTheme();
  const isWideWindow = useWindowDimensions().width > MAX_COLUMN_WIDTH;
  return (
    <View style={styles.window}>
      <StatusBar barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'} />
      <View style={[styles.column, isWideWindow && styles.columnEdges]}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  window: { flex: 1, alignItems: 'center', backgroundColor: colors.background },
  column: { flex: 1, width: '100%', maxWidth: MAX_COLUMN_WIDTH, overflow: 'hidden' },
  columnEdges: {
    borderLeftWidth: StyleSheet.hairlineWidth,
    borderRightWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
}));
