import { buildMapsUrl, getPlaceUrl, parseMapsLink } from '@/domain/venue/maps';

const SEARCH_URL = 'https://www.google.com/maps/search/?api=1&query=';
const SHORT_URL = 'https://maps.app.goo.gl/AbC123';

test('buildMapsUrl encodes reserved characters and accents', () => {
  expect(buildMapsUrl({ venueName: 'Pan & Más', address: 'C/ Sol #3' })).toBe(
    `${SEARCH_URL}Pan%20%26%20M%C3%A1s%2C%20C%2F%20Sol%20%233`,
  );
});

test('buildMapsUrl returns null for a blank place', () => {
  expect(buildMapsUrl({ venueName: ' ', address: null })).toBeNull();
});

test.each([
  'https://www.google.com/maps/place/Sol/@41.1,-3.1,17z/data=!3m1!8m2!3d40.4168!4d-3.7038',
  'google.es/maps/@40.4168,-3.7038,15z',
  'http://maps.google.com/?q=40.4168,+-3.7038',
  `${SEARCH_URL}40.4168%2C-3.7038`,
])('parseMapsLink reads the coordinates of %s', (text) => {
  expect(parseMapsLink(text)).toMatchObject({ lat: 40.4168, lng: -3.7038 });
});

test('parseMapsLink extracts a short link from share text', () => {
  expect(parseMapsLink(`Casa Lucio\n(${SHORT_URL}).`)).toEqual({
    url: SHORT_URL,
    lat: null,
    lng: null,
  });
});

test.each([
  'Calle Mayor 1',
  'https://example.com/maps/@40.4,-3.7',
  'https://google.com.example.com/maps',
  'https://google.com@example.com/maps',
  'https://www.google.com/search?q=1,2',
])('parseMapsLink rejects %s', (text) => {
  expect(parseMapsLink(text)).toBeNull();
});

describe('getPlaceUrl', () => {
  const place = {
    venueName: 'Sol',
    address: null,
    lat: 0,
    lng: -3.7,
    mapsUrl: `${SEARCH_URL}Sol`,
  };

  test('prefers a pasted link to coordinates', () => {
    expect(getPlaceUrl({ ...place, mapsUrl: SHORT_URL })).toBe(SHORT_URL);
  });

  test('prefers coordinates to an address search', () => {
    expect(getPlaceUrl(place)).toBe(`${SEARCH_URL}0%2C-3.7`);
  });

  test('falls back to an address search', () => {
    expect(getPlaceUrl({ ...place, lat: null, lng: null, mapsUrl: null })).toBe(
      `${SEARCH_URL}Sol`,
    );
  });
});
