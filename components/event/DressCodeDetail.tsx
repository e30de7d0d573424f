import { useTranslation } from 'react-i18next';
import { CoverDetail } from '@/components/event/CoverDetail';
import { summarizeDressCode } from '@/domain/dressCode/summary';
import type { DressCodeFields } from '@/schemas/dressCode';

type DressCodeDetailProps = {
  fields: DressCodeFields;
  isCentered?: boolean;
  numberOfLines?: number;
};

/** The dress code summary as a line of an `EventHero`. */
export function DressCodeDetail({
  fields,
  ...detailProps
}: DressCodeDetailProps) {
  const { t } = useTranslation();
  const summary = summarizeDressCode(fields, t);
  if (summary === null) return null;

  return (
    <CoverDetail
      {...detailProps}
      icon="star"
      text={t('invitation.dressCode', { summary })}
    />
  );
}
