import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeRefusal, RefusalError, toRefusal } from '@/domain/refusal';
import type { Refusal } from '@/schemas/refusal';

/**
 * Tracks an asynchronous action for a button. `run` never throws, ignores a
 * second call while one is pending, and resolves to whether the action succeeded.
 */
export function useAction<Arguments extends unknown[]>(
  action: (...args: Arguments) => Promise<unknown>,
) {
  const { t } = useTranslation();
  const [isPending, setIsPending] = useState(false);
  const [refusal, setRefusal] = useState<Refusal | null>(null);
  const isRunning = useRef(false);

  async function run(...args: Arguments): Promise<boolean> {
    if (isRunning.current) return false;
    isRunning.current = true;
    setIsPending(true);
    setRefusal(null);
    try {
      await action(...args);
      return true;
    } catch (error) {
      if (!(error instanceof RefusalError)) console.error(error);
      setRefusal(toRefusal(error));
      return false;
    } finally {
      isRunning.current = false;
      setIsPending(false);
    }
  }

  return {
    run,
    isPending,
    refusal,
    errorMessage: refusal && describeRefusal(refusal, t),
    clearError: () => setRefusal(null),
  };
}
