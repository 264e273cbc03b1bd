export const catalog = {
  search: 'Search the catalogue',
  megapixels: '%{megapixels} MP',
  sensor: { FF: 'Full frame', 'APS-C': 'APS-C', M43: 'Four Thirds', '1in': '1-inch' },
  fixedLens: 'Fixed lens',
  stabilised: 'Stabilised',
  noMatchTitle: 'Not in the catalogue',
  noMatchMessage: 'Try fewer words, such as “z8” or “24-70”, or enter it yourself.',
  createBlank: 'Enter it yourself',
};
