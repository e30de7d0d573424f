import { useTranslation } from 'react-i18next';
import { DishList } from '@/components/menu/DishList';
import { OpenPdfButton } from '@/components/menu/OpenPdfButton';
import { useOpenLink } from '@/components/shell/useOpenLink';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CardHeader } from '@/components/ui/CardHeader';
import { Section } from '@/components/ui/Section';
import { getAppServices } from '@/lib/appServices';
import type { Menu } from '@/schemas/event';
import { parseHttpsUrl } from '@/schemas/text';

type MenuSectionProps = { event: Menu };

/** Renders nothing for an event without a menu. */
export function MenuSection({ event }: MenuSectionProps) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const { fileStore } = getAppServices();
  const { menuType, dishes, menuPdfKey, menuUrl } = event;

  function renderContent() {
    if (menuType === 'dishes' && dishes.length > 0)
      return <DishList dishes={dishes} />;
    if (menuType === 'pdf' && menuPdfKey !== null && fileStore) {
      return (
        <Card>
          <CardHeader
            icon="file-text"
            tone="coral"
            title={t('menu.pdf.fileTitle')}
          />
          <OpenPdfButton fileStore={fileStore} pdfKey={menuPdfKey} />
        </Card>
      );
    }
    if (menuType === 'link' && menuUrl !== null) {
      return (
        <Card>
          <CardHeader
            icon="globe"
            tone="coral"
            title={t('menu.link.title')}
            subtitle={parseHttpsUrl(menuUrl)?.hostname}
          />
          <Button
            variant="tinted"
            icon="external-link"
            isSmall
            label={t('menu.link.open')}
            onPress={() => openLink(menuUrl)}
          />
        </Card>
      );
    }
    return null;
  }

  const content = renderContent();
  return content && <Section title={t('menu.title')}>{content}</Section>;
}
