import {
  EMPTY_LOCATION,
  hasExactLocation,
  isDifferentVenue,
  parseLocation,
  updateVenueText,
} from '@/domain/venue/location';
import { buildMapsUrl } from '@/domain/venue/maps';
import { venueSchema } from '@/schemas/event';

function createSearchedVenue(venueName, address) {
  return {
    ...EMPTY_LOCATION,
    venueName,
    address,
    mapsUrl: buildMapsUrl({ venueName, address }),
  };
}

test('a generated link follows a changed address', () => {
  const venue = updateVenueText(createSearchedVenue('Lucio', 'Cava Baja 35'), {
    address: 'Mayor 1',
  });
  expect(venue.mapsUrl).toBe(
    'https://www.google.com/maps/search/?api=1&query=Lucio%2C%20Mayor%201',
  );
});

test('a generated link with an apostrophe is still recognized after saving', () => {
  const savedVenue = venueSchema.parse(
    createSearchedVenue("O'Neill's (bar)", ' Príncipe  12 '),
  );
  expect(hasExactLocation(savedVenue)).toBe(false);
});

test('a pasted message yields its link and coordinates', () => {
  expect(parseLocation('Here! https://maps.google.com/?q=40.41,-3.7')).toEqual({
    lat: 40.41,
    lng: -3.7,
    mapsUrl: 'https://maps.google.com/?q=40.41,-3.7',
  });
});

test.each([
  ['another street number', 'Príncipe 12', 'Príncipe 21', true],
  ['a cleared address', 'Príncipe 12', null, true],
  ['corrected accents and spacing', 'principe 12', 'Príncipe 12 ', false],
  ['an address added later', null, 'Príncipe 12', false],
])('isDifferentVenue for %s', (_description, before, after, expected) => {
  expect(
    isDifferentVenue(
      { venueName: 'Lucio', address: before },
      { venueName: 'Lucio', address: after },
    ),
  ).toBe(expected);
});
