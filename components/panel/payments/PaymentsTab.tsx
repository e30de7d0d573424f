import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { PanelTabScreen } from '@/components/panel/PanelTabScreen';
import { BulkValidation } from '@/components/panel/payments/BulkValidation';
import { CsvExport } from '@/components/panel/payments/CsvExport';
import { PartyLedgerSheet } from '@/components/panel/payments/PartyLedgerSheet';
import { PaymentFilterBar } from '@/components/panel/payments/PaymentFilterBar';
import { PaymentList } from '@/components/panel/payments/PaymentList';
import { PaymentListToolbar } from '@/components/panel/payments/PaymentListToolbar';
import { PaymentsEmptyState } from '@/components/panel/payments/PaymentsEmptyState';
import { TotalsCard } from '@/components/panel/payments/TotalsCard';
import { TotalsDetails } from '@/components/panel/payments/TotalsDetails';
import { useReviewTarget } from '@/components/panel/payments/useReviewTarget';
import { PaymentReviewSheet } from '@/components/payments/review/PaymentReviewSheet';
import type { PanelData } from '@/components/shell/PartiesGate';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { Stack } from '@/components/ui/Stack';
import { useTabBarInset } from '@/components/ui/useTabBarInset';
import { spacing } from '@/constants/theme';
import {
  buildPaymentIndex,
  parsePaymentFilter,
  selectPaymentGroups,
  type PaymentGroup,
} from '@/domain/payments/paymentList';
import {
  listSelectedGroups,
  updateSelection,
  type PaymentSelection,
} from '@/domain/payments/paymentSelection';
import { computePaymentTotals } from '@/domain/payments/totals';
import { useEventFormat } from '@/hooks/useEventFormat';
import { useIsWideLayout } from '@/hooks/useIsWideLayout';

type PaymentsTabProps = PanelData & {
  /** The initial filter, from the route. */
  filter?: string;
};

export function PaymentsTab({
  event,
  member,
  parties,
  filter: initialFilter,
}: PaymentsTabProps) {
  const { t } = useTranslation();
  const format = useEventFormat(event);
  const isWide = useIsWideLayout();
  const tabBarInset = useTabBarInset();
  const [filter, setFilter] = useState(parsePaymentFilter(initialFilter));
  const [query, setQuery] = useState('');
  const [selection, setSelection] = useState<PaymentSelection>(new Set());
  const [openSheet, setOpenSheet] = useState<'totals' | 'export' | null>(null);
  const { party, payment, openTarget, closeTarget } = useReviewTarget(parties);
  const closeSheet = () => setOpenSheet(null);

  const payments = useMemo(
    () => parties.flatMap((each) => each.payments),
    [parties],
  );
  const totals = useMemo(
    () => computePaymentTotals(payments, format.now),
    [payments, format.now],
  );
  const index = useMemo(
    () => buildPaymentIndex(parties, format.now),
    [parties, format.now],
  );
  const groups = useMemo(
    () => selectPaymentGroups(index, filter, query),
    [index, filter, query],
  );
  // Ignores `query`, so that a selection can be built over several searches.
  const selectedGroups = useMemo(
    () =>
      listSelectedGroups(selection, selectPaymentGroups(index, 'declared', '')),
    [selection, index],
  );
  const selectGroups = useCallback(
    (changedGroups: PaymentGroup[], isSelected: boolean) =>
      setSelection((current) =>
        updateSelection(current, changedGroups, isSelected),
      ),
    [],
  );
  const hasFooter = filter === 'declared' && selectedGroups.length > 0;

  if (payments.length === 0) {
    return (
      <PanelTabScreen
        event={event}
        title={t('panelPayments.title')}
        testID="payments-tab"
      >
        <PaymentsEmptyState
          eventId={event.id}
          filter="all"
          hasQuery={false}
          onClearFilter={() => setFilter('all')}
        />
      </PanelTabScreen>
    );
  }

  return (
    <PanelTabScreen
      event={event}
      title={t('panelPayments.title')}
      testID="payments-tab"
      isScrollable={false}
      actions={
        <IconButton
          icon="download"
          label={t('panelPayments.csv.export')}
          isTinted
          onPress={() => setOpenSheet('export')}
        />
      }
      footer={
        hasFooter && (
          <BulkValidation
            event={event}
            groups={selectedGroups}
            format={format}
            onValidated={() => selectGroups(selectedGroups, false)}
          />
        )
      }
    >
      <Row flex={1} gap="xxl" align="stretch">
        <Stack flex={1}>
          <PaymentList
            event={event}
            groups={groups}
            filter={filter}
            format={format}
            selection={filter === 'declared' ? selection : null}
            hasTabBar={!hasFooter}
            onSelect={selectGroups}
            onOpen={openTarget}
            header={
              <Stack gap="sm">
                {!isWide && (
                  <TotalsCard
                    totals={totals}
                    format={format}
                    onPress={() => setOpenSheet('totals')}
                  />
                )}
                <SearchField
                  label={t('panelPayments.search')}
                  value={query}
                  onChangeText={setQuery}
                />
                <PaymentFilterBar
                  index={index}
                  value={filter}
                  onChange={setFilter}
                />
                <PaymentListToolbar
                  event={event}
                  filter={filter}
                  groups={groups}
                  selection={selection}
                  onSelect={selectGroups}
                />
              </Stack>
            }
            empty={
              <PaymentsEmptyState
                eventId={event.id}
                filter={filter}
                hasQuery={query.trim() !== ''}
                onClearFilter={() => setFilter('all')}
              />
            }
          />
        </Stack>
        {isWide && (
          <ScrollView
            style={styles.sidebar}
            contentContainerStyle={{
              gap: spacing.lg,
              paddingBottom: tabBarInset + spacing.xl,
            }}
          >
            <TotalsDetails
              payments={payments}
              totals={totals}
              format={format}
            />
          </ScrollView>
        )}
      </Row>
      <PartyLedgerSheet
        event={event}
        member={member}
        party={payment ? undefined : party}
        onClose={closeTarget}
      />
      <PaymentReviewSheet
        event={event}
        member={member}
        party={party}
        payment={payment}
        onClose={closeTarget}
      />
      <Sheet
        isOpen={openSheet === 'totals'}
        title={t('panelPayments.totals.title')}
        onClose={closeSheet}
      >
        <TotalsDetails payments={payments} totals={totals} format={format} />
      </Sheet>
      <Sheet
        isOpen={openSheet === 'export'}
        title={t('panelPayments.csv.title')}
        onClose={closeSheet}
      >
        <CsvExport event={event} parties={parties} onExported={closeSheet} />
      </Sheet>
    </PanelTabScreen>
  );
}

const styles = StyleSheet.create({
  sidebar: { width: 320, flexGrow: 0 },
});
