export interface Coordinates {
  lat: number;
  lng: number;
}

export interface Locator {
  /** Needs the `location` permission. Rejects if the phone cannot tell where it is. */
  current(): Promise<Coordinates>;
}

export interface Maps {
  /** Shows a labelled pin in the phone's maps app. Rejects if there is none. */
  open(place: Coordinates, label: string): Promise<void>;
}
