import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm } from '@/components/ui/confirm';
import { showToast } from '@/components/ui/showToast';
import { useAction } from '@/hooks/useAction';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { callFunction } from '@/lib/firebase/callFunction';
import type { Member } from '@/schemas/member';

/** Confirms and saves role changes made by `member`. */
export function useRoleChange(member: Member) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const [targetPartyId, setTargetPartyId] = useState<string | null>(null);
  const { eventId } = member;
  const { run, isPending, errorMessage } = useAction(
    (partyId: string, role: 'admin' | 'guest') => {
      setTargetPartyId(partyId);
      return callFunction('setRole', { eventId, partyId, role });
    },
  );

  /** Resolves to whether the guest was promoted. */
  async function promoteGuest(partyId: string, name: string): Promise<boolean> {
    const isConfirmed = await confirm({
      title: t('settings.administrators.promoteTitle', { name }),
      message: t('settings.administrators.promoteMessage'),
      confirmLabel: t('settings.administrators.promoteConfirm'),
    });
    const isPromoted = isConfirmed && (await run(partyId, 'admin'));
    if (isPromoted) showToast(t('settings.administrators.promoted', { name }));
    return isPromoted;
  }

  async function demoteAdministrator(partyId: string, name: string) {
    const isSelf = partyId === member.partyId;
    const textKey = isSelf ? 'demoteSelf' : 'demote';
    const isConfirmed = await confirm({
      title: t(`settings.administrators.${textKey}Title`, { name }),
      message: t(`settings.administrators.${textKey}Message`),
      confirmLabel: t('settings.administrators.demoteConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed || !(await run(partyId, 'guest'))) return;
    if (isSelf)
      navigation.reset({
        routes: [{ name: 'Start' }, { name: 'Event', params: { eventId } }],
      });
    else showToast(t('settings.administrators.demoted', { name }));
  }

  return {
    promoteGuest,
    demoteAdministrator,
    pendingPartyId: isPending ? targetPartyId : null,
    errorMessage,
  };
}
