import { useTranslation } from 'react-i18next';
import { ContradictionNotes } from '@/components/dressCode/editor/ContradictionNotes';
import { DetailSections } from '@/components/dressCode/editor/DetailSections';
import { GuestPreview } from '@/components/dressCode/editor/GuestPreview';
import { IllustratedChoices } from '@/components/dressCode/editor/IllustratedChoices';
import { SuggestionChips } from '@/components/dressCode/editor/SuggestionChips';
import { TeamQuestionOffer } from '@/components/dressCode/editor/TeamQuestionOffer';
import { Section } from '@/components/ui/Section';
import { Stack } from '@/components/ui/Stack';
import { TextField } from '@/components/ui/TextField';
import { useValidationMessage } from '@/components/ui/useValidationMessage';
import { FORMALITY_LEVELS } from '@/constants/dressCode';
import { LIMITS } from '@/constants/limits';
import type { TemplateKey } from '@/constants/templateKeys';
import {
  isFormalityContradiction,
  findContradictions,
} from '@/domain/dressCode/contradictions';
import {
  EMPTY_DETAILS,
  normalizeDressCode,
  updateDetails,
} from '@/domain/dressCode/details';
import { describeFormality } from '@/domain/dressCode/headlines';
import { getOutfitColors } from '@/domain/dressCode/outfitPalette';
import {
  canOfferTeams,
  type TeamQuestion,
} from '@/domain/dressCode/teamQuestion';
import {
  dressCodeFieldsSchema,
  type DressCodeDetails,
  type DressCodeFields,
} from '@/schemas/dressCode';

type DressCodeEditorProps = {
  /** As typed, so possibly invalid: parse it with `dressCodeFieldsSchema` before saving. */
  value: DressCodeFields;
  onChange: (value: DressCodeFields) => void;
  templateKey: TemplateKey;
  startsAt: number | null;
  timeZone: string;
  hasTeamQuestion: boolean;
  onAddTeamQuestion: (question: TeamQuestion) => void;
};

const FORMALITY_CHOICES = ['none', ...FORMALITY_LEVELS] as const;

export function DressCodeEditor({
  value,
  onChange,
  templateKey,
  startsAt,
  timeZone,
  hasTeamQuestion,
  onAddTeamQuestion,
}: DressCodeEditorProps) {
  const { t } = useTranslation();
  const translateError = useValidationMessage();
  const details = value.dressCodeDetails ?? EMPTY_DETAILS;
  const start = { startsAt, timeZone };
  const colors = getOutfitColors(normalizeDressCode(value));
  const contradictions = findContradictions(value, start);
  const issues = dressCodeFieldsSchema.safeParse(value).error?.issues ?? [];

  function getError(path: string): string | undefined {
    const issue = issues.find((candidate) =>
      `${candidate.path.join('.')}.`.startsWith(`${path}.`),
    );
    return translateError(issue?.message);
  }

  function changeText(text: string) {
    onChange({
      dressCode: text || null,
      dressCodeDetails: value.dressCodeDetails,
    });
  }

  function changeDetails(patch: Partial<DressCodeDetails>) {
    onChange(updateDetails(value, patch));
  }

  return (
    <Stack gap="xl">
      <SuggestionChips
        value={value}
        onChange={onChange}
        templateKey={templateKey}
        start={start}
      />
      <TextField
        label={t('dressCode.editor.text')}
        placeholder={t('dressCode.editor.textPlaceholder')}
        hint={t('dressCode.editor.textHint')}
        value={value.dressCode ?? ''}
        onChangeText={changeText}
        counterLimit={LIMITS.dressCodeLength}
        error={getError('dressCode')}
        multiline
      />
      <Section
        title={t('dressCode.editor.formality')}
        subtitle={t('dressCode.editor.formalityHint')}
      >
        <IllustratedChoices
          label={t('dressCode.editor.formality')}
          choices={FORMALITY_CHOICES.map((formality) => ({
            ...describeFormality(formality, t),
            value: formality,
            colors,
          }))}
          value={details.formality}
          onChange={(formality) => changeDetails({ formality })}
        >
          <ContradictionNotes
            contradictions={contradictions.filter(isFormalityContradiction)}
          />
        </IllustratedChoices>
      </Section>
      <DetailSections
        details={details}
        getError={(path) => getError(`dressCodeDetails.${path}`)}
        onChange={changeDetails}
      />
      <ContradictionNotes
        contradictions={contradictions.filter(
          (contradiction) => !isFormalityContradiction(contradiction),
        )}
      />
      {canOfferTeams(value, templateKey) && (
        <TeamQuestionOffer
          fields={value}
          isAdded={hasTeamQuestion}
          onAdd={onAddTeamQuestion}
        />
      )}
      <GuestPreview fields={value} />
    </Stack>
  );
}
