import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { previewMerge } from '@/domain/panel/mergePreview';
import { getPartyName } from '@/domain/party/persons';
import { useEventFormat } from '@/hooks/useEventFormat';
import { createId } from '@/lib/createId';
import type { EventRecord } from '@/schemas/event';
import type { Party } from '@/schemas/party';

type MergeOutcomeProps = { event: EventRecord; target: Party; source: Party };

export function MergeOutcome({ event, target, source }: MergeOutcomeProps) {
  const { t } = useTranslation();
  const { formatCents } = useEventFormat(event);
  const {
    mergedParty,
    freedPlaceCount,
    paidCents,
    owedCents,
    newlyFlaggedCents,
  } = previewMerge(target, source, event, createId);
  const names = { target: getPartyName(target), source: getPartyName(source) };
  const companionNames = mergedParty.persons
    .slice(1)
    .map(({ name }) => name)
    .join(', ');
  const lines: [IconName, string | false][] = [
    [
      'git-merge',
      t('panel.merge.becomesOne', { ...names, reference: target.reference }),
    ],
    [
      'users',
      companionNames !== '' &&
        t('panel.merge.companions', { names: companionNames }),
    ],
    [
      'user-minus',
      freedPlaceCount > 0 &&
        t('panel.merge.freesPlaces', { count: freedPlaceCount }),
    ],
    [
      'check-square',
      event.questions.length > 0 && t('panel.merge.answers', names),
    ],
    [
      'credit-card',
      paidCents > 0 &&
        t('panel.merge.paid', { amount: formatCents(paidCents) }),
    ],
    [
      'flag',
      newlyFlaggedCents > 0 &&
        t('panel.merge.flagged', { amount: formatCents(newlyFlaggedCents) }),
    ],
    [
      'clock',
      owedCents > 0 &&
        t('panel.merge.owed', { amount: formatCents(owedCents) }),
    ],
    ['smartphone', source.hasMember && t('panel.merge.losesAccess', names)],
    ['alert-triangle', t('panel.merge.irreversible')],
  ];

  return (
    <Stack testID="merge-outcome">
      {lines
        .filter(([, text]) => text)
        .map(([icon, text]) => (
          <Row key={icon} gap="md" align="flex-start">
            <Icon name={icon} size={18} tone="primary" />
            <Text variant="label" weight="regular" style={styles.text}>
              {text}
            </Text>
          </Row>
        ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
