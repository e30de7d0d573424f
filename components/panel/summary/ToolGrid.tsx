import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconChip } from '@/components/ui/IconChip';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/constants/theme';
import { listSeatingQuestions } from '@/domain/panel/seating';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import type { EventRecord } from '@/schemas/event';

type ToolTileProps = {
  title: string;
  icon: IconName;
  tone: Tone;
  onPress: () => void;
};

const MIN_TILE_WIDTH = 100;
const TOOLS = [
  { name: 'share', route: 'Share', icon: 'share-2', tone: 'primary' },
  { name: 'addGuests', route: 'AddGuests', icon: 'user-plus', tone: 'teal' },
  { name: 'remind', route: 'Remind', icon: 'bell', tone: 'yellow' },
  { name: 'contacts', route: 'Contacts', icon: 'phone', tone: 'info' },
  { name: 'sheet', route: 'CateringSheet', icon: 'clipboard', tone: 'coral' },
] as const;

function ToolTile({ title, icon, tone, onPress }: ToolTileProps) {
  const { fontScale } = useWindowDimensions();
  return (
    <Card
      tone={tone}
      gap="sm"
      padding="md"
      onPress={onPress}
      style={[styles.tile, { minWidth: MIN_TILE_WIDTH * fontScale }]}
    >
      <IconChip icon={icon} tone={tone} isOnTint />
      <Text variant="caption" weight="semibold" align="center">
        {title}
      </Text>
    </Card>
  );
}

export function ToolGrid({ event }: { event: EventRecord }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const seatingQuestions = listSeatingQuestions(event);
  const eventId = event.id;

  return (
    <Section title={t('panel.tools.title')}>
      <Row align="stretch" isWrapping testID="panel-tools">
        {TOOLS.map(({ name, route, ...tileProps }) => (
          <ToolTile
            key={name}
            {...tileProps}
            title={t(`panel.tools.${name}`)}
            onPress={() => navigation.navigate(route, { eventId })}
          />
        ))}
        {seatingQuestions.map(({ id, prompt }) => (
          <ToolTile
            key={id}
            icon="grid"
            tone="primary"
            title={
              seatingQuestions.length > 1 ? prompt : t('panel.tools.seating')
            }
            onPress={() =>
              navigation.navigate('Seating', { eventId, questionId: id })
            }
          />
        ))}
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: '30%', alignItems: 'center' },
});
