import { userEndpoints } from '@escape-room/contract';
import { formatMoney } from '@escape-room/i18n';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useBookingListQuery } from '../../api/bookings';
import { useProfile } from '../../api/profile';
import { useApiMutation } from '../../api/useApiMutation';
import { useServerPageOpener } from '../../components/useServerPageOpener';
import { useLanguage } from '../../i18n/useLanguage';
import { useSession } from '../../session/sessionContext';
import { Button } from '../../ui/Button';
import { ConfirmationDialog } from '../../ui/ConfirmationDialog';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { TextLink } from '../../ui/TextLink';
import { AffectedBookings } from './AffectedBookings';

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const { endSession } = useSession();
  const openServerPage = useServerPageOpener();
  const { balanceCents } = useProfile();
  const amount = formatMoney(balanceCents, useLanguage());
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const bookingsQuery = useBookingListQuery('upcoming');
  const deletion = useApiMutation(userEndpoints.deleteAccount, {
    onSuccess: () => endSession('deleted'),
  });

  // Deletion is offered only once its current consequences are on screen.
  const footer = (
    <Button
      variant="danger"
      label={t('profile.deletion.title')}
      isDisabled={!bookingsQuery.isSuccess || !bookingsQuery.isFetchedAfterMount}
      onPress={() => setIsDialogVisible(true)}
    />
  );

  return (
    <Screen title={t('profile.deletion.title')} footer={footer}>
      <Text>{t('profile.deletion.introduction')}</Text>
      <Section title={t('profile.deletion.balanceTitle')}>
        {balanceCents > 0 ? (
          <>
            <Text color="danger">{t('profile.deletion.balanceWarning', { amount })}</Text>
            <TextLink
              label={t('common.serverPages.contact')}
              onPress={() => openServerPage('contact')}
            />
          </>
        ) : (
          <Text color="textMuted">{t('profile.deletion.noBalance')}</Text>
        )}
      </Section>
      <Section title={t('profile.deletion.bookingsTitle')}>
        <AffectedBookings query={bookingsQuery} />
      </Section>
      <Section title={t('profile.deletion.erasedTitle')}>
        <Text color="textMuted">{t('profile.deletion.erasedMessage')}</Text>
      </Section>
      <Text color="textMuted">{t('profile.deletion.keptMessage')}</Text>
      <ConfirmationDialog
        isVisible={isDialogVisible}
        isDestructive
        title={t('profile.deletion.confirmTitle')}
        message={t(
          balanceCents > 0
            ? 'profile.deletion.confirmMessageWithBalance'
            : 'profile.deletion.confirmMessage',
          { amount },
        )}
        confirmLabel={t('profile.deletion.confirm')}
        cancelLabel={t('profile.deletion.keep')}
        isLoading={deletion.isPending}
        error={deletion.error}
        onConfirm={() => deletion.mutate()}
        onCancel={() => {
          setIsDialogVisible(false);
          deletion.reset();
        }}
      />
    </Screen>
  );
}
