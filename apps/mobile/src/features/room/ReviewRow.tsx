import type { PublicReview } from '@escape-room/contract';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ReviewContent } from '../../components/ReviewContent';
import { IconButton } from '../../ui/IconButton';
import { SCREEN_GUTTER, spacing } from '../../ui/theme';

interface ReviewRowProps {
  review: PublicReview;
  timeZone: string;
  onOpenActions: () => void;
}

export function ReviewRow({ review, timeZone, onOpenActions }: ReviewRowProps): ReactElement {
  const { t } = useTranslation();
  const name = review.authorFirstName;
  return (
    <View role="article" style={styles.row}>
      <ReviewContent
        review={review}
        title={review.isOwn ? t('reviews.ownReview') : name}
        timeZone={timeZone}
        action={
          !review.isOwn && (
            <IconButton
              icon={Ellipsis}
              color="textMuted"
              accessibilityLabel={t('reviews.actions', { name })}
              onPress={onOpenActions}
            />
          )
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SCREEN_GUTTER, paddingVertical: spacing.md },
});
