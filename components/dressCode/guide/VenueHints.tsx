import { useTranslation } from 'react-i18next';
import { AdviceRow } from '@/components/dressCode/guide/AdviceRow';
import type { VenueHint } from '@/constants/dressCode';

type VenueHintsProps = { hints: VenueHint[] };

export function VenueHints({ hints }: VenueHintsProps) {
  const { t } = useTranslation();

  return hints.map((hint) => (
    <AdviceRow
      key={hint}
      pictogram={hint}
      tone="teal"
      title={t(`dressCode.hints.${hint}.name`)}
      advice={t(`dressCode.hints.${hint}.advice`)}
    />
  ));
}
