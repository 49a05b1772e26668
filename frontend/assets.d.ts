/** Metro turns an imported asset into a handle. */
declare module '*.png' {
  const asset: number;
  export default asset;
}
