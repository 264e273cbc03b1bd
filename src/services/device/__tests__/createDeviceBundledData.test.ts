import { createDeviceBundledData } from '../createDeviceBundledData';

const mockDownloadAsync = jest.fn();

jest.mock('expo-asset', () => ({ Asset: { fromModule: () => ({ downloadAsync: mockDownloadAsync }) } }));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri: string) => ({ text: async () => JSON.stringify([{ id: uri }]) })),
}));

it('parses the local copy of the asset', async () => {
  mockDownloadAsync.mockResolvedValue({ localUri: 'file:///cache/catalog.jsondata' });
  expect(await createDeviceBundledData().readCatalog()).toEqual([{ id: 'file:///cache/catalog.jsondata' }]);
});

it('rejects when the asset has no local copy', async () => {
  mockDownloadAsync.mockResolvedValue({ localUri: null });
  await expect(createDeviceBundledData().readCityTable()).rejects.toThrow('has no localUri');
});
