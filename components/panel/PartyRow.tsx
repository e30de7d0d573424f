import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PartyAvatar } from '@/components/people/PartyAvatar';
import { ListRow } from '@/components/ui/ListRow';
import { getPartyName } from '@/domain/party/persons';
import type { Party } from '@/schemas/party';

type PartyRowProps = {
  party: Party;
  /** Defaults to the companions' names. */
  subtitle?: string;
  trailing?: ReactNode;
  onPress: () => void;
};

/** Returns an empty string for no `names`. */
export function describeCompanions(names: string[], t: TFunction): string {
  return names.length > 0
    ? t('panel.withCompanions', { names: names.join(', ') })
    : '';
}

export function PartyRow({ party, subtitle, ...rowProps }: PartyRowProps) {
  const { t } = useTranslation();
  const companions = party.persons.slice(1);
  return (
    <ListRow
      {...rowProps}
      testID="party-row"
      hasChevron={!rowProps.trailing}
      title={getPartyName(party)}
      subtitle={
        subtitle ??
        describeCompanions(
          companions.map(({ name }) => name),
          t,
        )
      }
      leading={<PartyAvatar party={party} />}
    />
  );
}
