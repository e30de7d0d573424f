import { type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { IconChip } from '@/components/ui/IconChip';
import { PressableScale } from '@/components/ui/PressableScale';
import { Row } from '@/components/ui/Row';
import { RowContent, rowStyles } from '@/components/ui/RowContent';
import { DISABLED_OPACITY, spacing, type Tone } from '@/constants/theme';

type ListRowProps = {
  title: string;
  subtitle?: string;
  /** Shorthand for an `IconChip` in `leading`. */
  icon?: IconName;
  /** Colors `icon`; `danger` also colors the title. */
  tone?: Tone;
  leading?: ReactNode;
  /** Not interactive: it is inside the row's button. */
  trailing?: ReactNode;
  /** Controls rendered beside the row's button, never inside it. */
  leadingAction?: ReactNode;
  action?: ReactNode;
  onPress?: () => void;
  hasChevron?: boolean;
  isDisabled?: boolean;
  /** Removes the side padding, for rows in a padded card or sheet. */
  isFlush?: boolean;
  'aria-label'?: string;
  testID?: string;
};

export function ListRow({
  icon,
  tone,
  leading,
  leadingAction,
  action,
  onPress,
  hasChevron = Boolean(onPress) && !action,
  isDisabled,
  isFlush,
  'aria-label': accessibleName,
  testID,
  ...contentProps
}: ListRowProps) {
  const style = [
    rowStyles.row,
    styles.content,
    isFlush && rowStyles.flush,
    Boolean(leadingAction) && styles.afterAction,
    Boolean(action) && styles.beforeAction,
    isDisabled && styles.disabled,
  ];
  const content = (
    <>
      {icon ? <IconChip icon={icon} tone={tone} size={36} /> : leading}
      <RowContent
        {...contentProps}
        tone={tone === 'danger' ? tone : 'default'}
      />
      {hasChevron && <Icon name="chevron-right" size={18} tone="secondary" />}
    </>
  );

  return (
    <Row gap="none" testID={testID}>
      {leadingAction}
      {onPress ? (
        <PressableScale
          aria-label={accessibleName}
          onPress={onPress}
          isDisabled={isDisabled}
          isRow
          style={style}
        >
          {content}
        </PressableScale>
      ) : (
        <View style={style}>{content}</View>
      )}
      {action ? (
        <Row gap="xs" style={!isFlush && styles.action}>
          {action}
        </Row>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  afterAction: { paddingLeft: 0 },
  beforeAction: { paddingRight: spacing.sm },
  action: { paddingRight: spacing.sm },
  disabled: { opacity: DISABLED_OPACITY },
});
