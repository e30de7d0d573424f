import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import {
  computeImpactTotals,
  type AffectedParty,
} from '@/domain/event/affectedParties';
import { useEventFormat } from '@/hooks/useEventFormat';
import type { EventDraft } from '@/schemas/eventDraft';

type ImpactSheetProps = {
  draft: EventDraft;
  /** The sheet is open while this is not empty. */
  parties: AffectedParty[];
  onConfirm: () => void;
  onClose: () => void;
};

const MAX_LISTED_PARTIES = 20;

export function ImpactSheet({
  draft,
  parties,
  onConfirm,
  onClose,
}: ImpactSheetProps) {
  const { t } = useTranslation();
  const { formatCents } = useEventFormat(draft);
  const { unansweredCount, owedIncreaseCents, owedDecreaseCents, refundCents } =
    computeImpactTotals(parties);
  const unlistedCount = parties.length - MAX_LISTED_PARTIES;
  const summary = [
    unansweredCount > 0 &&
      t('wizard.impact.unanswered', { count: unansweredCount }),
    owedIncreaseCents > 0 &&
      t('wizard.impact.owedIncrease', {
        amount: formatCents(owedIncreaseCents),
      }),
    owedDecreaseCents > 0 &&
      t('wizard.impact.owedDecrease', {
        amount: formatCents(owedDecreaseCents),
      }),
    refundCents > 0 &&
      t('wizard.impact.refund', { amount: formatCents(refundCents) }),
  ];

  function describeEffects(party: AffectedParty): string {
    const { before, after } = party.owedCents;
    const effects = [
      party.unansweredNames.length > 0 &&
        t('wizard.impact.partyUnanswered', {
          names: party.unansweredNames.join(', '),
        }),
      before !== after &&
        t('wizard.impact.partyOwed', {
          before: formatCents(before),
          after: formatCents(after),
        }),
      party.refundCents > 0 &&
        t('wizard.impact.partyRefund', {
          amount: formatCents(party.refundCents),
        }),
    ];
    return effects.filter(Boolean).join('\n');
  }

  return (
    <Sheet
      isOpen={parties.length > 0}
      onClose={onClose}
      title={t('wizard.impact.title')}
    >
      <Banner
        tone="warning"
        icon="users"
        message={summary.filter(Boolean).join('\n')}
      />
      <ListGroup>
        {parties.slice(0, MAX_LISTED_PARTIES).map((party) => (
          <ListRow
            key={party.id}
            title={party.name}
            subtitle={describeEffects(party)}
          />
        ))}
      </ListGroup>
      {unlistedCount > 0 && (
        <Text variant="caption" tone="secondary">
          {t('wizard.impact.moreParties', { count: unlistedCount })}
        </Text>
      )}
      <Stack gap="sm">
        <Button label={t('wizard.impact.confirm')} onPress={onConfirm} />
        <Button
          variant="ghost"
          label={t('common.keepEditing')}
          onPress={onClose}
        />
      </Stack>
    </Sheet>
  );
}
