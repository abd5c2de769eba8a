import { toByteArray } from 'base64-js';
import { FileSystem } from 'react-native-file-access';

import { newId } from '../../Models/Id';
import { PAPER } from '../../Models/Report';
import { takingTurns } from '../../Models/Turns';
import type { PdfPort } from './PdfPort';

/** The library has one web view, which a cancelled export may still be using. */
const inTurn = takingTurns();

async function print(html: string): Promise<Uint8Array> {
  const { generatePDF } = await import('react-native-html-to-pdf');
  const { filePath } = await generatePDF({
    html,
    fileName: newId(),
    width: PAPER.width,
    height: PAPER.height,
    // Only iOS reads these two, and its paper is cream by default. Android takes its margin from the page's CSS.
    padding: PAPER.margin,
    bgColor: '#FFFFFF',
  });
  try {
    return toByteArray(await FileSystem.readFile(filePath, 'base64'));
  } finally {
    await FileSystem.unlink(filePath);
  }
}

export const pdf: PdfPort = { render: (_report, asHtml) => inTurn(() => print(asHtml())) };
