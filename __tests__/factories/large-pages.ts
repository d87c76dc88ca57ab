// Pages at the limits, for tests and the benchmark.
import { createGzip } from 'node:zlib';
import { MEGABYTE } from '~/types/limits';
import type { Route } from '../support/site';
import { articlePage } from './page';

export function pageOfMegabytes(megabytes: number) {
  const paragraph = `<p>${'The pears were weighed and noted, row by row. '.repeat(40)}</p>`;
  return articlePage(paragraph.repeat((megabytes * MEGABYTE) / paragraph.length));
}

/** Only a third of them are elements. */
export function pageOfNodes(nodes: number, attributes = '') {
  return articlePage(`<div ${attributes}>${`<p>${'<b>pear </b><!---->'.repeat(33)}</p>`.repeat(nodes / 100)}</div>`);
}

/** Built by a script, since the parser flattens what is deeper than 512. */
export function pageOfLevels(levels: number, attributes = '') {
  const script = `let at = deep; for (let n = 0; n < ${levels}; n++) at = at.appendChild(document.createElement('span')); at.append('Deep')`;
  return articlePage(`<div id="deep" ${attributes}></div><script>${script}</script>`);
}

/** A page that opens with `start` and repeats `filler` for as long as anyone listens. Compressed, it is a bomb. */
export function endlessPage(start: string, filler: string, isCompressed = false): Route {
  const piece = filler.repeat(MEGABYTE / 4 / filler.length);
  return (_request, response) => {
    response.writeHead(200, { 'content-type': 'text/html', ...(isCompressed && { 'content-encoding': 'gzip' }) });
    const gzip = isCompressed ? createGzip() : undefined;
    const output = gzip ?? response;
    gzip?.pipe(response);
    response.on('close', () => gzip?.destroy());
    function pour() {
      while (!response.destroyed && output.write(piece));
    }
    output.on('drain', pour).write(start);
    pour();
  };
}
