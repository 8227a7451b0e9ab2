import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { GameSummary, type Game } from '../../components/booking/GameSummary';
import { spacing, stateStyles } from '../../ui/theme';

interface TicketRowProps {
  game: Game;
  badges: ReactNode;
  action?: ReactNode;
  onPress: () => void;
}

export function TicketRow({ game, badges, action, onPress }: TicketRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <Pressable
        role="button"
        onPress={() => onPress()}
        style={({ pressed }) => pressed && stateStyles.pressed}
      >
        <GameSummary game={game}>
          <View style={styles.badges}>{badges}</View>
        </GameSummary>
      </Pressable>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.md, paddingVertical: spacing.lg },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.sm },
});
