export const statistics = {
  title: 'Statistics',
  period: { label: 'Period', threeMonths: '3 months', twelveMonths: '12 months', allTime: 'All time' },
  empty: {
    title: 'Nothing to count yet',
    message: 'Log a session or import some photos, and your habits appear here.',
    periodTitle: 'Nothing in these months',
    periodMessage: 'Your sessions and photos are from another time.',
    photosTitle: 'Photos tell the rest',
    photosMessage: 'Import some from this period to see your ISO, focal lengths and best lenses.',
    showAllTime: 'Show all time',
  },
  keeperRate: {
    label: 'Keeper rate',
    detail: '%{keeperCount} of %{ratedCount} rated 4+',
    hint: 'Rate some photos to see it',
  },
  topLens: {
    label: 'Most-used lens',
    detail: 'in %{usedCount} of %{total}',
    hint: 'Add a lens to a session to see it',
  },
  months: {
    label: 'Sessions per month',
    showList: 'Show months as a list',
    showChart: 'Show months as a chart',
    showEarlier: 'Show earlier years',
    hint: 'Log a session to start this chart.',
  },
  iso: {
    label: 'ISO distribution',
    bin: 'ISO %{value}',
    hint: 'These photos record no ISO. Import originals from your camera to see it.',
  },
  focalLength: {
    label: 'Focal lengths',
    bin: '%{value} mm',
    caption: 'In mm, full-frame equivalent.',
    missing: {
      one: '1 photo is left out: its focal length or sensor size is unknown.',
      other: '%{count} photos are left out: their focal length or sensor size is unknown.',
    },
    hint: 'Import photos, and add their camera to your gear, to see your focal lengths.',
  },
  lensPhotos: {
    label: 'Lenses, by photos',
    hint: 'Import photos and add their lens to your gear to compare lenses.',
  },
  lensKeepers: {
    label: 'Keeper rate per lens',
    value: '%{rate} of %{ratedCount}',
    hint: 'Rate photos taken with your lenses to see which one delivers.',
  },
  showAllLenses: 'Show all %{count} lenses',
  example: 'Example',
};
