export interface MediaStore {
  /** Copies the file at `uri` into permanent storage and resolves to its key. */
  put(uri: string): Promise<string>;
  /** Resolves to a displayable URI, or to null when the file is not on this device. */
  get(key: string): Promise<string | null>;
  /** Resolves even when the file does not exist. */
  remove(key: string): Promise<void>;
  removeAll(): Promise<void>;
  getUsedBytes(): Promise<number>;
}
