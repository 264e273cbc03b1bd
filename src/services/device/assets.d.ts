// Metro resolves these extensions (`assetExts`) to asset IDs.
declare module '*.lite' {
  const assetId: number;
  export default assetId;
}

declare module '*.tflite' {
  const assetId: number;
  export default assetId;
}

declare module '*.jsondata' {
  const assetId: number;
  export default assetId;
}
