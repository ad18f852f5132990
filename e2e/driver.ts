/** What a scenario can do with the app, in English. Chromium, Jest and Detox each have one of these. */
export interface Driver {
  /** Presses what has exactly this text or accessible name. Of several, the last. */
  tap(label: string): Promise<void>;
  /** Replaces the text of the input with this label. Of several, the last. */
  type(label: string, text: string): Promise<void>;
  /** Waits for text that contains this. */
  see(text: string): Promise<void>;
  /** Waits until no text contains this. */
  notSee(text: string): Promise<void>;
  /** Holds a barcode before the camera, and opens the scanner by tapping `opener`. */
  scan(opener: string, code: string): Promise<void>;
  /** Puts the device at a position, which it then finds with good accuracy. */
  standAt(position: { lat: number; lng: number }): Promise<void>;
  /** Taps `opener`, and picks a file with this text in the system's chooser. */
  chooseFile(opener: string, name: string, text: string): Promise<void>;
  setOffline(isOffline: boolean): Promise<void>;
  /** Closes the app and opens it again, on Home. */
  restart(): Promise<void>;
}
