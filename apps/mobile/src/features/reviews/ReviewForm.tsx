import {
  DAY_MS,
  MAX_REVIEW_LENGTH,
  REVIEW_EDIT_PERIOD_MS,
  reviewInputSchema,
  type Booking,
} from '@escape-room/contract';
import { formatDateTime } from '@escape-room/i18n';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, type ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useSaveReviewMutation } from '../../api/reviews';
import { GameSummary } from '../../components/booking/GameSummary';
import { useLanguage } from '../../i18n/useLanguage';
import { useMainNavigation } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { DiscardChangesDialog } from '../../ui/DiscardChangesDialog';
import { Divider } from '../../ui/Divider';
import { ErrorBanner } from '../../ui/ErrorBanner';
import { FormTextField } from '../../ui/FormTextField';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { StarInput } from './StarInput';

export function ReviewForm({ booking }: { booking: Booking }): ReactElement {
  const { id: bookingId, review, room, venue } = booking;
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useMainNavigation();
  const { mutate, isPending, isSuccess, error } = useSaveReviewMutation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(reviewInputSchema),
    mode: 'onChange',
    values: { stars: review?.stars ?? 0, text: review?.text ?? '' },
    resetOptions: { keepDirtyValues: true },
  });
  const codePointCount = Array.from(useWatch({ control, name: 'text' })?.trim() ?? '').length;
  const counterText = `${codePointCount}/${MAX_REVIEW_LENGTH}`;
  const submitForm = handleSubmit(
    (body) => mutate({ params: { id: bookingId }, body }),
    // The keyboard can cover the stars and their error.
    () => Keyboard.dismiss(),
  );

  // An effect, because DiscardChangesDialog blocks navigation until the success has rendered.
  useEffect(() => {
    if (!isSuccess) return;
    navigation.replace('RoomDetail', { roomId: room.id, reviewedBookingId: bookingId });
  }, [isSuccess, navigation, room.id, bookingId]);

  const footer = (
    <>
      <ErrorBanner error={error} />
      <Button label={t('reviews.form.publish')} isLoading={isPending} onPress={submitForm} />
    </>
  );

  return (
    <Screen
      title={t(review ? 'reviews.form.editTitle' : 'reviews.form.writeTitle')}
      footer={footer}
    >
      <GameSummary game={booking} />
      <Divider />
      <Controller
        control={control}
        name="stars"
        render={({ field, fieldState }) => (
          <StarInput
            starCount={field.value}
            isInvalid={fieldState.invalid}
            onChange={field.onChange}
          />
        )}
      />
      <FormTextField
        control={control}
        name="text"
        label={t('reviews.form.text')}
        placeholder={t('reviews.form.placeholder')}
        hint={counterText}
        invalidMessage={t('reviews.form.textTooLong', { counterText })}
        autoCapitalize="sentences"
        autoComplete="off"
        multiline
      />
      <Text variant="small" color="textMuted">
        {review
          ? t('reviews.form.editNotice', {
              date: formatDateTime(review.editableUntil, venue.timeZone, language, 'longDateTime'),
            })
          : t('reviews.form.privacyNotice', { dayCount: REVIEW_EDIT_PERIOD_MS / DAY_MS })}
      </Text>
      <DiscardChangesDialog hasChanges={formState.isDirty && !isSuccess} />
    </Screen>
  );
}
