// CodeMirror's own highlighter parses in slices of 100 ms, and colours a line only once it has parsed all of it.
// Minified files are one line of megabytes, so this parses between frames, and only as far as the screen.
import { RangeSetBuilder, type Extension } from '@codemirror/state';
import { Decoration, ViewPlugin, type EditorView, type ViewUpdate } from '@codemirror/view';
import { Tree, TreeFragment, type Parser, type PartialParse } from '@lezer/common';
import { parser as css } from '@lezer/css';
import { classHighlighter, highlightTree } from '@lezer/highlight';
import { configureNesting, parser as html } from '@lezer/html';
import { parser as js } from '@lezer/javascript';
import type { CodeLanguage } from '~/types/code-viewer';

const SLICE_MS = 8;
/** Characters parsed beyond the screen, so that scrolling meets coloured text. */
const PARSE_AHEAD = 30_000;

const embedded = configureNesting([
  {
    tag: 'script',
    attrs: ({ type = '' }) => /json|importmap/i.test(type),
    parser: js.configure({ top: 'SingleExpression' }),
  },
  { tag: 'script', attrs: ({ type }) => !type || /script|module/i.test(type), parser: js },
  { tag: 'style', parser: css },
]);
const PARSERS: Record<CodeLanguage, Parser> = { css, js, html: html.configure({ wrap: embedded }) };

class Colours {
  decorations = Decoration.none;
  private tree = Tree.empty;
  private drawnTree = Tree.empty;
  private parsedTo = 0;
  private timer: number | undefined;

  constructor(
    private view: EditorView,
    private text: string,
    private parser: Parser,
  ) {
    this.parseFurther();
  }

  update({ viewportChanged }: ViewUpdate): void {
    if (!viewportChanged && this.drawnTree === this.tree) return;
    const marks = new RangeSetBuilder<Decoration>();
    const add = (from: number, to: number, name: string): void => marks.add(from, to, Decoration.mark({ class: name }));
    for (const { from, to } of this.view.visibleRanges) highlightTree(this.tree, classHighlighter, add, from, to);
    this.decorations = marks.finish();
    this.drawnTree = this.tree;
    this.parseFurther();
  }

  destroy(): void {
    clearTimeout(this.timer);
  }

  private parseFurther(): void {
    const shownTo = this.view.visibleRanges.at(-1)?.to ?? 0;
    if (this.timer || this.parsedTo >= Math.min(shownTo + PARSE_AHEAD / 2, this.text.length)) return;
    this.parsedTo = Math.min(shownTo + PARSE_AHEAD, this.text.length);
    const parse = this.parser.startParse(this.text, TreeFragment.addTree(this.tree, [], true));
    parse.stopAt(this.parsedTo);
    this.advanceSoon(parse);
  }

  private advanceSoon(parse: PartialParse): void {
    this.timer = window.setTimeout(() => {
      const end = performance.now() + SLICE_MS;
      let tree: Tree | null = null;
      while (!tree && performance.now() < end) tree = parse.advance();
      if (!tree) return this.advanceSoon(parse);
      this.tree = tree;
      this.timer = undefined;
      this.view.dispatch();
    });
  }
}

export function colours(text: string, language: CodeLanguage): Extension {
  return ViewPlugin.define((view) => new Colours(view, text, PARSERS[language]), {
    decorations: ({ decorations }) => decorations,
  });
}
