import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import type { Coordinates } from '@/domain/venue/location';
import { MapPinPicker } from './VenueMap';

type PinFormProps = {
  initialPin: Coordinates | null;
  onConfirm: (pin: Coordinates) => void;
};

type PinSheetProps = PinFormProps & { isOpen: boolean; onClose: () => void };

function PinForm({ initialPin, onConfirm }: PinFormProps) {
  const { t } = useTranslation();
  const [pin, setPin] = useState(initialPin);

  return (
    <>
      <Text tone="secondary">{t('venue.pin.hint')}</Text>
      <MapPinPicker pin={pin} onChange={setPin} />
      <Button
        label={t('venue.pin.confirm')}
        isDisabled={pin === null}
        onPress={() => pin && onConfirm(pin)}
      />
    </>
  );
}

export function PinSheet({ isOpen, onClose, ...formProps }: PinSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('venue.pin.drop')}>
      <PinForm {...formProps} />
    </Sheet>
  );
}
