import { View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { useInvalidFieldRef } from '@/components/ui/useInvalidFieldRef';

/** An error that belongs to a group of fields. `EditorScreen` scrolls to it as to a field's own. */
export function GroupError({ message }: { message: string | undefined }) {
  const viewRef = useInvalidFieldRef(message !== undefined);
  if (message === undefined) return null;

  return (
    <View ref={viewRef} collapsable={false}>
      <Banner tone="danger" message={message} />
    </View>
  );
}
