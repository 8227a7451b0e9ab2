import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from './Divider';
import { Text } from './Text';
import { spacing } from './theme';

export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View>
      <Divider />
      <Text role="heading" aria-level={2} variant="title" isUppercase style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ title: { marginTop: spacing.lg, marginBottom: spacing.xs } });
