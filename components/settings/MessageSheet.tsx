import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { ErrorBanner } from '@/components/forms/ErrorBanner';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import type { IconName } from '@/components/ui/Icon';
import { IconChip } from '@/components/ui/IconChip';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { LIMITS } from '@/constants/limits';
import { useAction } from '@/hooks/useAction';

/** One consequence of submitting the form. */
export type Consequence = { icon: IconName; text: string };

type MessageSheetProps<Message> = {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  consequences: Consequence[];
  fieldLabel: string;
  placeholder: string;
  schema: z.ZodType<Message, string | null>;
  maxLength?: number;
  submitLabel: string;
  isDestructive?: boolean;
  onSubmit: (message: Message) => Promise<void>;
};

/** A one-field form. Its text survives closing the sheet and is cleared only by a successful submit. */
export function MessageSheet<Message extends string | null>({
  isOpen,
  onClose,
  title,
  consequences,
  fieldLabel,
  placeholder,
  schema,
  maxLength = LIMITS.messageLength,
  submitLabel,
  isDestructive = false,
  onSubmit,
}: MessageSheetProps<Message>) {
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(z.object({ message: schema })),
    defaultValues: { message: '' },
  });
  const submitAction = useAction(async ({ message }: { message: Message }) => {
    await onSubmit(message);
    onClose();
    reset();
  });
  const submitForm = handleSubmit((values) => submitAction.run(values));

  function closeSheet() {
    // Closing during the request would hide its failure.
    if (submitAction.isPending) return;
    submitAction.clearError();
    onClose();
  }

  return (
    <Sheet isOpen={isOpen} onClose={closeSheet} title={title}>
      <Stack gap="sm">
        {consequences.map(({ icon, text }) => (
          <Row key={icon} gap="md">
            <IconChip icon={icon} size={32} />
            <Stack flex={1}>
              <Text variant="label" weight="regular">
                {text}
              </Text>
            </Stack>
          </Row>
        ))}
      </Stack>
      <FormTextField
        control={control}
        name="message"
        multiline
        label={fieldLabel}
        placeholder={placeholder}
        counterLimit={maxLength}
      />
      <ErrorBanner message={submitAction.errorMessage} />
      <Button
        variant={isDestructive ? 'danger' : 'primary'}
        label={submitLabel}
        isLoading={submitAction.isPending}
        onPress={() => void submitForm()}
      />
    </Sheet>
  );
}
