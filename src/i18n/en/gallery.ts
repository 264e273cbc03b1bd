export const gallery = {
  import: 'Import photos',
  undated: 'No date',
  photoCount: { one: '1 photo', other: '%{count} photos' },
  cellLabel: 'Photo, %{description}',
  empty: {
    title: 'Find your keepers',
    message: 'Import a shoot, rate it, and see which gear and settings gave you the best frames.',
  },
  locked: {
    title: 'Learn from every shoot',
    message:
      'The Pro gallery imports whole shoots, keeps each photo’s settings and gear, and filters by rating or lens.',
    unlock: 'Unlock the gallery',
    readPhoto: 'Read a photo’s settings for free',
    unattached: {
      one: '1 photo you added is in no session and still uses storage.',
      other: '%{count} photos you added are in no session and still use storage.',
    },
  },
  filter: {
    rating: 'Rating',
    unrated: 'Not rated',
    topRating: '5 stars',
    minimumRating: { one: '1 star and up', other: '%{count} stars and up' },
    gear: 'Gear',
    clear: 'Clear filters',
    emptyTitle: 'No photos match',
    emptyMessage: 'Try a lower rating or other gear.',
  },
  selection: {
    start: 'Select',
    end: 'Stop selecting',
    count: '%{count} selected',
    attach: 'Add selected photos to a session',
    delete: 'Delete selected photos',
  },
};
