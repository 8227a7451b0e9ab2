import CreditCard from 'lucide-react-native/icons/credit-card';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { createThemedStyles, radius, spacing, stateStyles } from '../../ui/theme';
import type { Quote } from './calculateQuote';

const MODES = [
  { name: 'payAll', icon: CreditCard, isSplit: false },
  { name: 'split', icon: Users, isSplit: true },
] as const;

interface PaymentModeSelectorProps {
  quote: Quote;
  isDisabled: boolean;
  onChange: (isSplit: boolean) => void;
}

export function PaymentModeSelector({
  quote: { group, splitRestriction },
  isDisabled,
  onChange,
}: PaymentModeSelectorProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <>
      <View role="radiogroup" aria-label={t('checkout.paymentMode')} style={styles.options}>
        {MODES.map(({ name, icon, isSplit }) => {
          const isSelected = isSplit === (group !== null);
          const isRestricted = isSplit && splitRestriction !== null;
          return (
            <Pressable
              key={name}
              role="radio"
              aria-checked={isSelected}
              disabled={isDisabled || isRestricted}
              onPress={() => onChange(isSplit)}
              style={({ pressed }) => [
                styles.option,
                isSelected && styles.selectedOption,
                pressed && stateStyles.pressed,
                isRestricted && stateStyles.disabled,
              ]}
            >
              <Icon icon={icon} color={isSelected ? 'accentText' : 'textMuted'} />
              <Text variant="small" isBold>
                {t(`checkout.${name}`)}
              </Text>
            </Pressable>
          );
        })}
      </View>
      {splitRestriction && (
        <Text variant="small" color="textMuted">
          {t(`checkout.splitRestrictions.${splitRestriction}`)}
        </Text>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  options: { flexDirection: 'row', gap: spacing.sm },
  option: {
    flex: 1,
    gap: spacing.xs,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.control,
  },
  selectedOption: { borderColor: colors.accentText, backgroundColor: colors.accentSurface },
}));
