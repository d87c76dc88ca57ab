// Writes a page's markup again with nothing that runs or requests. A page can forge its markup, so none is passed on:
// every `<` of the result opens a tag that was written here, however a browser comes to parse it.
import { parseWebUrl } from '~/lib/address/parse-url';
import type { Steps } from '~/lib/async/steps';
import { escapeText, unescapeText, VOID_ELEMENT } from '~/lib/text/html';
import { MARKS } from '~/types/snapshot-marks';
import { writeStartTag, type Place } from './attributes';
import { mapOutput, type Output } from './output';
import type { PageFiles } from './page-files';
import { tokensOf, type StartTag, type Token } from './tokens';

const PLAIN_NAME = /^[a-z][^\s"'<>/=]*$/;
const MAX_FRAME_DEPTH = 10;
/** Stands where an element was, since `:nth-child` and `+` count it. */
const PLACEHOLDER = '<template></template>';

/** `head` is markup of our own, which comes before all of the page's. */
export function* writeDocument(markup: string, head: string, files: PageFiles, start: Place): Steps<Output[]> {
  const place = { ...start };
  const tokens = tokensOf(markup);
  const output: Output[] = [];
  let [hasHead, hasBase, svgDepth] = [false, false, 0];

  function* readContent(name: string): Steps<string> {
    let content = '';
    for (
      let token = tokens.next().value;
      token && (token.type !== 'end' || token.name !== name);
      token = tokens.next().value
    ) {
      if (token.type === 'text') content += token.text;
      yield;
    }
    return content;
  }

  function styleElement({ attributes }: StartTag, css: Output): Output {
    const kept = new Map([...attributes].filter(([key]) => /^(id|class|media|title|type)$/.test(key)));
    // In SVG, the text of a `<style>` is read as any other.
    const content = svgDepth ? mapOutput(css, escapeText) : css;
    return [writeStartTag({ type: 'start', name: 'style', attributes: kept }, place), content, '</style>'];
  }

  function* writeStyle(tag: StartTag): Steps<Output> {
    const text = yield* readContent('style');
    const base = tag.attributes.get(MARKS.sheetAddress) ?? place.base;
    return styleElement(tag, yield* place.css.rewrite(svgDepth ? unescapeText(text) : text, base, true));
  }

  function* writeLink(tag: StartTag): Steps<Output> {
    const [rel = '', href = ''] = ['rel', 'href'].map((key) => tag.attributes.get(key));
    if (!/\bstylesheet\b/i.test(rel) || /\balternate\b/i.test(rel) || tag.attributes.has('disabled'))
      return PLACEHOLDER;
    const file = files.find(href, place.base);
    return file ? styleElement(tag, place.css.stylesheet(file)) : PLACEHOLDER;
  }

  function* writeFrame(tag: StartTag): Steps<Output> {
    const srcdoc = place.depth < MAX_FRAME_DEPTH && tag.attributes.get('srcdoc');
    const inner = srcdoc ? yield* writeDocument(srcdoc, '', files, { ...place, url: '', depth: place.depth + 1 }) : '';
    if (tag.name === 'iframe') {
      yield* readContent('iframe');
      return [writeStartTag(tag, place, srcdoc ? { srcdoc: inner } : {}), '</iframe>'];
    }
    const encoded = mapOutput(inner, (text) => text.replace(/[%#\t\n\r]/g, encodeURIComponent));
    return writeStartTag(tag, place, { src: ['data:text/html;charset=utf-8,', encoded] });
  }

  /** Only a picture is kept. Any other `<object>` shows its fallback. */
  function* writeEmbedded(tag: StartTag): Steps<Output> {
    const src = tag.attributes.get(tag.name === 'object' ? 'data' : 'src') ?? '';
    if (!files.find(src, place.base)?.image) return tag.name === 'object' ? '' : PLACEHOLDER;
    if (tag.name === 'object') yield* readContent('object');
    return writeStartTag({ ...tag, name: 'img', attributes: tag.attributes.set('src', src) }, place);
  }

  function* writeElement(tag: StartTag): Steps<Output> {
    const { name, attributes } = tag;
    switch (name) {
      case 'script':
      case 'noscript':
      case 'noembed':
      case 'noframes':
        yield* readContent(name);
        return PLACEHOLDER;
      case 'base':
        if (!hasBase) place.base = parseWebUrl(attributes.get('href') ?? '', place.base)?.href ?? place.base;
        hasBase ||= attributes.has('href');
        return '';
      case 'meta':
        return attributes.has('http-equiv') || attributes.has('charset') ? '' : writeStartTag(tag, place);
      case 'style':
        return yield* writeStyle(tag);
      case 'link':
        return yield* writeLink(tag);
      case 'iframe':
      case 'frame':
        return yield* writeFrame(tag);
      case 'object':
      case 'embed':
        return yield* writeEmbedded(tag);
      // The parser drops the first line break in these.
      case 'textarea':
        return [writeStartTag(tag, place), '\n', escapeText(unescapeText(yield* readContent(name))), '</textarea>'];
      case 'xmp':
      case 'plaintext':
        return [writeStartTag({ ...tag, name: 'pre' }, place), '\n', escapeText(yield* readContent(name)), '</pre>'];
      case 'pre':
      case 'listing':
        return [writeStartTag(tag, place), '\n'];
      default:
        if (name === 'svg') svgDepth++;
        return PLAIN_NAME.test(name) ? writeStartTag(tag, place) : '';
    }
  }

  function writeOther(token: Exclude<Token, StartTag>): string {
    if (token.type === 'text') return escapeText(token.text);
    if (token.type !== 'end') return /^doctype[^<>]*$/i.test(token.text) ? `<!${token.text}>` : '';
    const { name } = token;
    if (name === 'svg' && svgDepth) svgDepth--;
    return PLAIN_NAME.test(name) && !VOID_ELEMENT.test(name) && name !== 'object' ? `</${name}>` : '';
  }

  for (let token = tokens.next().value; token; token = tokens.next().value) {
    if (token.type !== 'start') output.push(writeOther(token));
    else if (hasHead || token.name === 'html') output.push(yield* writeElement(token));
    else {
      hasHead = true;
      output.push('<head>', head, token.name === 'head' ? '' : yield* writeElement(token));
    }
    yield;
  }
  return hasHead ? output : [head, output];
}
