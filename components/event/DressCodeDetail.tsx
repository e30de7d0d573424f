import { useTranslation } from 'react-i18next';
import { summarizeDressCode } from '@/domain/dressCode/summary';
import type { DressCodeFields } from '@/schemas/dressCode';
import { CoverDetail } from './CoverDetail';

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
