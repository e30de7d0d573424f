import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatTimeZone, formatUtcOffset } from '@/domain/dates';
import { searchTimeZones } from '@/domain/draft/timeZones';

type TimeZoneFieldProps = {
  value: string;
  onChange: (timeZone: string) => void;
  /** The time at which UTC offsets are computed. */
  referenceTime: number;
};

function TimeZoneSearch({
  value,
  onChange,
  referenceTime,
}: TimeZoneFieldProps) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const zones = searchTimeZones(query, value);

  return (
    <>
      <Text variant="caption" tone="secondary">
        {t('wizard.timeZone.hint')}
      </Text>
      <SearchField
        label={t('wizard.timeZone.search')}
        value={query}
        onChangeText={setQuery}
      />
      {zones.length === 0 ? (
        <Text tone="secondary">{t('wizard.timeZone.noResults')}</Text>
      ) : (
        <Stack
          gap="none"
          role="radiogroup"
          aria-label={t('wizard.timeZone.label')}
        >
          {zones.map(({ name, mainCities }) => (
            <ChoiceRow
              key={name}
              kind="radio"
              label={formatTimeZone(name, t)}
              detail={mainCities.join(', ')}
              trailing={formatUtcOffset(referenceTime, name)}
              isSelected={name === value}
              onPress={() => onChange(name)}
              isFlush
            />
          ))}
        </Stack>
      )}
    </>
  );
}

export function TimeZoneField({
  value,
  onChange,
  referenceTime,
}: TimeZoneFieldProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function selectTimeZone(timeZone: string) {
    setIsOpen(false);
    onChange(timeZone);
  }

  return (
    <>
      <ListGroup>
        <ListRow
          icon="globe"
          tone="teal"
          title={t('wizard.timeZone.label')}
          subtitle={`${formatTimeZone(value, t)} · ${formatUtcOffset(referenceTime, value)}`}
          onPress={() => setIsOpen(true)}
        />
      </ListGroup>
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('wizard.timeZone.label')}
      >
        <TimeZoneSearch
          value={value}
          onChange={selectTimeZone}
          referenceTime={referenceTime}
        />
      </Sheet>
    </>
  );
}
