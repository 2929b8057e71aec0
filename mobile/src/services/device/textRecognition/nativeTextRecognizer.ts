import TextRecognition, { type TextLine } from '@react-native-ml-kit/text-recognition';

import type { TextRecognizer } from './TextRecognizer';

/** True when the vertical centre of `second` lies within `first`, and `second` does not overlap it horizontally. */
function isSameRow({ frame: first }: TextLine, { frame: second }: TextLine): boolean {
  if (!first || !second) return false;
  const isBeside = second.left >= first.left + first.width || first.left >= second.left + second.width;
  return isBeside && second.top + second.height / 2 < first.top + first.height;
}

/** Orders by position: ML Kit orders by block, and can split a row of a machine-readable zone at its fillers. */
async function recognizeText(imageUri: string): Promise<string> {
  const { blocks } = await TextRecognition.recognize(imageUri);
  const lines = blocks.flatMap((block) => block.lines);
  lines.sort((first, second) => (first.frame?.top ?? 0) - (second.frame?.top ?? 0));

  const rows: TextLine[][] = [];
  for (const line of lines) {
    const lastRow = rows.at(-1);
    if (lastRow?.every((rowLine) => isSameRow(rowLine, line))) lastRow.push(line);
    else rows.push([line]);
  }

  return rows
    .map((row) => row.sort((first, second) => (first.frame?.left ?? 0) - (second.frame?.left ?? 0)))
    .map((row) => row.map(({ text }) => text).join(' '))
    .join('\n');
}

export const nativeTextRecognizer: TextRecognizer = { recognizeText };
