import type { Page } from 'playwright-core';

/** The document of the reader that is in front. */
export const readerOf = ({ page }: { page: Page }) =>
  page.locator('iframe[title=Article]').filter({ visible: true }).contentFrame();

/** A script that selects from the first `from` in the article to the end of the next `to`. */
export const selecting = (from: string, to = from) => `{
  const walker = document.createTreeWalker(document.querySelector('article'), NodeFilter.SHOW_TEXT);
  const next = (text) => {
    while (!walker.currentNode.data?.includes(text)) if (!walker.nextNode()) throw new Error('Not shown: ' + text);
    return [walker.currentNode, walker.currentNode.data.indexOf(text)];
  };
  const [start, [node, offset]] = [next(${JSON.stringify(from)}), next(${JSON.stringify(to)})];
  getSelection().setBaseAndExtent(...start, node, offset + ${to.length});
}`;

export async function selectInReader(app: { page: Page }, from: string, to?: string) {
  const passage = readerOf(app).getByText(from).first();
  const frame = await (await passage.elementHandle())?.ownerFrame();
  await frame?.evaluate(selecting(from, to));
}
