import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { RowLabel, rowStyles } from './RowLabel';
import { Text } from './Text';
import { stateStyles } from './theme';

interface ListRowProps {
  label: string;
  description?: string;
  value?: string;
  icon?: LucideIcon;
  /** `link` is for a row that leaves the app. */
  role?: 'button' | 'link';
  isDestructive?: boolean;
  /** Without it the row is static. */
  onPress?: () => void;
}

export function ListRow({
  label,
  description,
  value,
  icon,
  role = 'button',
  isDestructive,
  onPress,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {icon && <Icon icon={icon} color={isDestructive ? 'danger' : 'textMuted'} />}
      <RowLabel label={label} description={description} color={isDestructive ? 'danger' : 'text'} />
      {value !== undefined && (
        <Text color="textMuted" align="right" style={styles.value}>
          {value}
        </Text>
      )}
    </>
  );
  if (!onPress) return <View style={rowStyles.row}>{content}</View>;
  return (
    <Pressable
      role={role}
      onPress={() => onPress()}
      style={({ pressed }) => [rowStyles.row, pressed && stateStyles.pressed]}
    >
      {content}
      <Icon icon={role === 'link' ? ExternalLink : ChevronRight} size="sm" color="textMuted" />
    </Pressable>
  );
}

const styles = StyleSheet.create({ value: { maxWidth: '50%' } });
