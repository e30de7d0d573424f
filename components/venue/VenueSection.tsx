import { useTranslation } from 'react-i18next';
import { useOpenLink } from '@/components/shell/useOpenLink';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CardHeader } from '@/components/ui/CardHeader';
import { IconButton } from '@/components/ui/IconButton';
import { Section } from '@/components/ui/Section';
import { useCopyText } from '@/components/ui/useCopyText';
import { getPlaceUrl } from '@/domain/venue/maps';
import { getCoordinates } from '@/domain/venue/location';
import type { Venue } from '@/schemas/event';
import { canShowMap } from './canShowMap';
import { MapPreview } from './VenueMap';

type VenueSectionProps = { event: Venue };

/** Renders nothing for an event without a venue. */
export function VenueSection({ event }: VenueSectionProps) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const copyText = useCopyText();
  const { venueName, address } = event;
  const placeUrl = getPlaceUrl(event);
  const pin = getCoordinates(event);
  if (placeUrl === null) return null;

  return (
    <Section title={t('venue.title')}>
      <Card>
        <CardHeader
          icon="map-pin"
          tone="teal"
          title={venueName ?? address ?? t('venue.unnamed')}
          subtitle={venueName === null ? null : address}
          action={
            address !== null && (
              <IconButton
                icon="copy"
                label={t('venue.copyAddress')}
                onPress={() => void copyText(address)}
              />
            )
          }
        />
        {pin && canShowMap() && <MapPreview pin={pin} />}
        <Button
          variant="tinted"
          icon="navigation"
          isSmall
          label={t('venue.openMap')}
          onPress={() => openLink(placeUrl)}
        />
      </Card>
    </Section>
  );
}
