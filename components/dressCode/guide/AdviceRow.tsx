import { StyleSheet, View } from 'react-native';
import {
  Pictogram,
  type PictogramName,
} from '@/components/dressCode/Pictogram';
import { Row } from '@/components/ui/Row';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { radii, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

type AdviceRowProps = {
  pictogram: PictogramName;
  tone: Tone;
  title: string;
  advice: string;
};

export function AdviceRow({ pictogram, tone, title, advice }: AdviceRowProps) {
  const { background, foreground } = useTheme().tones[tone];

  return (
    <Row gap="md" align="flex-start">
      <View style={[styles.chip, { backgroundColor: background }]}>
        <Pictogram name={pictogram} color={foreground} />
      </View>
      <Stack gap="none" flex={1}>
        <Text weight="semibold">{title}</Text>
        <Text variant="label" weight="regular" tone="secondary">
          {advice}
        </Text>
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    width: 40,
    height: 40,
    borderRadius: radii.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
