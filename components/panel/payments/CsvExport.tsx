import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Text } from '@/components/ui/Text';
import { LANGUAGES } from '@/constants/languages';
import { buildPaymentsCsv } from '@/domain/payments/paymentsCsv';
import { useAction } from '@/hooks/useAction';
import { useLanguage } from '@/hooks/useLanguage';
import { shareFile } from '@/lib/sharing';
import type { EventRecord } from '@/schemas/event';
import type { Party } from '@/schemas/party';

type CsvExportProps = {
  event: EventRecord;
  parties: Party[];
  onExported: () => void;
};

export function CsvExport({ event, parties, onExported }: CsvExportProps) {
  const { t } = useTranslation();
  const [dialect, setDialect] = useState(useLanguage());
  const exportAction = useAction(async () => {
    await shareFile({
      fileName: t('panelPayments.csv.fileName', { title: event.title }),
      mimeType: 'text/csv',
      content: buildPaymentsCsv(parties, {
        event,
        dialect,
        now: Date.now(),
        t,
      }),
    });
    onExported();
  });

  return (
    <>
      <Text tone="secondary">{t('panelPayments.csv.message')}</Text>
      <ChipGroup
        label={t('panelPayments.csv.dialect')}
        options={LANGUAGES.map((value) => ({
          value,
          label: t(`panelPayments.csv.dialects.${value}`),
        }))}
        value={dialect}
        onChange={setDialect}
      />
      {exportAction.refusal && (
        <Banner tone="danger" message={t('panelPayments.csv.failed')} />
      )}
      <Button
        label={t('panelPayments.csv.export')}
        icon="download"
        isLoading={exportAction.isPending}
        onPress={() => void exportAction.run()}
      />
    </>
  );
}
