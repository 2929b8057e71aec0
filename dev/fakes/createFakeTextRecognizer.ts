import type { TextRecognizer } from '@qafila/mobile/src/services/device/textRecognition/TextRecognizer';

export interface FakeTextRecognizer extends TextRecognizer {
  /** Sets the result for the next image. Any other image has no text. */
  setNextText: (text: string) => void;
}

export function createFakeTextRecognizer(): FakeTextRecognizer {
  let nextText = '';
  return {
    setNextText: (text) => void (nextText = text),
    async recognizeText() {
      const text = nextText;
      nextText = '';
      return text;
    },
  };
}
