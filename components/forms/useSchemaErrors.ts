import type * as z from 'zod';
import { useValidationMessage } from '@/components/ui/useValidationMessage';

/** Returns a function that gives the translated error at a dotted path of `value`, such as `0.name`. */
export function useSchemaErrors(
  schema: z.ZodType,
  value: unknown,
  shouldShowErrors: boolean,
) {
  const translateError = useValidationMessage();
  const issues = shouldShowErrors ? schema.safeParse(value).error?.issues : [];

  return function getError(path: string) {
    return translateError(
      issues?.find((issue) => issue.path.join('.') === path)?.message,
    );
  };
}
