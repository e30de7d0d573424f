export const venue = {
  title: 'Where',
  venueName: 'Venue name',
  venueNamePlaceholder: 'E.g. Casa Lucio',
  address: 'Address',
  addressPlaceholder: 'Street, number and town',
  findOnMap: 'Find on map',
  checkOnMap: 'Check on map',
  needsAddress: 'Type the venue name or the address first.',
  linkReady: 'Map link ready',
  openMap: 'Open in Maps',
  openFailed: 'No app on this device could open the link.',
  copyAddress: 'Copy the address',
  unnamed: 'Marked on the map',
  map: 'Map of the venue',
  exactLocation: 'Mark the exact spot',
  link: {
    label: 'Google Maps link',
    hint: 'In Google Maps, open the venue, tap Share and paste the link here.',
    recognized: 'The map button will open this venue.',
    unrecognized:
      'This isn’t a Google Maps link. The map button will open it as it is.',
  },
  pin: {
    drop: 'Drop a pin',
    move: 'Move the pin',
    remove: 'Remove the pin',
    dropped: 'Pin on the map',
    hint: 'Zoom in and tap the entrance. Tap again to move the pin.',
    confirm: 'Use this spot',
  },
  cleared: {
    message:
      'The venue changed, so the earlier map link or pin was removed. The map now follows what you typed.',
    restore: 'Same venue: put it back',
  },
};
