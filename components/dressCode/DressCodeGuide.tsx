import { useTranslation } from 'react-i18next';
import { ColorRuleDetails } from '@/components/dressCode/guide/ColorRuleDetails';
import { GarmentAdvice } from '@/components/dressCode/guide/GarmentAdvice';
import { Headlines } from '@/components/dressCode/guide/Headlines';
import { HostWords } from '@/components/dressCode/guide/HostWords';
import { InspirationLink } from '@/components/dressCode/guide/InspirationLink';
import { VenueHints } from '@/components/dressCode/guide/VenueHints';
import { Card } from '@/components/ui/Card';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import {
  getFormalityLevel,
  listColorRuleKinds,
  normalizeDressCode,
} from '@/domain/dressCode/details';
import type { DressCodeFields } from '@/schemas/dressCode';

type DressCodeGuideProps = { fields: DressCodeFields };

export function DressCodeGuide({ fields }: DressCodeGuideProps) {
  const { t } = useTranslation();
  const code = normalizeDressCode(fields);
  const level = getFormalityLevel(code);

  return (
    <Stack gap="lg" testID="dress-code-guide">
      <Headlines details={code} />
      {code.text !== null && <HostWords text={code.text} />}
      {listColorRuleKinds(code).map((kind) => (
        <Card key={kind}>
          <ColorRuleDetails kind={kind} rule={code[kind]} />
        </Card>
      ))}
      {level !== null && <GarmentAdvice level={level} />}
      {code.hints.length > 0 && (
        <Card>
          <Text variant="cardTitle" headingLevel={2}>
            {t('dressCode.guide.venue')}
          </Text>
          <VenueHints hints={code.hints} />
        </Card>
      )}
      {code.inspirationUrl !== null && (
        <InspirationLink address={code.inspirationUrl} />
      )}
    </Stack>
  );
}
