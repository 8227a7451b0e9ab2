import type { Invite } from '@escape-room/contract';
import { formatDateTime } from '@escape-room/i18n';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RoomPhoto } from '../../components/RoomPhoto';
import { useLanguage } from '../../i18n/useLanguage';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';

export function InviteSummary({ invite }: { invite: Invite }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { room, venue, startsAt, players, organiserFirstName } = invite;
  return (
    <View>
      <RoomPhoto url={room.thumbnailUrl} style={styles.photo} />
      {organiserFirstName !== null && (
        <Text variant="small" color="textMuted" numberOfLines={1}>
          {t('groups.organisedBy', { name: organiserFirstName })}
        </Text>
      )}
      <Text role="heading" aria-level={2} variant="display" isUppercase numberOfLines={3}>
        {room.name}
      </Text>
      <Text isBold>{formatDateTime(startsAt, venue.timeZone, language, 'longDateTime')}</Text>
      <Text variant="small" color="textMuted">
        {[t('common.playerCount', { count: players }), venue.name, venue.address].join(' · ')}
      </Text>
    </View>
  );
}

// Wider than a poster, so that the share's amount is visible without scrolling.
const styles = StyleSheet.create({ photo: { aspectRatio: 2, marginBottom: spacing.md } });
