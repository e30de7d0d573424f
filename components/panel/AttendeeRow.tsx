import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PersonAvatar } from '@/components/people/PersonAvatar';
import { ListRow } from '@/components/ui/ListRow';
import { formatAttendeeName, type Attendee } from '@/domain/panel/attendees';

type AttendeeRowProps = {
  attendee: Attendee;
  subtitle?: string;
  trailing?: ReactNode;
  onPress: () => void;
};

export function AttendeeRow({ attendee, ...rowProps }: AttendeeRowProps) {
  const { t } = useTranslation();
  const { party, person } = attendee;
  return (
    <ListRow
      {...rowProps}
      testID="attendee-row"
      title={formatAttendeeName(attendee, t)}
      leading={
        <PersonAvatar
          name={person.name}
          nameMark={person.isSelf ? party.nameMark : undefined}
        />
      }
      hasChevron={!rowProps.trailing}
    />
  );
}
