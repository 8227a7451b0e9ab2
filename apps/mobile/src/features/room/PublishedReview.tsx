import type { OwnReview } from '@escape-room/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ReviewContent } from '../../components/ReviewContent';
import { createThemedStyles, radius, spacing } from '../../ui/theme';

interface PublishedReviewProps {
  review: OwnReview;
  timeZone: string;
}

/** Confirms a submission at the top of the screen; the review list is far below the viewport. */
export function PublishedReview({ review, timeZone }: PublishedReviewProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="status" style={useStyles().panel}>
      <ReviewContent review={review} title={t('reviews.published')} timeZone={timeZone} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    padding: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.successSurface,
  },
}));
