import { useTranslation } from 'react-i18next';
import { useOpenLink } from '@/components/shell/useOpenLink';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { parseHttpsUrl } from '@/schemas/text';

type InspirationLinkProps = { address: string };

/** Names the link's host, and renders nothing unless `address` is a valid https URL. */
export function InspirationLink({ address }: InspirationLinkProps) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const url = parseHttpsUrl(address);
  if (url === null) return null;

  return (
    <ListGroup>
      <ListRow
        icon="external-link"
        title={t('dressCode.guide.inspiration')}
        subtitle={url.hostname}
        onPress={() => openLink(url.href)}
      />
    </ListGroup>
  );
}
