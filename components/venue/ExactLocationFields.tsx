import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { TextField } from '@/components/ui/TextField';
import { parseMapsLink } from '@/domain/venue/maps';
import {
  EMPTY_LOCATION,
  getCoordinates,
  getPastedMapsUrl,
  parseLocation,
  type Coordinates,
  type VenueLocation,
} from '@/domain/venue/location';
import type { Venue } from '@/schemas/event';
import { parseHttpsUrl } from '@/schemas/text';
import { canShowMap } from './canShowMap';
import { PinSheet } from './PinSheet';
import { MapPreview } from './VenueMap';

type ExactLocationFieldsProps = {
  venue: Venue;
  onChange: (location: VenueLocation) => void;
  linkError?: string;
};

function getLinkHintKey(linkText: string) {
  if (parseMapsLink(linkText)) return 'venue.link.recognized';
  return parseHttpsUrl(linkText.trim())
    ? 'venue.link.unrecognized'
    : 'venue.link.hint';
}

export function ExactLocationFields({
  venue,
  onChange,
  linkError,
}: ExactLocationFieldsProps) {
  const { t } = useTranslation();
  const [typedText, setTypedText] = useState('');
  const [isPinSheetOpen, setIsPinSheetOpen] = useState(false);
  const pin = getCoordinates(venue);
  const pastedUrl = getPastedMapsUrl(venue);
  // `mapsUrl` is normalized, so showing it while the user types would move the caret.
  const linkText =
    parseLocation(typedText).mapsUrl === venue.mapsUrl
      ? typedText
      : (pastedUrl ?? '');

  function changeLinkText(text: string) {
    setTypedText(text);
    onChange(parseLocation(text));
  }

  function confirmPin({ latitude, longitude }: Coordinates) {
    setIsPinSheetOpen(false);
    onChange({ lat: latitude, lng: longitude, mapsUrl: null });
  }

  return (
    <>
      <TextField
        label={t('venue.link.label')}
        icon="link"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        value={linkText}
        onChangeText={changeLinkText}
        hint={t(getLinkHintKey(linkText))}
        error={linkError}
      />
      {pin && canShowMap() && <MapPreview pin={pin} />}
      {pin && pastedUrl === null && (
        <ListRow
          isFlush
          icon="map-pin"
          title={t('venue.pin.dropped')}
          action={
            <IconButton
              icon="trash-2"
              tone="neutral"
              label={t('venue.pin.remove')}
              onPress={() => onChange(EMPTY_LOCATION)}
            />
          }
        />
      )}
      {canShowMap() && (
        <Button
          variant="tinted"
          icon="map-pin"
          label={t(pin ? 'venue.pin.move' : 'venue.pin.drop')}
          onPress={() => setIsPinSheetOpen(true)}
        />
      )}
      <PinSheet
        isOpen={isPinSheetOpen}
        initialPin={pin}
        onConfirm={confirmPin}
        onClose={() => setIsPinSheetOpen(false)}
      />
    </>
  );
}
