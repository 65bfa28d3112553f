declare module '*.db' {
  /** Metro's handle for a bundled asset. */
  const assetModule: number;
  export default assetModule;
}
