import { ledgerEndpoints } from '@escape-room/contract';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useProfile } from '../../api/profile';
import { usePagedApiQuery } from '../../api/useApiQuery';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Divider } from '../../ui/Divider';
import { EmptyState } from '../../ui/EmptyState';
import { PagedList } from '../../ui/PagedList';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/theme';
import { BalanceAmount } from './BalanceAmount';
import { BalanceEntryRow } from './BalanceEntryRow';

export function BalanceHistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const { balanceCents } = useProfile();
  const query = usePagedApiQuery(ledgerEndpoints.listBalanceEntries, { query: {} });

  const header = (
    <View style={styles.header}>
      <BalanceAmount balanceCents={balanceCents} />
      <Text variant="small" color="textMuted" style={styles.description}>
        {t('profile.balance.description')}
      </Text>
      <Divider />
    </View>
  );

  return (
    <Screen
      title={t('profile.balance.history')}
      banner={<OfflineBanner query={query} />}
      isScrollable={false}
    >
      <PagedList
        query={query}
        header={header}
        Separator={Divider}
        renderItem={(entry) => <BalanceEntryRow entry={entry} />}
        emptyState={
          <EmptyState
            icon={Wallet}
            title={t('profile.balance.emptyTitle')}
            message={t('profile.balance.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.sm },
  description: { marginTop: spacing.xs, marginBottom: spacing.lg },
});
