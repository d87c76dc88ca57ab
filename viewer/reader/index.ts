// The reader, inside its web view. types/reader.ts lists all that it hears and says.
import type { ReaderCommand, ReaderState } from '~/types/reader';
import { connect } from '../connect';
import { find, stepMatch } from './find';
import { headingsOf } from './headings';
import { drawHighlights, forgetHighlights, showHighlight } from './highlights';
import { showArticle, showIntro } from './page';
import { preparePictures, showPicture } from './pictures';
import { holdPosition, openAt, setBars } from './position';
import { post } from './post';
import { onTap } from './taps';
import './reader.css';

/** More text than a screen shows. */
const FIRST_SCREEN_LETTERS = 6000;

let state: ReaderState;
/** While it opens, only the start of the article shows. */
let stage: 'empty' | 'opening' | 'open' = 'empty';

function setTypeface({ size, serif, lineHeight }: ReaderState['typeface']): void {
  document.body.style.fontSize = `${size}px`;
  document.body.style.setProperty('--line-height', String(lineHeight));
  document.body.classList.toggle('serif', serif);
}

function decorate(changed: Partial<ReaderState>): void {
  if (changed.article) forgetHighlights();
  if (changed.article || changed.pictureSizes) preparePictures(state.pictureSizes);
  if (changed.article || changed.highlights) drawHighlights(state.highlights);
  if ((changed.article || changed.listsHeadings) && state.listsHeadings) {
    post({ type: 'headings', headings: headingsOf(state.article.markdown) });
  }
}

function layOut({ bars, typeface, intro, article }: Partial<ReaderState>): void {
  if (bars) setBars(bars);
  if (typeface) setTypeface(typeface);
  if (intro) showIntro(intro);
  if (article) showArticle(article);
}

function finishOpening(): void {
  stage = 'open';
  layOut(state);
  decorate(state);
  openAt(state.search.query ? 0 : state.opening);
  find(state.search, true);
}

function open(): void {
  stage = 'opening';
  // This view may replace one whose process ended, and has none of its pictures.
  post({ type: 'wantPictures', addresses: [] });
  document.addEventListener('click', (event) => onTap(event, state.article));
  if (state.opening || state.search.query) return finishOpening();
  layOut({ ...state, article: { ...state.article, text: state.article.text.slice(0, FIRST_SCREEN_LETTERS) } });
  preparePictures(state.pictureSizes);
  requestAnimationFrame(() => setTimeout(finishOpening));
}

function change(changed: Partial<ReaderState>): void {
  const { article, intro, typeface, pictureSizes, search } = changed;
  const restore = article || intro || typeface || pictureSizes ? holdPosition() : undefined;
  layOut(changed);
  decorate(changed);
  restore?.();
  if (article || search) find(state.search, Boolean(search));
}

// Otherwise the text would be laid out twice: without its font, and with it.
for (const font of document.fonts) void font.load();

connect<ReaderState, ReaderCommand>({
  update(changed, all) {
    state = all;
    if (stage === 'empty') open();
    else if (stage === 'open') change(changed);
  },
  run(command) {
    switch (command.type) {
      case 'picture':
        return showPicture(command.src, command.uri);
      case 'stepMatch':
        return stepMatch(command.by);
      case 'showHeading':
        return headingsOf(state.article.markdown)[command.index]?.show();
      case 'showHighlight':
        return showHighlight(command.id);
      case 'clearSelection':
        return document.getSelection()?.removeAllRanges();
    }
  },
});
