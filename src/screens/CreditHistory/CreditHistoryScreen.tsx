import { useQuery } from '@tanstack/react-query';
import { FlatList, StyleSheet } from 'react-native';
import styled from 'styled-components/native';
import { fetchLedger, LEDGER_QUERY_KEY } from '../../api/account';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { QueryPlaceholder } from '../../components/QueryPlaceholder';
import { Screen } from '../../components/Screen';
import { SessionExpiredBanner } from '../../components/SessionExpiredBanner';
import { Text } from '../../components/Text';
import { useAppServices } from '../../contexts/AppServicesContext';
import type { ScreenProps } from '../../navigation/routes';
import { Column, Divider, PanelRow, SCREEN_PADDING } from '../../theme/layout';
import { BalancePanel } from './BalancePanel';
import { LedgerRow } from './LedgerRow';

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: SCREEN_PADDING, paddingTop: 4 },
});

const ListTitle = styled(Text)`
  margin-bottom: 8px;
`;

export function CreditHistoryScreen({
  navigation,
}: ScreenProps<'CreditHistory'>) {
  const { apiClient } = useAppServices();
  const ledgerQuery = useQuery({
    queryKey: LEDGER_QUERY_KEY,
    queryFn: () => fetchLedger(apiClient),
  });
  const entries = ledgerQuery.data?.entries ?? [];
  const openStore = () => navigation.navigate('Store');

  const header = (
    <Column $gap={16}>
      <SessionExpiredBanner />
      {entries.length > 0 && (
        <>
          <BalancePanel onOpenStore={openStore} />
          <ListTitle variant="label" color="textSecondary" role="heading">
            Activity
          </ListTitle>
        </>
      )}
    </Column>
  );
  const emptyState = ledgerQuery.data ? (
    <EmptyState
      icon="history"
      title="No credits yet"
      message="Purchases, generated tracks and refunds appear here."
    >
      <Button variant="accent" label="Get credits" onPress={openStore} />
    </EmptyState>
  ) : (
    <QueryPlaceholder
      query={ledgerQuery}
      errorTitle="Couldn’t load your history"
    />
  );

  return (
    <Screen title="Credit history" isScrollable={false}>
      <FlatList
        data={entries}
        renderItem={({ item, index }) => (
          <PanelRow
            $isFirst={index === 0}
            $isLast={index === entries.length - 1}
          >
            {index > 0 && <Divider />}
            <LedgerRow entry={item} />
          </PanelRow>
        )}
        contentContainerStyle={styles.content}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
      />
    </Screen>
  );
}
