export interface PickedFile {
  /** Opaque: on Android it is a `content://` URI without the file's name or extension. */
  uri: string;
  /** Null when the document provider does not report it, like `byteCount`. */
  fileName: string | null;
  byteCount: number | null;
}

export type PickResult =
  { status: 'picked'; file: PickedFile } | { status: 'cancelled' | 'denied' };

export interface FilePicker {
  /** Opens the system picker. Never rejects. */
  pickAudioFile(): Promise<PickResult>;
}
