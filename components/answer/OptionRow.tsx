import { dequal } from 'dequal';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { describeDeposit } from '@/components/answer/describeTerms';
import { WaitingListControl } from '@/components/answer/WaitingListControl';
import { Swatch } from '@/components/dressCode/Swatch';
import { Badge } from '@/components/ui/Badge';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { spacing } from '@/constants/theme';
import type { OptionState } from '@/domain/party/questionState';
import { joinDetails } from '@/domain/text/joinDetails';
import type { EventFormat } from '@/hooks/useEventFormat';
import type { SubmitCommand } from '@/hooks/usePartyCommands';

type OptionRowProps = {
  state: OptionState;
  kind: 'radio' | 'checkbox';
  personId: string;
  /** Ahead of `state.isSelected` while the tap's transition renders. */
  isChecked: boolean;
  isLocked: boolean;
  replacesChoice: boolean;
  format: EventFormat;
  onPress: (optionId: string) => void;
  onCommand: SubmitCommand;
};

function PlaceBadge({ isFull, isSelected, isConfirmed }: OptionState) {
  const { t } = useTranslation();
  if (isFull)
    return <Badge tone="danger" icon="slash" label={t('answer.full')} />;
  if (!isSelected) return null;
  return isConfirmed ? (
    <Badge tone="success" icon="check" label={t('answer.placeHeld')} />
  ) : (
    <Badge tone="warning" icon="clock" label={t('offline.unconfirmed')} />
  );
}

export const OptionRow = memo(function OptionRow({
  kind,
  isChecked,
  isLocked,
  onPress,
  ...waitingListProps
}: OptionRowProps) {
  const { t } = useTranslation();
  const { state, format } = waitingListProps;
  const { option, freeCount } = state;
  const isLimited = option.capacity !== null;
  const detail = joinDetails([
    option.priceCents ? format.formatCents(option.priceCents) : null,
    describeDeposit(option, format, t),
    freeCount && !isLocked
      ? t('answer.placesLeft', { count: freeCount })
      : null,
  ]);

  return (
    <View>
      <ChoiceRow
        kind={kind}
        label={option.label}
        detail={detail}
        leading={option.swatch && <Swatch swatch={option.swatch} />}
        trailing={isLimited && <PlaceBadge {...state} />}
        isSelected={isChecked}
        isDisabled={isLocked || state.isFull}
        onPress={() => onPress(option.id)}
      />
      {isLimited && (
        <WaitingListControl {...waitingListProps} style={styles.waitingList} />
      )}
    </View>
  );
}, dequal);

const styles = StyleSheet.create({
  waitingList: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
