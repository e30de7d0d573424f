import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { useState } from 'react';
import { Platform } from 'react-native';
import MapView from 'react-native-maps';
import { VenueEditor } from '@/components/venue/VenueEditor';
import { VenueSection } from '@/components/venue/VenueSection';
import { EMPTY_LOCATION } from '@/domain/venue/location';
import { getAppConfig } from '@/lib/firebase/client';
import { renderWithUi } from '@/tests/support/renderWithUi';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('@/lib/firebase/client', () => ({ getAppConfig: jest.fn() }));

const VENUE = {
  ...EMPTY_LOCATION,
  venueName: 'Sol & Sombra',
  address: 'Peñalver 3',
};
const PINNED_VENUE = { ...VENUE, lat: 40.4, lng: -3.7 };
const SEARCH_URL = 'https://www.google.com/maps/search/?api=1&query=';

const onChange = jest.fn();

function EditorHost({ initialVenue }) {
  const [venue, setVenue] = useState(initialVenue);
  return (
    <VenueEditor
      value={venue}
      onChange={(value) => {
        setVenue(value);
        onChange(value);
      }}
      shouldShowErrors
    />
  );
}

function queryMapViews() {
  return screen.UNSAFE_queryAllByType(MapView);
}

function pressButton(name) {
  return userEvent.press(screen.getByRole('button', { name }));
}

beforeEach(() => {
  jest.clearAllMocks();
  getAppConfig.mockReturnValue({ hasAndroidMapsKey: true });
});

describe('VenueSection', () => {
  test('centers the map on the coordinates', async () => {
    await renderWithUi(<VenueSection event={PINNED_VENUE} />);
    expect(queryMapViews()[0].props.region).toMatchObject({
      latitude: 40.4,
      longitude: -3.7,
    });
  });

  test('has no map without coordinates', async () => {
    await renderWithUi(<VenueSection event={VENUE} />);
    expect(queryMapViews()).toHaveLength(0);
  });

  test('without an Android key, only iOS has a map', async () => {
    getAppConfig.mockReturnValue({ hasAndroidMapsKey: false });
    await renderWithUi(<VenueSection event={PINNED_VENUE} />);
    expect(queryMapViews()).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
  });

  test('the link button works without a key', async () => {
    getAppConfig.mockReturnValue({ hasAndroidMapsKey: false });
    await renderWithUi(<VenueSection event={PINNED_VENUE} />);
    await pressButton('Open in Maps');
    expect(openURL).toHaveBeenCalledWith(`${SEARCH_URL}40.4%2C-3.7`);
  });
});

describe('VenueEditor', () => {
  test('"Find on map" stores and opens the encoded search link', async () => {
    const expectedUrl = `${SEARCH_URL}Sol%20%26%20Sombra%2C%20Pe%C3%B1alver%203`;
    await renderWithUi(<EditorHost initialVenue={VENUE} />);
    await pressButton('Find on map');
    expect(onChange).toHaveBeenLastCalledWith({
      ...VENUE,
      mapsUrl: expectedUrl,
    });
    expect(openURL).toHaveBeenCalledWith(expectedUrl);
  });

  test('a dropped pin replaces a pasted link', async () => {
    await renderWithUi(
      <EditorHost
        initialVenue={{ ...VENUE, mapsUrl: 'https://maps.app.goo.gl/abc' }}
      />,
    );
    await pressButton('Drop a pin');
    fireEvent(queryMapViews()[0], 'press', {
      nativeEvent: { coordinate: { latitude: 40.4, longitude: -3.7 } },
    });
    await pressButton('Use this spot');
    expect(onChange).toHaveBeenLastCalledWith(PINNED_VENUE);
  });

  test('a changed address clears the pin and says so', async () => {
    await renderWithUi(<EditorHost initialVenue={PINNED_VENUE} />);
    fireEvent.changeText(screen.getByLabelText('Address'), 'Mayor 1');
    expect(onChange).toHaveBeenLastCalledWith({ ...VENUE, address: 'Mayor 1' });
    expect(
      screen.getByText(/earlier map link or pin was removed/),
    ).toBeOnTheScreen();
  });

  test('an address typed after the pin clears it only when changed again', async () => {
    await renderWithUi(
      <EditorHost initialVenue={{ ...PINNED_VENUE, address: null }} />,
    );
    await userEvent.type(screen.getByLabelText('Address'), 'Sol 1');
    expect(onChange).toHaveBeenLastCalledWith({
      ...PINNED_VENUE,
      address: 'Sol 1',
    });
    await userEvent.type(screen.getByLabelText('Address'), '0');
    expect(onChange).toHaveBeenLastCalledWith({ ...VENUE, address: 'Sol 10' });
  });

  test('a cleared pin can be restored', async () => {
    await renderWithUi(<EditorHost initialVenue={PINNED_VENUE} />);
    fireEvent.changeText(screen.getByLabelText('Address'), 'Peñalver 3B');
    await pressButton(/put it back$/);
    expect(onChange).toHaveBeenLastCalledWith({
      ...PINNED_VENUE,
      address: 'Peñalver 3B',
    });
  });

  test('a Maps link pasted into the address moves to its own field', async () => {
    const mapsUrl = 'https://maps.google.com/?q=40.4,-3.7';
    await renderWithUi(<EditorHost initialVenue={VENUE} />);
    fireEvent.changeText(
      screen.getByLabelText('Address'),
      `Peñalver 3 ${mapsUrl}`,
    );
    expect(onChange).toHaveBeenLastCalledWith({ ...PINNED_VENUE, mapsUrl });
  });
});
