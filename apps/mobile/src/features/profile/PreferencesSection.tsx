import {
  LANGUAGES,
  MAX_PLAYER_COUNT,
  MIN_PLAYER_COUNT,
  ROOM_TYPES,
  type ProfileUpdate,
  type RoomType,
  type User,
} from '@escape-room/contract';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../ui/Chip';
import { ListRow } from '../../ui/ListRow';
import { PickerSheet } from '../../ui/PickerSheet';
import { Section } from '../../ui/Section';
import { Stepper } from '../../ui/Stepper';
import { spacing } from '../../ui/theme';

/** The stepper's position for a null preferredPlayers. */
const ANY_PLAYER_COUNT = MIN_PLAYER_COUNT - 1;

interface PreferencesSectionProps {
  user: User;
  onUpdate: (update: ProfileUpdate) => void;
}

export function PreferencesSection({ user, onUpdate }: PreferencesSectionProps): ReactElement {
  const { t } = useTranslation();
  const [isLanguagePickerVisible, setIsLanguagePickerVisible] = useState(false);
  const { locale, preferredPlayers, favouriteTypes } = user;

  function toggleFavouriteType(type: RoomType): void {
    const otherTypes = favouriteTypes.filter((otherType) => otherType !== type);
    onUpdate({
      favouriteTypes: favouriteTypes.includes(type) ? otherTypes : [...otherTypes, type],
    });
  }

  return (
    <Section title={t('profile.preferences.title')}>
      <ListRow
        label={t('profile.preferences.language')}
        value={t(`profile.preferences.languages.${locale ?? 'device'}`)}
        onPress={() => setIsLanguagePickerVisible(true)}
      />
      <PickerSheet
        isVisible={isLanguagePickerVisible}
        title={t('profile.preferences.language')}
        options={[null, ...LANGUAGES].map((value) => ({
          value,
          label: t(`profile.preferences.languages.${value ?? 'device'}`),
        }))}
        selectedValue={locale}
        onSelect={(value) => onUpdate({ locale: value })}
        onClose={() => setIsLanguagePickerVisible(false)}
      />
      <Stepper
        label={t('profile.preferences.players')}
        min={ANY_PLAYER_COUNT}
        max={MAX_PLAYER_COUNT}
        value={preferredPlayers ?? ANY_PLAYER_COUNT}
        valueText={preferredPlayers === null ? t('profile.preferences.anyPlayers') : undefined}
        onChange={(value) =>
          onUpdate({ preferredPlayers: value === ANY_PLAYER_COUNT ? null : value })
        }
      />
      <ListRow
        label={t('profile.preferences.favouriteTypes')}
        description={t('profile.preferences.favouriteTypesDescription')}
      />
      <View role="group" aria-label={t('profile.preferences.favouriteTypes')} style={styles.chips}>
        {ROOM_TYPES.map((type) => (
          <Chip
            key={type}
            label={t(`common.roomTypes.${type}`)}
            isSelected={favouriteTypes.includes(type)}
            onPress={() => toggleFavouriteType(type)}
          />
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
