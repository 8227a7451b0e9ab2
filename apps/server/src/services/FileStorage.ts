/** Private storage. A key is a relative path with `/` separators. */
export interface FileStorage {
  /** Replaces the file atomically. */
  writeFile(key: string, content: Buffer): Promise<void>;
  /** Resolves to null if the file does not exist. */
  readFile(key: string): Promise<Buffer | null>;
  /** Deletes the file, or the directory tree, at key. Succeeds if there is none. */
  deletePath(key: string): Promise<void>;
}
