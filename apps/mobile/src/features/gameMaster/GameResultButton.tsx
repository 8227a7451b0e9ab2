import type { GameResult } from '@escape-room/contract';
import Pencil from 'lucide-react-native/icons/pencil';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatGameDuration, getOutcome } from '../../components/booking/gameResult';
import { Button } from '../../ui/Button';

interface GameResultButtonProps {
  gameResult: GameResult | null;
  onPress: () => void;
}

export function GameResultButton({ gameResult, onPress }: GameResultButtonProps): ReactElement {
  const { t } = useTranslation();
  if (!gameResult) {
    return (
      <Button
        variant="secondary"
        icon={Timer}
        label={t('gameResults.form.record')}
        onPress={onPress}
      />
    );
  }
  const outcome = t(`gameResults.${getOutcome(gameResult)}.option`);
  const result = `${outcome} · ${formatGameDuration(gameResult.durationSeconds)}`;
  return (
    <Button
      variant="secondary"
      icon={Pencil}
      label={result}
      accessibilityLabel={t('gameResults.form.correct', { result })}
      onPress={onPress}
    />
  );
}
