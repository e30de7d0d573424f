import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SheetList } from '@/components/panel/catering/SheetList';
import { SheetSettingsFields } from '@/components/panel/catering/SheetSettingsFields';
import { useCateringSheet } from '@/components/panel/catering/useCateringSheet';
import { AppScreen } from '@/components/shell/AppScreen';
import type { PanelData } from '@/components/shell/PartiesGate';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Row';
import { showToast } from '@/components/ui/showToast';
import { Stack } from '@/components/ui/Stack';
import {
  formatSheetText,
  renderSheetHtml,
} from '@/domain/catering/exportSheet';
import { listGoingAttendees } from '@/domain/panel/responses';
import { useLanguage } from '@/hooks/useLanguage';
import { useShareText } from '@/hooks/useShareText';
import { printHtml } from '@/lib/printing';

export function CateringSheetView({ event, parties }: PanelData) {
  const { t } = useTranslation();
  const language = useLanguage();
  const shareText = useShareText();
  const { sheet, settings, updateSettings } = useCateringSheet(event, parties);
  const [isPrinting, setIsPrinting] = useState(false);
  const screenProps = {
    title: t('panel.tools.sheet'),
    subtitle: event.title,
    testID: 'sheet-screen',
  };

  async function printSheet() {
    setIsPrinting(true);
    await printHtml(renderSheetHtml(sheet, language)).catch(() =>
      showToast(t('exports.sheet.printFailed'), 'danger'),
    );
    setIsPrinting(false);
  }

  if (listGoingAttendees(parties).length === 0) {
    return (
      <AppScreen {...screenProps}>
        <EmptyState
          icon="clipboard"
          title={t('exports.sheet.emptyTitle')}
          message={t('exports.sheet.emptyMessage')}
        />
      </AppScreen>
    );
  }
  return (
    <AppScreen
      {...screenProps}
      isScrollable={false}
      footer={
        <Row isWrapping>
          <Button
            variant="secondary"
            label={t('common.share')}
            aria-label={t('exports.sheet.share')}
            style={styles.button}
            onPress={() => void shareText(formatSheetText(sheet))}
          />
          <Button
            icon="printer"
            label={t('exports.sheet.print')}
            isLoading={isPrinting}
            style={styles.button}
            onPress={() => void printSheet()}
          />
        </Row>
      }
    >
      <SheetList
        sheet={sheet}
        header={
          <Stack>
            <Banner icon="lock" message={t('exports.sheet.privacy')} />
            <SheetSettingsFields
              event={event}
              settings={settings}
              onChange={updateSettings}
            />
          </Stack>
        }
      />
    </AppScreen>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
