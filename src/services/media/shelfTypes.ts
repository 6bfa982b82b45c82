// ─── Interface: where a device keeps the signed-in user's files ──────────────

export interface FileShelf {
  /** Opens what a picker, a recorder or a share gave, without reading it into memory on a phone. */
  open(uri: string, mime: string): Promise<Blob>;
  /** Frees the temporary copy that a picker or a recorder made, and never an original. */
  release(uri: string): void;
  /** `path` is made of ids. A phone tells a file's type by its ending. */
  put(path: string, blob: Blob): Promise<void>;
  get(path: string): Promise<Blob | undefined>;
  /** For an image or a player. */
  uriOf(path: string): Promise<string | undefined>;
  remove(path: string): Promise<void>;
  /** Removes every user's files but this one's. */
  wipe(exceptUserId?: string): Promise<void>;
}
