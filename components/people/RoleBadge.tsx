import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import type { Role } from '@/schemas/member';

/** A guest has no badge. */
export function RoleBadge({ role }: { role: Role }) {
  const { t } = useTranslation();
  if (role === 'guest') return null;
  return (
    <Badge
      label={t(`ledger.roles.${role}`)}
      icon={role === 'organizer' ? 'star' : 'shield'}
      tone="primary"
    />
  );
}
