import type { ComponentProps } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { OutboxAlerts } from '@/components/offline/OutboxAlerts';

const MAX_HEIGHT_RATIO = 0.25;

/** For a screen's `banner`, so that a refusal is seen at any scroll offset without covering the screen. */
export function PinnedOutboxAlerts(props: ComponentProps<typeof OutboxAlerts>) {
  const { height } = useWindowDimensions();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={{ maxHeight: height * MAX_HEIGHT_RATIO }}
    >
      <OutboxAlerts {...props} />
    </ScrollView>
  );
}
