// Rewrites CSS so that it needs no request. Parsing it would take a phone seconds, so it is only scanned.
import { ident } from 'css-tree/utils';
import { parseWebUrl, withoutFragment } from '~/lib/address/parse-url';
import { pacer } from '~/lib/async/pacer';
import { paced, type Steps } from '~/lib/async/steps';
import { groupBy } from '~/lib/group-by';
import type { Extraction } from '~/types/extraction';
import { MARKS } from '~/types/snapshot-marks';
import { finishOutput, mapOutput, type Output } from './output';
import { embedded, lengthOf, NO_FILE, type PageFile, type PageFiles } from './page-files';

const STRING = /"[^"\\\n]*(?:\\[^][^"\\\n]*)*"?|'[^'\\\n]*(?:\\[^][^'\\\n]*)*'?/.source;
const ADDRESS = `url\\(\\s*(${STRING}|[^"'()\\\\]*(?:\\\\[^][^"'()\\\\]*)*)\\s*\\)`;
const TOKEN = `/\\*[^]*?(?:\\*/|$)|${ADDRESS}|(${STRING})|\\\\[^]|@(?:import|namespace|font-face)|image-set\\(|:defined\\b|\\[\\s*(href|src)(?=\\s*[~|^$*]?=)|<!--|[<}]`;
/** Ends imports that multiply without end. */
const MAX_IMPORTS = 200;
/** A sprite sheet that would add more than this by being repeated is written once, as a variable. */
const MAX_REPEATED_LENGTH = 200_000;
/** Chromium drops a longer variable. */
const MAX_VARIABLE_LENGTH = 2_000_000;

export interface CssWriter {
  /** `isSheet` is false for declarations, as in a `style` attribute. The result holds no `<` that could open a tag. */
  rewrite(css: string, base: string, isSheet: boolean): Steps<Output[]>;
  stylesheet(file: PageFile): Output;
}

const withoutTags = (text: string): string =>
  text.replace(/\\[^<]|\\?</g, (sign) => (sign.endsWith('<') ? '\\3c ' : sign));
const unquoted = (written: string): string => ident.decode(written.trim().replace(/^(["'])([^]*)\1$/, '$2'));
const percentEncoded = (css: string): string =>
  css.replace(/[%#"\\<\s]/g, (sign) => (sign === ' ' ? sign : encodeURIComponent(sign)));
const lastSegment = (address: string): string => address.slice(address.lastIndexOf('/') + 1);

export function cssWriter({ finalUrl, resources }: Extraction, files: PageFiles, signal?: AbortSignal): CssWriter {
  const resourcesByName = groupBy(resources, ({ url }) => lastSegment(url));
  const sheets = new Map<PageFile, Promise<string[]>>();
  let [imports, variables] = [0, 0];

  /** A stylesheet that was redirected resolves its addresses against one that we never learn. */
  function find(address: string, base: string): PageFile | undefined {
    const tail = `/${withoutFragment(address).replace(/^(\.{0,2}\/)+/, '')}`;
    const moved = resourcesByName.get(lastSegment(tail))?.filter(({ url }) => url.endsWith(tail));
    return files.find(address, base) ?? (moved?.length === 1 ? files.find(moved[0]!.url, base) : undefined);
  }

  async function load(file: PageFile, importers: PageFile[]): Promise<Output[]> {
    const css = await files.readStylesheet(file);
    // The caller hears of a cancellation by its own signal.
    return paced(rewrite(css, file.url, true, [...importers, file]), signal).catch(() => []);
  }

  function* rewrite(css: string, base: string, isSheet: boolean, importers: PageFile[] = []): Steps<Output[]> {
    const output: Output[] = [];
    const pictures = new Map<string, { file: PageFile; places: number[] }>();
    const tokens = new RegExp(TOKEN, 'gi');
    let [context, from] = ['', 0];

    function writeAddress(written: string, token: string): Output {
      if (context === '@namespace' || /^["']?\s*(#|data:)/i.test(written)) return withoutTags(token);
      const address = unquoted(written);
      const file = find(address, base);
      if (context === '@import') {
        const isWanted = file && !importers.includes(file) && imports++ < MAX_IMPORTS;
        return [
          'url("data:text/css;charset=utf-8,',
          isWanted ? mapOutput(load(file, importers), percentEncoded) : '',
          '")',
        ];
      }
      if (!file) {
        const [page, id = ''] = address.includes('#') ? (parseWebUrl(address, base)?.href.split('#') ?? []) : [];
        return page === withoutFragment(finalUrl) && /^[\w.:-]+$/.test(id) ? `url(#${id})` : `url(${NO_FILE})`;
      }
      if (context === '@font-face' || !isSheet) return ['url("', embedded(files, file, address), '")'];
      if (!pictures.get(address)?.places.push(output.length)) pictures.set(address, { file, places: [output.length] });
      return '';
    }

    function writeToken([token, inUrl, string, attribute]: RegExpExecArray, start: number): Output {
      const isAtRule = context === '@import' || context === '@namespace';
      const isCandidate = context === 'image-set(' && !/type\(\s*$/i.test(css.slice(Math.max(0, start - 8), start));
      const written = inUrl ?? (isAtRule || isCandidate ? string : undefined);
      if (written !== undefined) {
        const address = writeAddress(written, token);
        if (isAtRule) context = '';
        return address;
      }
      if (attribute) return `[${/^h/i.test(attribute) ? MARKS.writtenHref : MARKS.writtenSrc}`;
      if (token.startsWith('/*')) return '/**/';
      if (token.startsWith(':')) return `:not([${MARKS.undefinedElement}])`;
      if (token.startsWith('<')) return token === '<' ? (css[start + 1] === '=' ? '<' : '< ') : ' ';
      if (/^[@i}]/i.test(token)) context = token.toLowerCase();
      return withoutTags(token);
    }

    for (let token = tokens.exec(css); token; token = tokens.exec(css)) {
      const between = css.slice(from, token.index);
      if (context !== '@font-face' && between.includes(';')) context = '';
      output.push(between);
      output.push(writeToken(token, token.index));
      from = tokens.lastIndex;
      yield;
    }
    output.push(css.slice(from));

    for (const [address, { file, places }] of pictures) {
      const name = `--snapshot-picture-${variables++}`;
      const inPlace = (): Output[] => ['url("', embedded(files, file, address), '")'];
      const isShared = files
        .embed(file)
        .then(lengthOf)
        .then((length) => length * (places.length - 1) > MAX_REPEATED_LENGTH && length < MAX_VARIABLE_LENGTH);
      for (const place of places) output[place] = isShared.then((shared) => (shared ? [`var(${name})`] : inPlace()));
      output.push(isShared.then((shared) => (shared ? [`\n:root,:host{${name}:`, inPlace(), '}'] : [])));
    }
    return output;
  }

  return {
    rewrite,
    stylesheet(file) {
      // Each of a page's components may link to the same one.
      if (!sheets.has(file)) sheets.set(file, finishOutput(load(file, []), pacer()));
      return sheets.get(file)!.then((pieces) => [files.spend(file, lengthOf(pieces), pieces)]);
    },
  };
}
