import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DressCodeCard } from '@/components/dressCode/DressCodeCard';
import { DressCodeGuide } from '@/components/dressCode/DressCodeGuide';
import { Section } from '@/components/ui/Section';
import { hasDressCode } from '@/domain/dressCode/summary';
import type { DressCodeFields } from '@/schemas/dressCode';

type GuestPreviewProps = { fields: DressCodeFields };

/** The guests' own card and page. Pressing the card shows the page in place. */
export function GuestPreview({ fields }: GuestPreviewProps) {
  const { t } = useTranslation();
  const [isGuideOpen, setIsGuideOpen] = useState(false);
  const isSet = hasDressCode(fields);

  return (
    <Section
      title={t('dressCode.editor.preview')}
      subtitle={t(
        isSet
          ? 'dressCode.editor.previewHint'
          : 'dressCode.editor.previewEmpty',
      )}
    >
      <DressCodeCard
        fields={fields}
        onPress={() => setIsGuideOpen(!isGuideOpen)}
      />
      {isSet && isGuideOpen && <DressCodeGuide fields={fields} />}
    </Section>
  );
}
