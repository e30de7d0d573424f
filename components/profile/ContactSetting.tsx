import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ContactForm } from '@/components/profile/ContactForm';
import { Banner } from '@/components/ui/Banner';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useAction } from '@/hooks/useAction';
import { useOwnContact } from '@/hooks/useOwnContact';
import type { ContactKind } from '@/schemas/profile';

/** One contact field and its share switch, which shows only what the server has confirmed. */
export function ContactSetting({ kind }: { kind: ContactKind }) {
  const { t } = useTranslation();
  const contact = useOwnContact(kind);
  const [sheet, setSheet] = useState({ isOpen: false, shouldShare: false });
  const sharing = useAction((isShared: boolean) =>
    contact.saveFields({ isShared }),
  );
  const label = t(`profile.contacts.${kind}.label`);
  const closeSheet = () => setSheet({ ...sheet, isOpen: false });

  function changeSharing(isShared: boolean) {
    if (isShared && contact.text === null)
      setSheet({ isOpen: true, shouldShare: true });
    else void sharing.run(isShared);
  }

  return (
    <>
      <ListGroup>
        <ListRow
          icon={kind === 'phone' ? 'phone' : 'mail'}
          tone={kind === 'phone' ? 'teal' : 'coral'}
          title={label}
          subtitle={
            contact.isLoaded
              ? (contact.text ?? t(`profile.contacts.${kind}.add`))
              : t('common.loading')
          }
          isDisabled={!contact.isLoaded}
          onPress={() => setSheet({ isOpen: true, shouldShare: false })}
        />
        {contact.isLoaded && (
          <SwitchRow
            label={t(`profile.contacts.${kind}.share`)}
            detail={t(
              contact.isShared
                ? 'profile.contacts.shared'
                : 'profile.contacts.private',
            )}
            value={contact.isShared}
            isDisabled={sharing.isPending}
            onChange={changeSharing}
          />
        )}
      </ListGroup>
      {sharing.errorMessage ? (
        <Banner
          tone="danger"
          message={sharing.errorMessage}
          onDismiss={sharing.clearError}
        />
      ) : null}
      <Sheet isOpen={sheet.isOpen} onClose={closeSheet} title={label}>
        <ContactForm
          kind={kind}
          shouldShare={sheet.shouldShare}
          onDone={closeSheet}
        />
      </Sheet>
    </>
  );
}
