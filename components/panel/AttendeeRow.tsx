import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PartyAvatar } from '@/components/people/PartyAvatar';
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
      leading={<PartyAvatar party={party} person={person} />}
      hasChevron={!rowProps.trailing}
    />
  );
}
