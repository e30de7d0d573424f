import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { confirmDiscard } from '@/components/forms/confirmDiscard';
import { ErrorBanner } from '@/components/forms/ErrorBanner';
import {
  AttendingField,
  type AddedAttending,
} from '@/components/panel/addGuests/AttendingField';
import { GuestFields } from '@/components/panel/addGuests/GuestFields';
import { ImportPreviewView } from '@/components/panel/addGuests/ImportPreviewView';
import { useGuestForm } from '@/components/panel/addGuests/useGuestForm';
import { useGuestImport } from '@/components/panel/addGuests/useGuestImport';
import { AppScreen } from '@/components/shell/AppScreen';
import type { PanelData } from '@/components/shell/PartiesGate';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TextField } from '@/components/ui/TextField';
import { getGoingEntry } from '@/domain/event/questions';
import { listGoingAttendees } from '@/domain/panel/responses';
import { countPlacesLeft } from '@/domain/places/capacity';
import { useRootNavigation } from '@/hooks/useRootNavigation';

const MODES = ['single', 'list'] as const;
const LIST_LINE_COUNT = 9;

export function AddGuestsView({ event, parties }: PanelData) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const [mode, setMode] = useState<(typeof MODES)[number]>('single');
  const [attending, setAttending] = useState<AddedAttending>('yes');
  const form = useGuestForm(event.id, attending);
  const guestImport = useGuestImport(event.id, parties, attending);
  const hasUnsavedText =
    form.typedName.trim() !== '' ||
    (!guestImport.isBlank && !guestImport.isPending);

  usePreventRemove(hasUnsavedText, async ({ data }) => {
    // The system's back gesture leaves the preview first, like the header's button.
    if (guestImport.preview && !guestImport.isPending)
      return guestImport.closePreview();
    const shouldDiscard = await confirmDiscard(t, {
      message: t('guestList.discardMessage'),
    });
    if (shouldDiscard) navigation.dispatch(data.action);
  });

  const attendingField = (
    <AttendingField
      value={attending}
      onChange={setAttending}
      freeCount={countPlacesLeft(
        getGoingEntry(event).option,
        listGoingAttendees(parties).length,
      )}
    />
  );
  if (guestImport.preview)
    return (
      <ImportPreviewView
        preview={guestImport.preview}
        guestImport={guestImport}
        attendingField={attendingField}
      />
    );

  return (
    <AppScreen
      testID="add-guests-screen"
      title={t('panel.tools.addGuests')}
      subtitle={event.title}
      footer={
        mode === 'single' ? (
          <>
            <ErrorBanner message={form.errorMessage} />
            <Button
              icon="user-plus"
              label={t('guestList.addOne')}
              isLoading={form.isPending}
              onPress={form.addGuest}
            />
          </>
        ) : (
          <Button
            icon="eye"
            label={t('guestList.preview')}
            onPress={guestImport.showPreview}
          />
        )
      }
    >
      <SegmentedControl
        label={t('guestList.mode')}
        value={mode}
        onChange={setMode}
        options={MODES.map((value) => ({
          value,
          label: t(`guestList.modes.${value}`),
        }))}
      />
      {mode === 'single' ? (
        <>
          <GuestFields form={form} parties={parties} />
          {attendingField}
        </>
      ) : (
        <>
          {guestImport.hasRemainingProblems && (
            <Banner tone="warning" message={t('guestList.remainingProblems')} />
          )}
          <TextField
            label={t('guestList.list')}
            hint={t('guestList.listHint')}
            placeholder={t('guestList.listPlaceholder')}
            error={guestImport.textError}
            value={guestImport.text}
            onChangeText={guestImport.setText}
            multiline
            numberOfLines={LIST_LINE_COUNT}
            autoCapitalize="words"
            autoCorrect={false}
          />
        </>
      )}
      <Banner message={t('guestList.explanation')} />
    </AppScreen>
  );
}
