declare module '*.mp3' {
  /** What the bundler calls the file. A player takes it as its `uri`; nothing else should read it. */
  const asset: string;
  export default asset;
}
