import { millisecondsInHour, millisecondsInWeek } from 'date-fns/constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { collectGraphemes } from 'unicode-segmenter/grapheme';
import { CoverPreview } from '@/components/editor/CoverPreview';
import { TimeZoneField } from '@/components/editor/TimeZoneField';
import { Collapsible } from '@/components/ui/Collapsible';
import { DateTimeField } from '@/components/ui/DateTimeField';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Stack } from '@/components/ui/Stack';
import { TextField } from '@/components/ui/TextField';
import { useValidationMessage } from '@/components/ui/useValidationMessage';
import { VenueEditor } from '@/components/venue/VenueEditor';
import { fromWallClock, toWallClock } from '@/domain/dates';
import { changeTimeZone } from '@/domain/draft/eventDraft';
import type { FieldErrors } from '@/domain/draft/parseDraft';
import { useNow } from '@/hooks/useNow';
import { getDeviceTimeZone } from '@/lib/deviceTimeZone';
import type { DraftEditorProps } from '@/types/editor';

type DetailsEditorProps = DraftEditorProps & {
  errors: FieldErrors;
  shouldShowErrors: boolean;
  /** More required fields, placed before the optional venue. */
  children?: ReactNode;
};

const SUGGESTED_START_TIME = '20:00';
const SUGGESTED_DURATION_MS = 4 * millisecondsInHour;

/** Returns the character that was typed into `text`, wherever the caret was. */
function findTypedCharacter(text: string, previousText: string): string {
  const characters = collectGraphemes(
    text.replace(previousText, '').trim() || text.trim(),
  );
  return characters[characters.length - 1] ?? '';
}

export function DetailsEditor({
  draft,
  onChange,
  errors,
  shouldShowErrors,
  children,
}: DetailsEditorProps) {
  const { t } = useTranslation();
  const translateError = useValidationMessage();
  const now = useNow();
  const { startsAt, endsAt, timeZone, venueName, address, lat, lng, mapsUrl } =
    draft;
  const referenceTime =
    startsAt ??
    fromWallClock(
      {
        date: toWallClock(now + millisecondsInWeek, timeZone).date,
        time: SUGGESTED_START_TIME,
      },
      timeZone,
    );

  return (
    <>
      <CoverPreview draft={draft} />
      <Stack gap="lg">
        <Row gap="md" align="flex-start">
          <Stack flex={1}>
            <TextField
              label={t('wizard.details.title')}
              value={draft.title}
              onChangeText={(title) => onChange({ title })}
              error={translateError(errors.title)}
            />
          </Stack>
          <View style={styles.emoji}>
            <TextField
              label={t('wizard.details.emoji')}
              value={draft.emoji}
              onChangeText={(text) =>
                onChange({ emoji: findTypedCharacter(text, draft.emoji) })
              }
              error={translateError(errors.emoji)}
              autoCorrect={false}
              selectTextOnFocus
            />
          </View>
        </Row>
        <Stack gap="xs">
          <DateTimeField
            label={t('wizard.details.start')}
            value={startsAt}
            onChange={(time) => onChange({ startsAt: time })}
            timeZone={timeZone}
            initialValue={referenceTime}
            minimumValue={Math.min(now, referenceTime)}
            error={translateError(errors.startsAt)}
          />
          <Collapsible
            title={t('wizard.details.moreTimeOptions')}
            isInitiallyOpen={
              endsAt !== null || timeZone !== getDeviceTimeZone()
            }
            shouldOpen={
              errors.endsAt !== undefined || errors.timeZone !== undefined
            }
          >
            <DateTimeField
              label={t('wizard.details.end')}
              value={endsAt}
              onChange={(time) => onChange({ endsAt: time })}
              timeZone={timeZone}
              initialValue={referenceTime + SUGGESTED_DURATION_MS}
              minimumValue={startsAt ?? now}
              error={translateError(errors.endsAt)}
              isClearable
            />
            <TimeZoneField
              value={timeZone}
              onChange={(zone) => onChange(changeTimeZone(draft, zone))}
              referenceTime={referenceTime}
            />
          </Collapsible>
        </Stack>
        {children}
      </Stack>
      <Section title={t('wizard.details.venue')}>
        <VenueEditor
          value={{ venueName, address, lat, lng, mapsUrl }}
          onChange={onChange}
          shouldShowErrors={shouldShowErrors}
        />
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  emoji: { width: 76 },
});
