import type { NotifyPrefs, ProfileUpdate, User } from '@escape-room/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PushPermissionBanner } from '../../components/PushPermissionBanner';
import { RadioRow } from '../../ui/RadioRow';
import { Section } from '../../ui/Section';
import { SwitchRow } from '../../ui/SwitchRow';
import { Text } from '../../ui/Text';

const CATEGORIES: (keyof NotifyPrefs)[] = ['reminders', 'groups', 'reviews', 'marketing'];
const CONTACT_CHANNELS: User['contactChannel'][] = ['push', 'email'];

interface NotificationSettingsProps {
  user: User;
  onUpdate: (update: ProfileUpdate) => void;
}

export function NotificationSettings({ user, onUpdate }: NotificationSettingsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Section title={t('profile.notifications.title')}>
        <Text variant="small" color="textMuted">
          {t('profile.notifications.alwaysSent')}
        </Text>
        {CATEGORIES.map((category) => (
          <SwitchRow
            key={category}
            label={t(`profile.notifications.categories.${category}.label`)}
            description={t(`profile.notifications.categories.${category}.description`)}
            isOn={user.notifyPrefs[category]}
            onChange={(isOn) => onUpdate({ notifyPrefs: { [category]: isOn } })}
          />
        ))}
      </Section>
      <Section title={t('profile.notifications.channel')}>
        <View role="radiogroup" aria-label={t('profile.notifications.channel')}>
          {CONTACT_CHANNELS.map((contactChannel) => (
            <RadioRow
              key={contactChannel}
              label={t(`profile.notifications.channels.${contactChannel}`)}
              description={
                contactChannel === 'email' ? user.email : t('profile.notifications.pushDescription')
              }
              isSelected={user.contactChannel === contactChannel}
              onPress={() => onUpdate({ contactChannel })}
            />
          ))}
        </View>
        <PushPermissionBanner />
      </Section>
    </>
  );
}
