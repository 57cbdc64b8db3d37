export interface FilePicker {
  /** Shows the system's file picker and reads the file, unless it is larger than `maxBytes`. */
  pickFile(maxBytes: number): Promise<Uint8Array | 'cancelled' | 'tooLarge'>;
}
