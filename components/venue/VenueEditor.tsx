import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSchemaErrors } from '@/components/forms/useSchemaErrors';
import { useOpenLink } from '@/components/shell/useOpenLink';
import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Collapsible } from '@/components/ui/Collapsible';
import { Row } from '@/components/ui/Row';
import { showToast } from '@/components/ui/showToast';
import { Stack } from '@/components/ui/Stack';
import { TextField } from '@/components/ui/TextField';
import { getPlaceUrl, parseMapsLink } from '@/domain/venue/maps';
import {
  EMPTY_LOCATION,
  hasExactLocation,
  isDifferentVenue,
  parseLocation,
  removeMapsLinks,
  updateVenueText,
  type VenueLocation,
  type VenueText,
} from '@/domain/venue/location';
import { venueSchema, type Venue } from '@/schemas/event';
import { ExactLocationFields } from './ExactLocationFields';

type VenueEditorProps = {
  value: Venue;
  /** Receives the venue as typed; the caller parses it with `venueSchema`. */
  onChange: (value: Venue) => void;
  shouldShowErrors: boolean;
};

export function VenueEditor({
  value,
  onChange,
  shouldShowErrors,
}: VenueEditorProps) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const getError = useSchemaErrors(venueSchema, value, shouldShowErrors);
  // The name and address that the pin or pasted link belonged to before the current edit.
  const [locatedText, setLocatedText] = useState<VenueText>(value);
  const [clearedLocation, setClearedLocation] = useState<VenueLocation | null>(
    null,
  );
  const isExact = hasExactLocation(value);

  function changeLocation(fields: VenueLocation & Partial<VenueText>) {
    const venue = { ...value, ...fields };
    setLocatedText(venue);
    setClearedLocation(null);
    onChange(venue);
  }

  function changeText(text: Partial<VenueText>) {
    const venue = updateVenueText(value, text);
    if (isExact && isDifferentVenue(locatedText, venue)) {
      setClearedLocation({
        lat: value.lat,
        lng: value.lng,
        mapsUrl: value.mapsUrl,
      });
      onChange({ ...venue, ...EMPTY_LOCATION });
    } else {
      onChange(venue);
    }
  }

  function changeAddress(text: string) {
    if (parseMapsLink(text))
      changeLocation({
        ...parseLocation(text),
        address: removeMapsLinks(text) || null,
      });
    else changeText({ address: text || null });
  }

  function findOnMap() {
    const placeUrl = getPlaceUrl(value);
    if (placeUrl === null) {
      showToast(t('venue.needsAddress'), 'info');
      return;
    }
    const { data: validUrl } = venueSchema.shape.mapsUrl.safeParse(placeUrl);
    if (!validUrl) {
      showToast(t('validation.urlInvalid'), 'danger');
      return;
    }
    if (!isExact) onChange({ ...value, mapsUrl: placeUrl });
    openLink(validUrl);
  }

  return (
    <Stack gap="lg">
      <TextField
        label={t('venue.venueName')}
        placeholder={t('venue.venueNamePlaceholder')}
        autoCapitalize="words"
        value={value.venueName ?? ''}
        onChangeText={(text) => changeText({ venueName: text || null })}
        onFocus={() => setLocatedText(value)}
        error={getError('venueName')}
      />
      <TextField
        label={t('venue.address')}
        placeholder={t('venue.addressPlaceholder')}
        value={value.address ?? ''}
        onChangeText={changeAddress}
        onFocus={() => setLocatedText(value)}
        error={getError('address')}
      />
      {clearedLocation && (
        <Banner
          tone="warning"
          message={t('venue.cleared.message')}
          action={{
            label: t('venue.cleared.restore'),
            onPress: () => changeLocation(clearedLocation),
          }}
        />
      )}
      <Stack gap="xs">
        <Row isWrapping>
          <Button
            variant="tinted"
            icon="map"
            isSmall
            label={t(isExact ? 'venue.checkOnMap' : 'venue.findOnMap')}
            onPress={findOnMap}
          />
          {!isExact && value.mapsUrl !== null && (
            <Badge tone="success" icon="check" label={t('venue.linkReady')} />
          )}
        </Row>
        <Collapsible title={t('venue.exactLocation')} shouldOpen={isExact}>
          <ExactLocationFields
            venue={value}
            onChange={changeLocation}
            linkError={getError('mapsUrl')}
          />
        </Collapsible>
      </Stack>
    </Stack>
  );
}
