// Metro resolves an asset import to a numeric module id.
declare module '*.ttf' {
  const assetId: number;
  export default assetId;
}
declare module '*.m4a' {
  const assetId: number;
  export default assetId;
}
declare module '*.wav' {
  const assetId: number;
  export default assetId;
}
declare module '*.png' {
  const assetId: number;
  export default assetId;
}
