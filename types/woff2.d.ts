/** Metro resolves an imported font to an asset. */
declare module '*.woff2' {
  const asset: string;
  export default asset;
}
