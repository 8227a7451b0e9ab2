import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';
import { FieldError } from './FieldError';
import { IconButton } from './IconButton';
import { Text } from './Text';
import {
  createThemedStyles,
  MIN_TOUCH_TARGET,
  radius,
  spacing,
  typography,
  useTheme,
} from './theme';

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'secureTextEntry'> {
  label: string;
  hint?: string;
  errorMessage?: string;
  /** Masks the text and adds a button that reveals it. */
  isPassword?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  errorMessage,
  isPassword = false,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const [isRevealed, setIsRevealed] = useState(false);
  const isInvalid = errorMessage !== undefined;

  return (
    <View style={styles.field}>
      <Text aria-hidden variant="small" isBold>
        {label}
      </Text>
      <View style={styles.inputRow}>
        <TextInput
          aria-label={label}
          aria-invalid={isInvalid}
          accessibilityHint={errorMessage ?? hint}
          placeholderTextColor={colors.textMuted}
          selectionColor={colors.accent}
          submitBehavior={inputProps.enterKeyHint === 'next' ? 'submit' : undefined}
          secureTextEntry={isPassword && !isRevealed}
          {...(isPassword && { autoCapitalize: 'none', autoCorrect: false })}
          {...inputProps}
          style={[
            styles.input,
            inputProps.multiline && styles.multilineInput,
            isPassword && styles.passwordInput,
            isInvalid && styles.invalidInput,
          ]}
        />
        {isPassword && (
          <View style={styles.revealButton}>
            <IconButton
              icon={isRevealed ? EyeOff : Eye}
              color="textMuted"
              accessibilityLabel={t(isRevealed ? 'common.hideText' : 'common.showText')}
              onPress={() => setIsRevealed(!isRevealed)}
            />
          </View>
        )}
      </View>
      {isInvalid && <FieldError message={errorMessage} />}
      {!isInvalid && hint !== undefined && (
        <Text variant="small" color="textMuted">
          {hint}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: spacing.xs },
  inputRow: { justifyContent: 'center' },
  input: {
    minHeight: MIN_TOUCH_TARGET,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: radius.control,
    color: colors.text,
    fontSize: typography.body.fontSize,
  },
  multilineInput: { minHeight: 3 * MIN_TOUCH_TARGET, textAlignVertical: 'top' },
  passwordInput: { paddingRight: MIN_TOUCH_TARGET },
  invalidInput: { borderColor: colors.danger },
  revealButton: { position: 'absolute', right: 0 },
}));
