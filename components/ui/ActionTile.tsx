import { useWindowDimensions } from 'react-native';
import { Caption } from '@/components/ui/Caption';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { IconChip } from '@/components/ui/IconChip';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { type Tone } from '@/constants/theme';

type ActionTileProps = {
  icon: IconName;
  title: string;
  subtitle?: string;
  tone?: Tone;
  onPress: () => void;
};

const MIN_WIDTH = 130;

/** Tiles in a wrapping `Row` share its width, and stack at large text sizes. */
export function ActionTile({
  icon,
  title,
  subtitle,
  tone = 'primary',
  onPress,
}: ActionTileProps) {
  const { fontScale } = useWindowDimensions();

  return (
    <Card
      tone={tone}
      onPress={onPress}
      style={{
        flexGrow: 1,
        flexShrink: 1,
        flexBasis: MIN_WIDTH * fontScale,
        minWidth: 'auto',
        maxWidth: '100%',
      }}
    >
      <Row justify="space-between">
        <IconChip icon={icon} tone={tone} isOnTint />
        <Icon name="chevron-right" size={18} tone={tone} />
      </Row>
      <Stack gap="xxs">
        <Text weight="semibold">{title}</Text>
        <Caption text={subtitle} />
      </Stack>
    </Card>
  );
}
