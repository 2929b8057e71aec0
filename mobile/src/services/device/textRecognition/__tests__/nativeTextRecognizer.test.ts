import TextRecognition from '@react-native-ml-kit/text-recognition';

import { nativeTextRecognizer } from '../nativeTextRecognizer';

jest.mock('@react-native-ml-kit/text-recognition', () => ({ recognize: jest.fn() }));

function createBlock(text, left, top) {
  return { lines: [{ text, frame: { left, top, width: 100, height: 20 } }] };
}

it('orders the lines of separate blocks from the top', async () => {
  TextRecognition.recognize.mockResolvedValue({ blocks: [createBlock('SECOND', 0, 30), createBlock('FIRST', 0, 0)] });

  expect(await nativeTextRecognizer.recognizeText('file:///photo.jpg')).toBe('FIRST\nSECOND');
});

it('joins the fragments of one row from the left', async () => {
  TextRecognition.recognize.mockResolvedValue({ blocks: [createBlock('<<<', 110, 0), createBlock('P<TUR', 0, 2)] });

  expect(await nativeTextRecognizer.recognizeText('file:///photo.jpg')).toBe('P<TUR <<<');
});

it('keeps tilted rows apart although their frames overlap', async () => {
  TextRecognition.recognize.mockResolvedValue({ blocks: [createBlock('FIRST', 0, 0), createBlock('SECOND', 0, 8)] });

  expect(await nativeTextRecognizer.recognizeText('file:///photo.jpg')).toBe('FIRST\nSECOND');
});
