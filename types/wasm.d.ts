/** Metro bundles `.wasm` files as assets; `Asset.fromModule` gives the URL. */
declare module '*.wasm' {
  const assetModule: number | string;
  export default assetModule;
}
