import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { showToast } from '@/components/ui/showToast';
import { parseHttpsUrl } from '@/schemas/text';

type InspirationLinkProps = { address: string };

/** Names the link's host, and renders nothing unless `address` is a valid https URL. */
export function InspirationLink({ address }: InspirationLinkProps) {
  const { t } = useTranslation();
  const url = parseHttpsUrl(address);
  if (url === null) return null;

  function openLink(href: string) {
    Linking.openURL(href).catch(() =>
      showToast(t('dressCode.guide.linkFailed'), 'danger'),
    );
  }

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
