import { DressCodeEditor } from '@/components/dressCode/DressCodeEditor';
import { useAddQuestion } from '@/components/questions/useAddQuestion';
import { listUsedOptions } from '@/domain/draft/questionDrafts';
import type { TeamQuestion } from '@/domain/dressCode/teamQuestion';
import type { DraftEditorProps } from '@/types/editor';

export function DraftDressCodeEditor({ draft, onChange }: DraftEditorProps) {
  const addQuestion = useAddQuestion({ draft, onChange });
  const { dressCode, dressCodeDetails, questions } = draft;

  function addTeamQuestion({ prompt, options }: TeamQuestion) {
    addQuestion({
      prompt,
      required: true,
      options: options.map((option) => ({
        ...option,
        capacity: String(option.capacity),
      })),
    });
  }

  return (
    <DressCodeEditor
      value={{ dressCode, dressCodeDetails }}
      onChange={onChange}
      templateKey={draft.templateKey}
      startsAt={draft.startsAt}
      timeZone={draft.timeZone}
      hasTeamQuestion={questions
        .flatMap(listUsedOptions)
        .some(({ swatch }) => swatch !== null)}
      onAddTeamQuestion={addTeamQuestion}
    />
  );
}
