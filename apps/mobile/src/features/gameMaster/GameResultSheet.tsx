import {
  gameResultSchema,
  MAX_GAME_DURATION_SECONDS,
  MINUTE_SECONDS,
  type GameMasterBooking,
  type GameResult,
} from '@escape-room/contract';
import { formatDateTime } from '@escape-room/i18n';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import * as z from 'zod';
import { useSaveGameResult } from '../../api/gameMaster';
import { getOutcome, splitGameDuration } from '../../components/booking/gameResult';
import { useLanguage } from '../../i18n/useLanguage';
import { Button } from '../../ui/Button';
import { DiscardConfirmation } from '../../ui/DiscardConfirmation';
import { ErrorBanner } from '../../ui/ErrorBanner';
import { FieldError } from '../../ui/FieldError';
import { FormTextField } from '../../ui/FormTextField';
import { RadioRow } from '../../ui/RadioRow';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { useToast } from '../../ui/Toast';

/** An empty field is 0. */
const digitsSchema = z.string().trim().regex(/^\d*$/).transform(Number);

const formSchema = z
  .object({
    hasEscaped: gameResultSchema.shape.hasEscaped,
    minutes: digitsSchema,
    seconds: digitsSchema.pipe(z.number().lt(MINUTE_SECONDS)),
  })
  .transform(({ hasEscaped, minutes, seconds }) => ({
    hasEscaped,
    durationSeconds: minutes * MINUTE_SECONDS + seconds,
  }))
  .refine((gameResult) => gameResultSchema.safeParse(gameResult).success, { path: ['minutes'] });

interface GameResultSheetProps {
  booking: GameMasterBooking;
  onClose: () => void;
}

export function GameResultSheet({
  booking: { id, gameResult, room, venue, startsAt },
  onClose,
}: GameResultSheetProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const showToast = useToast();
  const { mutate, isPending, error } = useSaveGameResult();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const {
    control,
    handleSubmit,
    getValues,
    setValue,
    setFocus,
    formState: { isDirty },
  } = useForm<z.input<typeof formSchema>, unknown, GameResult>({
    resolver: zodResolver(formSchema),
    defaultValues: gameResult
      ? { hasEscaped: gameResult.hasEscaped, ...splitGameDuration(gameResult.durationSeconds) }
      : { hasEscaped: undefined, minutes: '', seconds: '' },
  });
  const outcome = useController({ control, name: 'hasEscaped' });
  const submitForm = handleSubmit(
    (body) => mutate({ params: { id }, body }, { onSuccess: handleSuccess }),
    // The keyboard can cover the outcome and its error.
    (errors) => errors.hasEscaped && Keyboard.dismiss(),
  );

  function handleSuccess(): void {
    showToast(t('gameResults.form.saved'));
    onClose();
  }

  function handleClose(): void {
    if (isPending) return;
    if (isDirty) setIsConfirmingDiscard(true);
    else onClose();
  }

  function selectOutcome(hasEscaped: boolean): void {
    // A team that does not escape usually plays the room's whole duration.
    if (!hasEscaped && getValues('minutes') === '') {
      setValue('minutes', String(room.durationMin), { shouldValidate: true });
    }
    outcome.field.onChange(hasEscaped);
  }

  // Only one modal is presented at a time; useForm keeps the values while the sheet is unmounted.
  if (isConfirmingDiscard) {
    return (
      <DiscardConfirmation onConfirm={onClose} onCancel={() => setIsConfirmingDiscard(false)} />
    );
  }

  const footer = (
    <>
      <ErrorBanner error={error} />
      <Button label={t('gameResults.form.save')} isLoading={isPending} onPress={submitForm} />
    </>
  );

  return (
    <Sheet isVisible title={t('gameResults.form.title')} footer={footer} onClose={handleClose}>
      <Text color="textMuted" numberOfLines={2}>
        {formatDateTime(startsAt, venue.timeZone, language, 'time')} · {room.name}
      </Text>
      <View role="radiogroup" aria-label={t('gameResults.form.title')}>
        {[true, false].map((hasEscaped) => (
          <RadioRow
            key={String(hasEscaped)}
            label={t(`gameResults.${getOutcome({ hasEscaped })}.option`)}
            isSelected={outcome.field.value === hasEscaped}
            onPress={() => selectOutcome(hasEscaped)}
          />
        ))}
      </View>
      {outcome.fieldState.invalid && <FieldError message={t('gameResults.form.outcomeRequired')} />}
      <View style={styles.fields}>
        <View style={styles.field}>
          <FormTextField
            control={control}
            name="minutes"
            label={t('gameResults.form.minutes')}
            invalidMessage={t('gameResults.form.invalidDuration', {
              max: MAX_GAME_DURATION_SECONDS / MINUTE_SECONDS,
            })}
            inputMode="numeric"
            autoComplete="off"
            enterKeyHint="next"
            selectTextOnFocus
            onSubmitEditing={() => setFocus('seconds')}
          />
        </View>
        <View style={styles.field}>
          <FormTextField
            control={control}
            name="seconds"
            label={t('gameResults.form.seconds')}
            invalidMessage={t('gameResults.form.range', { max: MINUTE_SECONDS - 1 })}
            placeholder="00"
            inputMode="numeric"
            autoComplete="off"
            enterKeyHint="done"
            selectTextOnFocus
            onSubmitEditing={() => void submitForm()}
          />
        </View>
      </View>
      <Text variant="small" color="textMuted">
        {t('gameResults.form.hint')}
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', gap: spacing.md },
  field: { flex: 1 },
});
