import type { TFunction } from 'i18next';
import { showToast } from '@/components/ui/showToast';
import type { SignInOutcome } from '@/lib/auth/signIn';

/** Tells a former anonymous user what became of their events. */
export function announceSignIn(outcome: SignInOutcome, t: TFunction): void {
  if (outcome !== 'signedIn') showToast(t(`auth.outcomes.${outcome}`));
}
