import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';

type CoverDetailProps = {
  icon: IconName;
  text: string;
  /** Centered text has no icon, because it would drift from a wrapped line. */
  isCentered?: boolean;
  numberOfLines?: number;
};

/** One line of facts on an `EventCover`. */
export function CoverDetail({
  icon,
  text,
  isCentered = false,
  numberOfLines,
}: CoverDetailProps) {
  return (
    <Row style={styles.row}>
      {!isCentered && <Icon name={icon} size={15} tone="onCover" />}
      <Text
        variant="label"
        tone="onCover"
        align={isCentered ? 'center' : undefined}
        numberOfLines={numberOfLines}
        style={styles.text}
      >
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { maxWidth: '100%' },
  text: { flexShrink: 1 },
});
