import { AppScreen, type AppScreenProps } from '@/components/shell/AppScreen';
import type { EventRecord } from '@/schemas/event';

type PanelTabScreenProps = AppScreenProps & { event: EventRecord };

/** The frame of a panel tab: `title` names the tab, above the event's title. */
export function PanelTabScreen({ event, ...screenProps }: PanelTabScreenProps) {
  return (
    <AppScreen
      title={event.title}
      subtitle={screenProps.title && `${event.emoji} ${event.title}`}
      isWide
      hasTabBar
      {...screenProps}
    />
  );
}
