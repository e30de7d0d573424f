import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '@/components/forms/ErrorBanner';
import { MergeOutcome } from '@/components/panel/party/MergeOutcome';
import { Button } from '@/components/ui/Button';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { showToast } from '@/components/ui/showToast';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatDateTime } from '@/domain/dates';
import { orderForMerge } from '@/domain/panel/mergePreview';
import { getPartyName } from '@/domain/party/persons';
import { useAction } from '@/hooks/useAction';
import { useEventFormat } from '@/hooks/useEventFormat';
import { usePartyRoles } from '@/hooks/usePartyRoles';
import { callFunction } from '@/lib/firebase/callFunction';
import type { EventRecord } from '@/schemas/event';
import type { Party } from '@/schemas/party';

type MergeReviewProps = {
  event: EventRecord;
  pair: [Party, Party];
  onChooseOther: () => void;
  onMerged: () => void;
};

export function MergeReview({
  event,
  pair,
  onChooseOther,
  onMerged,
}: MergeReviewProps) {
  const { t } = useTranslation();
  const { dateOptions } = useEventFormat(event);
  const getRole = usePartyRoles(event.id);
  const hasRole = (party: Party) => getRole(party) !== 'guest';
  const [chosenTargetId, setChosenTargetId] = useState<string | null>(null);
  const [preferred, other] = orderForMerge(...pair, hasRole);
  const [target, source] =
    chosenTargetId === other.id ? [other, preferred] : [preferred, other];
  const canChooseTarget = pair.every(
    (party) => party.hasMember && !hasRole(party),
  );

  const { run, isPending, errorMessage } = useAction(async () => {
    await callFunction('mergeParties', {
      eventId: event.id,
      partyId: target.id,
      duplicatePartyId: source.id,
    });
    onMerged();
    showToast(t('panel.merge.done'));
  });

  return (
    <>
      {canChooseTarget && (
        <Stack gap="sm">
          <Text variant="label">{t('panel.merge.keep')}</Text>
          <ListGroup role="radiogroup" aria-label={t('panel.merge.keep')}>
            {pair.map((party) => (
              <ChoiceRow
                key={party.id}
                kind="radio"
                label={getPartyName(party)}
                detail={t('panel.merge.listedSince', {
                  time: formatDateTime(party.createdAt, dateOptions),
                })}
                isSelected={party === target}
                onPress={() => setChosenTargetId(party.id)}
              />
            ))}
          </ListGroup>
        </Stack>
      )}
      <MergeOutcome event={event} target={target} source={source} />
      <ErrorBanner message={errorMessage} />
      <Stack gap="sm">
        <Button
          icon="git-merge"
          label={t('panel.merge.confirm')}
          isLoading={isPending}
          onPress={() => void run()}
        />
        <Button
          variant="ghost"
          label={t('panel.merge.chooseOther')}
          isDisabled={isPending}
          onPress={onChooseOther}
        />
      </Stack>
    </>
  );
}
