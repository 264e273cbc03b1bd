import { Asset } from 'expo-asset';

/** An asset ID is not a readable URL in an Android release build; `downloadAsync` copies it out of the APK. */
export async function getAssetFileUri(assetId: number): Promise<string> {
  const { localUri } = await Asset.fromModule(assetId).downloadAsync();
  if (localUri === null) throw new Error(`Asset ${assetId} has no localUri after downloadAsync`);
  return localUri;
}
