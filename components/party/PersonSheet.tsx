import { useTranslation } from 'react-i18next';
import { AttendanceControl } from '@/components/party/AttendanceControl';
import { describeDropOut } from '@/components/party/describeDropOut';
import { PersonNameForm } from '@/components/party/PersonNameForm';
import { Button } from '@/components/ui/Button';
import { confirm } from '@/components/ui/confirm';
import { Sheet } from '@/components/ui/Sheet';
import type { PartyEditor } from '@/hooks/usePartyCommands';
import type { Person } from '@/schemas/party';
import type { Places } from '@/schemas/places';

type PersonSheetProps = {
  editor: PartyEditor;
  person: Person;
  places: Places | null;
  isOpen: boolean;
  onClose: () => void;
};

/** Changes whether one person is going, renames them or removes them. */
export function PersonSheet({
  editor,
  person,
  places,
  isOpen,
  onClose,
}: PersonSheetProps) {
  const { t } = useTranslation();
  const canRename = !person.isSelf || !editor.party.hasMember;

  function renamePerson(name: string) {
    editor.submitCommand({ type: 'renamePerson', personId: person.id, name });
    onClose();
  }

  async function removeCompanion() {
    const isConfirmed = await confirm({
      title: t('event.party.removeTitle', { name: person.name }),
      message: describeDropOut(editor, [person.id], t),
      confirmLabel: t('common.remove'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    editor.submitCommand({ type: 'removeCompanion', personId: person.id });
    onClose();
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={person.name}>
      <AttendanceControl editor={editor} person={person} places={places} />
      {canRename && (
        <PersonNameForm
          label={t('event.party.name')}
          currentName={person.name}
          submitLabel={t('event.party.saveName')}
          onSubmit={renamePerson}
        />
      )}
      {!person.isSelf && (
        <Button
          variant="dangerGhost"
          icon="user-minus"
          label={t('event.party.removeCompanion')}
          onPress={removeCompanion}
        />
      )}
    </Sheet>
  );
}
