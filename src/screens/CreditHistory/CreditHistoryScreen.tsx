import { useQuery } from '@tanstack/react-query';
import { FlatList, StyleSheet } from 'react-native';
import { fetchLedger, LEDGER_QUERY_KEY } from '../../api/account';
import type { LedgerEntry } from '../../api/generated/types.gen';
import { Button } from '../../components/Button';
import { CreditBalance } from '../../components/CreditBalance';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { QueryPlaceholder } from '../../components/QueryPlaceholder';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useAppServices } from '../../contexts/AppServicesContext';
import { formatDate, formatSigned } from '../../formatting/values';
import type { ScreenProps } from '../../navigation/routes';
import { Divider } from '../../theme/layout';

const REASON_STYLES = {
  purchase: { title: 'Purchase', icon: 'cart-outline' },
  generate: { title: 'Generated track', icon: 'creation' },
  refund: { title: 'Refund', icon: 'undo-variant' },
} as const;

const styles = StyleSheet.create({
  list: { flexGrow: 1, paddingHorizontal: 4 },
});

function LedgerRow({ entry: { reason, at, delta } }: { entry: LedgerEntry }) {
  return (
    <ListRow
      {...REASON_STYLES[reason]}
      detail={formatDate(at)}
      accessory={
        <Text variant="number" color={delta > 0 ? 'melody' : 'text'}>
          {formatSigned(delta)}
        </Text>
      }
    />
  );
}

export function CreditHistoryScreen({
  navigation,
}: ScreenProps<'CreditHistory'>) {
  const { apiClient } = useAppServices();
  const ledgerQuery = useQuery({
    queryKey: LEDGER_QUERY_KEY,
    queryFn: () => fetchLedger(apiClient),
  });
  return (
    <Screen
      title="Credit history"
      actions={<CreditBalance />}
      isScrollable={false}
    >
      {ledgerQuery.data ? (
        <FlatList
          data={ledgerQuery.data.entries}
          renderItem={({ item }) => <LedgerRow entry={item} />}
          contentContainerStyle={styles.list}
          ItemSeparatorComponent={Divider}
          ListEmptyComponent={
            <EmptyState
              icon="history"
              title="No credits yet"
              message="Purchases, generated tracks and refunds appear here."
            >
              <Button
                variant="accent"
                label="Open the Store"
                onPress={() => navigation.navigate('Store')}
              />
            </EmptyState>
          }
        />
      ) : (
        <QueryPlaceholder
          query={ledgerQuery}
          errorTitle="Could not load your history"
        />
      )}
    </Screen>
  );
}
