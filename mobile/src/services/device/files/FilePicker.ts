export interface PickedFile {
  uri: string;
  name: string;
  /** As the system reports it. The server decides the type from the content. */
  mimeType: string;
}

/** Both functions return a copy in the app's cache directory, or null when the user cancels. */
export interface FilePicker {
  /** Opens the system's photo picker, which needs no permission, and returns the image's URI. */
  pickImage: () => Promise<string | null>;
  pickDocument: (mimeTypes: readonly string[]) => Promise<PickedFile | null>;
}
