import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import type { IconName } from '@/components/ui/Icon';
import type { InvitationState } from '@/domain/invitation/invitation';

type InvitationStateBannerProps = { state: Exclude<InvitationState, 'open'> };

const STATE_ICONS: Record<InvitationStateBannerProps['state'], IconName> = {
  full: 'users',
  repliesClosed: 'clock',
  over: 'flag',
  joiningClosed: 'lock',
  cancelled: 'x-circle',
};

export function InvitationStateBanner({ state }: InvitationStateBannerProps) {
  const { t } = useTranslation();

  return (
    <Banner
      tone={state === 'cancelled' ? 'danger' : 'warning'}
      icon={STATE_ICONS[state]}
      title={t(`invitation.states.${state}.title`)}
      message={t(`invitation.states.${state}.message`)}
    />
  );
}
