import type { Engine } from '../chromium/engine';

const NO_MARGINS = { marginTop: 0, marginRight: 0, marginBottom: 0, marginLeft: 0 };
const WHEN_LOADED = `document.readyState === 'complete' || new Promise((resolve) => addEventListener('load', resolve))`;

/** Prints with scripts and the network on, as a phone does: the document's own policy must hold them off. */
export async function printPdf(engine: Engine, html: string): Promise<Uint8Array> {
  const { session, mainFrameId, close } = await engine.openPage('window');
  try {
    await session.send('Page.setDocumentContent', { frameId: mainFrameId, html });
    await session.send('Runtime.evaluate', { expression: WHEN_LOADED, awaitPromise: true });
    const options = { ...NO_MARGINS, preferCSSPageSize: true, printBackground: true };
    return Buffer.from((await session.send('Page.printToPDF', options)).data, 'base64');
  } finally {
    close();
  }
}
