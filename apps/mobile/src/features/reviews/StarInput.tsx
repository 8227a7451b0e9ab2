import { MAX_STAR_COUNT } from '@escape-room/contract';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { FieldError } from '../../ui/FieldError';
import { Text } from '../../ui/Text';
import { spacing, stateStyles, useTheme } from '../../ui/theme';

const STAR_SIZE = 36;
const STAR_COUNTS = Array.from({ length: MAX_STAR_COUNT }, (_, index) => index + 1);

interface StarInputProps {
  /** 0 until a star is selected. */
  starCount: number;
  isInvalid: boolean;
  onChange: (starCount: number) => void;
}

export function StarInput({ starCount, isInvalid, onChange }: StarInputProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const label = t('reviews.form.stars');
  const descriptions = t('reviews.form.starLabels', { returnObjects: true });
  return (
    <View style={styles.input}>
      <Text variant="heading" align="center">
        {label}
      </Text>
      <View role="radiogroup" aria-label={label} style={styles.stars}>
        {STAR_COUNTS.map((count) => (
          <Pressable
            key={count}
            role="radio"
            aria-label={t('reviews.starCount', { count })}
            aria-checked={count === starCount}
            onPress={() => onChange(count)}
            style={({ pressed }) => [styles.star, pressed && stateStyles.pressed]}
          >
            <Star
              size={STAR_SIZE}
              strokeWidth={1.25}
              color={count <= starCount ? colors.accentText : colors.controlBorder}
              fill={count <= starCount ? colors.accent : 'none'}
            />
          </Pressable>
        ))}
      </View>
      {isInvalid ? (
        <FieldError message={t('reviews.form.starsRequired', { max: MAX_STAR_COUNT })} />
      ) : (
        <Text variant="small" color="textMuted">
          {descriptions[starCount - 1] ?? t('reviews.form.starsHint')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  input: { alignItems: 'center' },
  stars: { flexDirection: 'row' },
  star: { padding: spacing.sm },
});
