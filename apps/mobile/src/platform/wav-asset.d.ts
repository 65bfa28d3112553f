declare module '*.wav' {
  /** Metro's handle for a bundled asset. */
  const assetModule: number;
  export default assetModule;
}
