import { MAX_STAR_COUNT, type PublicReview } from '@escape-room/contract';
import { formatDateTime } from '@escape-room/i18n';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLanguage } from '../i18n/useLanguage';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { spacing } from '../ui/theme';

interface ReviewContentProps {
  review: Pick<PublicReview, 'stars' | 'text' | 'createdAt'>;
  title: string;
  timeZone: string;
  action?: ReactNode;
}

export function ReviewContent({
  review,
  title,
  timeZone,
  action,
}: ReviewContentProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  return (
    <View style={styles.review}>
      <View style={styles.row}>
        <View style={styles.heading}>
          <Text isBold numberOfLines={1}>
            {title}
          </Text>
          <View style={styles.details}>
            <View
              accessible
              role="img"
              aria-label={t('reviews.starCount', { count: review.stars })}
              style={styles.row}
            >
              {Array.from({ length: MAX_STAR_COUNT }, (_, index) => (
                <Icon
                  key={index}
                  icon={Star}
                  size="sm"
                  color={index < review.stars ? 'text' : 'border'}
                  isFilled
                />
              ))}
            </View>
            <Text variant="small" color="textMuted">
              {formatDateTime(review.createdAt, timeZone, language, 'monthYear')}
            </Text>
          </View>
        </View>
        <View style={styles.action}>{action}</View>
      </View>
      {review.text !== '' && <Text>{review.text.replace(/\n\s*\n/g, '\n\n')}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  review: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  heading: { flex: 1, gap: spacing.xs },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  action: { marginRight: -spacing.md },
});
