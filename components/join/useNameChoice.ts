import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { useValidationMessage } from '@/components/ui/useValidationMessage';
import { nameChoiceSchema, type NameChoice } from '@/schemas/profile';

/**
 * The state of a `NameChoiceField`, which follows `defaultChoice` until edited.
 * It does without react-hook-form to keep that out of the web entry chunk.
 */
export function useNameChoice(defaultChoice: NameChoice) {
  const translateError = useValidationMessage();
  const inputRef = useRef<TextInput>(null);
  const [editedChoice, setEditedChoice] = useState<NameChoice | null>(null);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const value = editedChoice ?? defaultChoice;
  const result = nameChoiceSchema.safeParse(value);
  const errorKey = isSubmitted ? result.error?.issues[0]?.message : undefined;

  /** Returns the cleaned choice. If it is invalid, shows the error and focuses the field. */
  function validateChoice(): NameChoice | undefined {
    setIsSubmitted(true);
    if (!result.success) inputRef.current?.focus();
    return result.data;
  }

  return {
    validateChoice,
    fieldProps: {
      value,
      onChange: setEditedChoice,
      error: translateError(errorKey),
      inputRef,
    },
  };
}
