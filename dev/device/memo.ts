/** One text that a stand-in keeps between runs of the app, in a browser or on a phone. */
export interface Memo {
  read(): Promise<string | null>;
  write(text: string): Promise<void>;
}
