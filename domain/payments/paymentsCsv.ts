import type { TFunction } from 'i18next';
import Papa from 'papaparse';
import type { Language } from '@/constants/languages';
import { toWallClock } from '@/domain/dates';
import { formatAmountForInput } from '@/domain/money';
import { listReferences } from '@/domain/party/persons';
import { formatPaymentLabel } from '@/domain/payments/describePayment';
import { getPaymentStatus, needsReview } from '@/domain/payments/status';
import { computePaymentTotals } from '@/domain/payments/totals';
import type { EventContent } from '@/schemas/event';
import type { Party } from '@/schemas/party';
import type { Payment } from '@/schemas/payment';

type CsvOptions = {
  event: Pick<EventContent, 'currency' | 'timeZone'>;
  /** The spreadsheet's language, which decides the delimiter and the decimal separator. */
  dialect: Language;
  now: number;
  t: TFunction;
};

type Column = {
  header: string;
  getValue: (payment: Payment, reference: string) => string;
};

/** Without it, Excel reads the file in the system's legacy code page. */
const BYTE_ORDER_MARK = '\uFEFF';
const DELIMITERS: Record<Language, string> = { en: ',', es: ';' };
/** Papa Parse's default pattern misses a formula that contains a line break. */
const FORMULA_PREFIX = /^[=+\-@\t\r]/;
/** An import that splits on several delimiters at once must not split a value. */
const ANY_DELIMITER = /[,;\t]/;
const AMOUNT_COLUMNS = [
  'expected',
  'validated',
  'declared',
  'owed',
  'waived',
  'returned',
] as const;
const DATE_COLUMNS = ['dueAt', 'declaredAt', 'reviewedAt'] as const;

function formatFlag(payment: Payment, t: TFunction): string {
  if (needsReview(payment)) return t('payments.flagged');
  return payment.flag?.outcome === 'kept' ? t('panelPayments.csv.kept') : '';
}

function listColumns({ event, dialect, now, t }: CsvOptions): Column[] {
  const amountColumns = AMOUNT_COLUMNS.map((name): Column => ({
    header: t(`payments.totals.${name}`),
    getValue: (payment) => {
      const cents = computePaymentTotals([payment], now)[`${name}Cents`];
      return formatAmountForInput(cents, event.currency, dialect);
    },
  }));
  const dateColumns = DATE_COLUMNS.map((name): Column => ({
    header: t(`panelPayments.csv.columns.${name}`),
    getValue: (payment) => {
      const time = payment[name];
      return time === null ? '' : toWallClock(time, event.timeZone).date;
    },
  }));
  return [
    {
      header: t('panelPayments.csv.columns.reference'),
      getValue: (_payment, reference) => reference,
    },
    {
      header: t('panelPayments.csv.columns.item'),
      getValue: (payment) => formatPaymentLabel(payment, t),
    },
    {
      header: t('panelPayments.csv.columns.status'),
      getValue: (payment) => t(`ledger.statuses.${getPaymentStatus(payment)}`),
    },
    {
      header: t('panelPayments.csv.columns.method'),
      getValue: ({ method }) => (method ? t(`ledger.methods.${method}`) : ''),
    },
    {
      header: t('panelPayments.csv.columns.currency'),
      getValue: () => event.currency,
    },
    ...amountColumns,
    ...dateColumns,
    {
      header: t('panelPayments.csv.columns.flag'),
      getValue: (payment) => formatFlag(payment, t),
    },
  ];
}

/**
 * Returns one row for each payment, sorted by reference. Each amount column
 * sums to the panel's total of the same name. Personal data must not leave the
 * app, so names, guests' notes and rejection reasons are omitted.
 */
export function buildPaymentsCsv(
  parties: readonly Party[],
  options: CsvOptions,
): string {
  const columns = listColumns(options);
  const rows = [...parties]
    .sort((first, second) => (first.reference < second.reference ? -1 : 1))
    .flatMap((party) =>
      party.payments.map((payment) =>
        columns.map(({ getValue }) =>
          getValue(payment, listReferences(party).join(' ')),
        ),
      ),
    );
  const csv = Papa.unparse([columns.map(({ header }) => header), ...rows], {
    delimiter: DELIMITERS[options.dialect],
    escapeFormulae: FORMULA_PREFIX,
    quotes: (value: string) => ANY_DELIMITER.test(value),
  });
  return BYTE_ORDER_MARK + csv;
}
