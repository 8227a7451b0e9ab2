import { groupEndpoints } from '@escape-room/contract';
import { formatDateTime, formatMoney } from '@escape-room/i18n';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isClientError } from '../../api/ApiError';
import { useApiQuery } from '../../api/useApiQuery';
import { RoomPhoto } from '../../components/RoomPhoto';
import { useLanguage } from '../../i18n/useLanguage';
import { Banner } from '../../ui/Banner';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';

const PHOTO_SIZE = 72;

/** Tells an invited friend why an account is needed, or that it would be of no use. */
export function InviteNotice({ token }: { token: string }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { data: invite, error } = useApiQuery(groupEndpoints.getInvite, { params: { token } });

  if (isClientError(error)) return <Banner message={t('auth.invite.unknown')} />;
  if (!invite) return <Banner tone="accent" icon={Users} message={t('auth.invite.pending')} />;
  return (
    <View style={styles.notice}>
      <View style={styles.room}>
        <RoomPhoto url={invite.room.thumbnailUrl} style={styles.photo} />
        <View style={styles.roomText}>
          {invite.organiserFirstName !== null && (
            <Text variant="small" color="textMuted" numberOfLines={1}>
              {t('auth.invite.invitedBy', { name: invite.organiserFirstName })}
            </Text>
          )}
          <Text variant="title" isUppercase numberOfLines={2}>
            {invite.room.name}
          </Text>
          <Text variant="small" color="textMuted">
            {formatDateTime(invite.startsAt, invite.venue.timeZone, language, 'shortDateTime')}
          </Text>
        </View>
      </View>
      <Banner
        tone={invite.status === 'open' ? 'accent' : 'neutral'}
        icon={Users}
        message={t(`auth.invite.${invite.status}`, {
          amount: formatMoney(invite.shareAmountCents, language),
        })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: spacing.md },
  room: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  photo: { width: PHOTO_SIZE, aspectRatio: 1 },
  roomText: { flex: 1 },
});
