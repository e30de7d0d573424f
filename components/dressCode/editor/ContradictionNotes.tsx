import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import {
  describeContradiction,
  type Contradiction,
} from '@/domain/dressCode/contradictions';

type ContradictionNotesProps = { contradictions: Contradiction[] };

export function ContradictionNotes({
  contradictions,
}: ContradictionNotesProps) {
  const { t } = useTranslation();

  return contradictions.map((contradiction) => (
    <Banner
      key={contradiction.kind}
      tone="warning"
      icon="info"
      message={describeContradiction(contradiction, t)}
    />
  ));
}
