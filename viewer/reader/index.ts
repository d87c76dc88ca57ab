// The reader, inside its web view. types/reader.ts lists all that it hears and says.
import type { ReaderCommand, ReaderState } from '~/types/reader';
import { connect } from '../connect';
import { find, stepMatch } from './find';
import { headingsOf } from './headings';
import { drawHighlights, forgetHighlights, showHighlight } from './highlights';
import { showIntro, startArticle } from './page';
import { preparePictures, showPicture } from './pictures';
import { holdPosition, openAt, setBars } from './position';
import { post } from './post';
import { onTap } from './taps';
import './reader.css';

let state: ReaderState;
/** Set between the first screens of an article and the rest. */
let finishOpening: (() => void) | undefined;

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

function open(): void {
  setBars(state.bars);
  setTypeface(state.typeface);
  showIntro(state.intro);
  const addRest = startArticle(state.article);
  preparePictures(state.pictureSizes);
  finishOpening = () => {
    finishOpening = undefined;
    addRest();
    decorate(state);
    openAt(state.search.query ? 0 : state.opening);
    find(state.search, true);
  };
  if (state.opening || state.search.query) finishOpening();
  else requestAnimationFrame(() => setTimeout(() => finishOpening?.()));
  document.addEventListener('click', (event) => onTap(event, state.article));
}

function change(changed: Partial<ReaderState>): void {
  const { article, intro, typeface, pictureSizes, bars, search } = changed;
  const restore = article || intro || typeface || pictureSizes ? holdPosition() : undefined;
  if (bars) setBars(bars);
  if (typeface) setTypeface(typeface);
  if (intro) showIntro(intro);
  if (article) startArticle(article)();
  decorate(changed);
  restore?.();
  if (article || search) find(state.search, Boolean(search));
}

connect<ReaderState, ReaderCommand>({
  update(changed, all) {
    finishOpening?.();
    const isOpen = Boolean(state);
    state = all;
    if (isOpen) change(changed);
    else open();
  },
  run(command) {
    finishOpening?.();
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
