import { useTranslation } from 'react-i18next';
import { MergeCandidateList } from '@/components/panel/party/MergeCandidateList';
import { MergeReview } from '@/components/panel/party/MergeReview';
import type { PartyMerge } from '@/components/panel/party/usePartyMerge';
import { Sheet } from '@/components/ui/Sheet';
import type { EventRecord } from '@/schemas/event';
import type { Party } from '@/schemas/party';

type MergeSheetProps = {
  event: EventRecord;
  party: Party;
  parties: Party[];
  merge: PartyMerge;
};

export function MergeSheet({ event, party, parties, merge }: MergeSheetProps) {
  const { t } = useTranslation();
  const {
    isOpen,
    otherParty,
    likelyDuplicates,
    selectOtherParty,
    cancelMerge,
    finishMerge,
  } = merge;
  return (
    <Sheet isOpen={isOpen} onClose={cancelMerge} title={t('panel.merge.title')}>
      {otherParty ? (
        <MergeReview
          event={event}
          pair={[party, otherParty]}
          onChooseOther={() => selectOtherParty(null)}
          onMerged={finishMerge}
        />
      ) : (
        <MergeCandidateList
          party={party}
          parties={parties}
          likelyDuplicates={likelyDuplicates}
          onSelect={selectOtherParty}
        />
      )}
    </Sheet>
  );
}
