import { reviewEndpoints, type PublicReview } from '@escape-room/contract';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useHideAuthorMutation } from '../../api/reviews';
import { useApiMutation } from '../../api/useApiMutation';
import { Button } from '../../ui/Button';
import { ErrorBanner } from '../../ui/ErrorBanner';
import { ListRow } from '../../ui/ListRow';
import { LoadingState } from '../../ui/LoadingState';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { useToast } from '../../ui/Toast';

interface ReviewActionsProps {
  review: PublicReview;
  onClose: () => void;
}

/** Both steps share one Sheet, since iOS cannot present a modal while it dismisses another. */
export function ReviewActions({ review, onClose }: ReviewActionsProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const reportMutation = useApiMutation(reviewEndpoints.reportReview);
  const hideMutation = useHideAuthorMutation();
  const [isConfirmingReport, setIsConfirmingReport] = useState(false);
  const name = review.authorFirstName;

  function closeWithToast(message: string): void {
    onClose();
    showToast(message);
  }

  function reportReview(): void {
    reportMutation.mutate(
      { params: { id: review.id } },
      { onSuccess: () => closeWithToast(t('reviews.report.done')) },
    );
  }

  function hideAuthor(): void {
    hideMutation.mutate(
      { body: { reviewId: review.id } },
      { onSuccess: () => closeWithToast(t('reviews.hiddenAuthors.done')) },
    );
  }

  if (isConfirmingReport) {
    return (
      <Sheet isVisible title={t('reviews.report.title')} onClose={onClose}>
        <Text color="textMuted">{t('reviews.report.message', { name })}</Text>
        <ErrorBanner error={reportMutation.error} />
        <Button
          variant="danger"
          label={t('reviews.report.confirm')}
          isLoading={reportMutation.isPending}
          onPress={reportReview}
        />
      </Sheet>
    );
  }

  return (
    <Sheet isVisible title={t('reviews.reviewBy', { name })} onClose={onClose}>
      <ListRow
        icon={Flag}
        label={t('reviews.report.action')}
        description={t('reviews.report.description')}
        onPress={() => setIsConfirmingReport(true)}
      />
      {hideMutation.isPending ? (
        <LoadingState />
      ) : (
        <ListRow
          icon={EyeOff}
          label={t('reviews.hiddenAuthors.action', { name })}
          description={t('reviews.hiddenAuthors.description')}
          onPress={hideAuthor}
        />
      )}
      <ErrorBanner error={hideMutation.error} />
    </Sheet>
  );
}
