export interface TextRecognizer {
  /** Recognises the text of an upright image on the device, and returns one line per printed row, from the top. */
  recognizeText: (imageUri: string) => Promise<string>;
}
