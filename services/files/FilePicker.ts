export interface PickedFile {
  name: string;
  bytes: Uint8Array;
}

export interface FilePicker {
  /** Shows the system's file picker. A file larger than `maxBytes` is not read. */
  pickFile(maxBytes: number): Promise<PickedFile | 'cancelled' | 'tooLarge'>;
}
