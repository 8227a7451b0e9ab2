import { MAX_SEARCH_TEXT_LENGTH } from '@escape-room/contract';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import {
  createThemedStyles,
  iconSize,
  MIN_TOUCH_TARGET,
  radius,
  spacing,
  typography,
  useTheme,
} from '../../ui/theme';

interface SearchFieldProps {
  text: string;
  onChange: (text: string) => void;
}

export function SearchField({ text, onChange }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const inputRef = useRef<TextInput>(null);

  function clearText(): void {
    onChange('');
    inputRef.current?.focus();
  }

  return (
    <View style={styles.field}>
      <TextInput
        ref={inputRef}
        role="searchbox"
        aria-label={t('explore.search')}
        placeholder={t('explore.search')}
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.accent}
        value={text}
        maxLength={MAX_SEARCH_TEXT_LENGTH}
        enterKeyHint="search"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        onChangeText={onChange}
        style={styles.input}
      />
      <View style={styles.icon}>
        <Icon icon={Search} color="textMuted" />
      </View>
      {text !== '' && (
        <View style={styles.clearButton}>
          <IconButton
            icon={X}
            color="textMuted"
            accessibilityLabel={t('explore.clearSearch')}
            onPress={clearText}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { justifyContent: 'center', marginVertical: spacing.xs },
  input: {
    minHeight: MIN_TOUCH_TARGET,
    paddingLeft: spacing.md + iconSize.md + spacing.sm,
    paddingRight: MIN_TOUCH_TARGET,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: radius.control,
    color: colors.text,
    fontSize: typography.body.fontSize,
  },
  icon: { position: 'absolute', left: spacing.md, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: 0 },
}));
