import TurndownService from 'turndown';
import type { Article } from '~/types/article';
import { wholePage, type Selection } from '../article/selection';
import { buildTree, type ArticleTree } from './tree';

export type WrittenArticle = Pick<Article, 'articleText' | 'articleMarkdown' | 'pageText' | 'wordCount'> &
  Pick<ArticleTree, 'includes'>;

const BLOCK = /^(P|DIV|H[1-6]|LI|TR|PRE|BLOCKQUOTE|SECTION|ARTICLE|FIGCAPTION|DT|DD|HEADER|FOOTER|NAV)$/;

function plainText(node: Node): string {
  if (node.nodeType === Node.TEXT_NODE) return node.nodeValue?.replace(/\s+/g, ' ') ?? '';
  const inner = Array.from(node.childNodes, plainText).join('');
  return BLOCK.test(node.nodeName) ? `\n\n${inner}\n\n` : inner;
}

function textOf(title: string, tree: ArticleTree): string {
  return `${title}\n\n${plainText(tree.root)}`.replace(/\s*\n\n\s*/g, '\n\n').trim();
}

/** Writes the selected parts of the page as plain text and Markdown, both from one cleaned tree. */
export function writeArticle(selection: Selection): WrittenArticle {
  const tree = buildTree(selection);
  const articleText = textOf(selection.title, tree);
  const turndown = new TurndownService({ headingStyle: 'atx', codeBlockStyle: 'fenced' });
  let wordCount = 0;
  for (const { isWordLike } of new Intl.Segmenter(undefined, { granularity: 'word' }).segment(articleText)) {
    if (isWordLike) wordCount++;
  }
  return {
    articleText,
    articleMarkdown: `# ${turndown.escape(selection.title)}\n\n${turndown.turndown(tree.root)}`,
    pageText: selection.found ? textOf(selection.title, buildTree(wholePage(selection))) : '',
    wordCount,
    includes: tree.includes,
  };
}
