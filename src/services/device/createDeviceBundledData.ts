import { File } from 'expo-file-system';

import catalogAssetId from '@/data/assets/catalog.jsondata';
import citiesAssetId from '@/data/assets/cities.jsondata';

import type { BundledData } from '../BundledData';
import { getAssetFileUri } from './getAssetFileUri';

async function readJsonAsset<Value>(assetId: number): Promise<Value> {
  return JSON.parse(await new File(await getAssetFileUri(assetId)).text()) as Value;
}

/** Reads the asset copies that `scripts/createMetroConfig.js` makes of the JSON files. */
export function createDeviceBundledData(): BundledData {
  return {
    readCatalog: () => readJsonAsset(catalogAssetId),
    readCityTable: () => readJsonAsset(citiesAssetId),
  };
}
