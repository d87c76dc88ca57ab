// The code viewer: read-only CodeMirror, which draws only what is on screen, even of one long line.
import { Compartment, EditorState, type Extension } from '@codemirror/state';
import { EditorView, highlightSpecialChars, lineNumbers } from '@codemirror/view';
import type { CodeCommand, CodeEvent, CodeState } from '~/types/code-viewer';
import { connect, postToApp } from '../connect';
import './code.css';
import { colours } from './colours';
import { findMatches, matchMarks, stepMatch } from './find';
import { prettyPrint } from './pretty';

const FONT_SIZE = 13;
const LONG_LINE = 2000;

const post: (event: CodeEvent) => void = postToApp;
const view = new EditorView({ parent: document.body });
const layout = new Compartment();
let text = '';

function layoutOf({ wrap, fontScale }: CodeState): Extension {
  const size = EditorView.editorAttributes.of({ style: `font-size: ${FONT_SIZE * fontScale}px` });
  return wrap ? [size, EditorView.lineWrapping] : size;
}

function show(state: CodeState): void {
  const { code, language, pretty } = state;
  const formatted = pretty ? prettyPrint(code, language) : code;
  // CodeMirror counts any line break as one character.
  text = (formatted ?? code).replace(/\r\n?/g, '\n');
  const extensions = [
    EditorState.readOnly.of(true),
    EditorView.editable.of(false),
    EditorView.contentAttributes.of({ 'aria-label': language.toUpperCase(), tabindex: '0' }),
    lineNumbers(),
    highlightSpecialChars(),
    layout.of(layoutOf(state)),
    colours(text, language),
    matchMarks,
  ];
  view.setState(EditorState.create({ doc: text, extensions }));
  view.scrollDOM.scrollTo(0, 0);
  post({ type: 'shown', pretty, failed: formatted === null, lines: view.state.doc.lines });
}

/** Keeps the top line on screen: its start, or deep in a minified line the very place. */
function layOut(state: CodeState): void {
  const first = view.posAtCoords({ x: 0, y: 0 }, false);
  const { from } = view.state.doc.lineAt(first);
  const top = first - from > LONG_LINE ? first : from;
  const place = EditorView.scrollIntoView(top, { y: 'start', yMargin: view.documentPadding.top });
  view.dispatch({ selection: { anchor: top }, effects: [layout.reconfigure(layoutOf(state)), place] });
}

/** The app's header folds as the user scrolls, and not at a jump to a match. */
let isByHand = false;
for (const type of ['touchmove', 'wheel']) addEventListener(type, () => (isByHand = true), { passive: true });
view.scrollDOM.addEventListener('scroll', () => {
  const { scrollTop, scrollHeight, clientHeight } = view.scrollDOM;
  if (isByHand || !scrollTop) post({ type: 'scroll', offset: scrollTop, range: scrollHeight - clientHeight });
});

connect<CodeState, CodeCommand>({
  update(changed, state) {
    isByHand = false;
    const isNewText = 'code' in changed || 'pretty' in changed;
    if (isNewText) show(state);
    else if ('wrap' in changed || 'fontScale' in changed) layOut(state);
    if (isNewText || 'find' in changed) post({ type: 'matches', ...findMatches(view, text, state.find) });
  },
  run({ step }) {
    isByHand = false;
    post({ type: 'matches', ...stepMatch(view, step) });
  },
});
