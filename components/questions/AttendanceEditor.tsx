import { useTranslation } from 'react-i18next';
import { CurrencyField } from '@/components/questions/CurrencyField';
import { DeadlineField } from '@/components/questions/DeadlineField';
import { TermsFields } from '@/components/questions/TermsFields';
import { Collapsible } from '@/components/ui/Collapsible';
import { Section } from '@/components/ui/Section';
import { Stack } from '@/components/ui/Stack';
import { useValidationMessage } from '@/components/ui/useValidationMessage';
import { GOING_OPTION_ID } from '@/constants/attendance';
import { changeCurrency } from '@/domain/draft/eventDraft';
import {
  parseAttendanceDraft,
  type DraftContext,
} from '@/domain/draft/parseDraft';
import type { AttendanceDraft } from '@/schemas/eventDraft';
import type { DraftEditorProps } from '@/types/editor';

export type AttendanceEditorProps = DraftEditorProps & {
  context: DraftContext;
  shouldShowErrors: boolean;
  isCurrencyLocked: boolean;
};

export function AttendanceEditor({
  draft,
  onChange,
  context,
  shouldShowErrors,
  isCurrencyLocked,
}: AttendanceEditorProps) {
  const { t } = useTranslation();
  const translateError = useValidationMessage();
  const { attendance } = draft;
  const errors = shouldShowErrors
    ? parseAttendanceDraft(attendance, context).errors
    : {};

  function updateAttendance(patch: Partial<AttendanceDraft>) {
    onChange({ attendance: { ...attendance, ...patch } });
  }

  return (
    <Section
      title={t('questions.attendance.title')}
      subtitle={t('questions.attendance.subtitle')}
    >
      <Stack gap="xs">
        <TermsFields
          priceLabel={t('questions.attendance.price')}
          capacityLabel={t('questions.attendance.capacity')}
          takenCount={context.takenCounts[GOING_OPTION_ID]}
          value={attendance}
          onChange={updateAttendance}
          context={context}
          errors={errors}
        />
        <Collapsible
          title={t('questions.attendance.moreOptions')}
          isInitiallyOpen={attendance.deadline !== null}
          shouldOpen={errors.deadline !== undefined}
        >
          <DeadlineField
            label={t('questions.attendance.deadline')}
            value={attendance.deadline}
            onChange={(deadline) => updateAttendance({ deadline })}
            timeZone={draft.timeZone}
            error={translateError(errors.deadline)}
            hasClosingTime
          />
          <CurrencyField
            value={draft.currency}
            onChange={(currency) =>
              onChange(changeCurrency(draft, currency, context.locale))
            }
            isLocked={isCurrencyLocked}
          />
        </Collapsible>
      </Stack>
    </Section>
  );
}
