export interface PickedFile {
  name: string;
  sizeBytes: number;
  /** `onProgress` receives the fraction read so far, from 0 to 1. */
  readBytes(onProgress?: (fraction: number) => void): Promise<Uint8Array>;
}

export interface OutputFile {
  /** An ASCII file name with its extension. */
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

export interface FileAccess {
  /** Opens the system file picker. Resolves with null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Opens the system save dialog. Resolves with false when the user cancels. */
  saveFile(file: OutputFile): Promise<boolean>;
  /**
   * Opens the share sheet. Resolves with true when the system confirms the share. Android can
   * report a completed share as cancelled, so false does not prove that nothing was shared.
   */
  shareFile(file: OutputFile): Promise<boolean>;
  shareText(text: string): Promise<void>;
  /** Deletes the cached copies of picked, saved and shared files. */
  deleteTemporaryFiles(): Promise<void>;
}
