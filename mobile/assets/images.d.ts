/** Metro turns an imported picture into a handle that an image component can draw. */
declare module '*.png' {
  const handle: number;
  export default handle;
}
