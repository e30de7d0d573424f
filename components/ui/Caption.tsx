import { Text } from '@/components/ui/Text';

/** A line of secondary text. Renders nothing when `text` is empty. */
export function Caption({ text }: { text: string | null | undefined }) {
  if (!text) return null;
  return (
    <Text variant="caption" tone="secondary">
      {text}
    </Text>
  );
}
