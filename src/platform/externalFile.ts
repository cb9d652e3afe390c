/** A file outside the app's storage. Its size is known before any byte is read. */
export interface ExternalFile {
  name: string;
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
}
