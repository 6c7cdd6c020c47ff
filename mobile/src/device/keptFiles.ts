/** A folder that outlasts the app's closing, unlike those that pickers and recorders write to. */
export interface KeptFiles {
  /** Copies a file in under `name`, and resolves with the copy's address. */
  keep(uri: string, name: string): Promise<string>;
  /** Each name with its address. An address holds only until the app closes. */
  list(): Promise<Record<string, string>>;
  remove(name: string): Promise<void>;
}
