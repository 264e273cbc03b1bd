export const locations = {
  title: 'Places',
  choose: 'Choose a place',
  search: {
    placeholder: 'City or coordinates',
    hint: 'Search works offline. For an exact spot, paste a map link or coordinates such as 64.2559, -21.1299.',
    emptyTitle: 'No city found',
    emptyMessage: 'Try the nearest larger town, or paste the coordinates of your spot.',
    timeZone: 'Time zone: %{zone}',
    cities: 'Cities',
    credit: 'Cities from GeoNames',
  },
  device: {
    title: 'My position',
    explanation: 'For sun times and the forecast. Approximate is enough.',
    locating: 'Finding your position…',
    refusedTitle: 'Location is off',
    refusedMessage: 'Search for a place instead.',
    settingsFailed: 'Couldn’t open your phone’s settings.',
    failure: {
      timeout: 'Finding your position took too long. Try again outdoors, or choose a place.',
      unavailable: 'Your position is not available. Check that location is switched on, or choose a place.',
    },
  },
  prompt: {
    title: 'Where are you shooting?',
    message:
      'Fieldstop works out sunrise, golden hour and the Moon from your position, on your phone. For the forecast it sends only a position rounded to about 1 km.',
    useDevice: 'Use my position',
  },
  saved: {
    title: 'Saved places',
    edit: 'Edit %{name}',
    deleted: 'Place deleted',
  },
  editor: {
    addTitle: 'New place',
    editTitle: 'Edit place',
    name: 'Name',
    coordinates: 'Coordinates',
    coordinatesHint: 'Decimal degrees, degrees with minutes and seconds, or a map link.',
    timeZone: 'Time zone',
    timeZoneHint: 'It is %{time} there now. Near a border, check that this is right.',
    save: 'Save place',
    delete: 'Delete place',
  },
  coordinatesError: {
    format: 'Enter a latitude and a longitude, such as 64.2559, -21.1299 or 64°15′21″N 21°07′48″W.',
    minutesRange: 'Minutes and seconds must be below 60.',
    latitudeRange: 'The latitude comes first and must be between -90 and 90.',
    longitudeRange: 'The longitude must be between -180 and 180.',
  },
  timeZones: {
    placeholder: 'City or time zone',
    empty: 'No time zone found. Try a large city in it.',
  },
};
