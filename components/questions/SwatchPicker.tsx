import { useTranslation } from 'react-i18next';
import { Swatch } from '@/components/dressCode/Swatch';
import { Chip } from '@/components/ui/Chip';
import { Collapsible } from '@/components/ui/Collapsible';
import { Row } from '@/components/ui/Row';
import { SWATCH_KEYS } from '@/constants/dressCodeColors';
import type { SwatchKey } from '@/schemas/dressCode';

type SwatchPickerProps = {
  value: SwatchKey | null;
  onChange: (swatch: SwatchKey | null) => void;
};

export function SwatchPicker({ value, onChange }: SwatchPickerProps) {
  const { t } = useTranslation();
  const label = t('questions.options.swatch');

  return (
    <Collapsible
      title={value ? `${label}: ${t(`dressCode.swatches.${value}`)}` : label}
    >
      <Row role="radiogroup" aria-label={label} isWrapping>
        <Chip
          role="radio"
          label={t('questions.options.noSwatch')}
          isSelected={value === null}
          onPress={() => onChange(null)}
        />
        {SWATCH_KEYS.map((swatch) => (
          <Chip
            key={swatch}
            role="radio"
            label={t(`dressCode.swatches.${swatch}`)}
            leading={<Swatch swatch={swatch} size={20} />}
            isSelected={value === swatch}
            onPress={() => onChange(swatch)}
          />
        ))}
      </Row>
    </Collapsible>
  );
}
