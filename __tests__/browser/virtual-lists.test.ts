import { htmlPage } from '../factories/page';
import { setUpPipeline } from '../support/pipeline';

const pipeline = setUpPipeline();

/** A box that scrolls over 20 rows, and reuses five elements to draw the first `drawable` of them. */
const listPage = (drawable) =>
  htmlPage(
    `<h1>Trees</h1><div id="list" style="height:400px;overflow:auto;position:relative"><div style="height:2400px"></div></div><script>
    const pool = Array.from({ length: 5 }, () => list.appendChild(document.createElement('div')));
    (list.onscroll = () => {
      const first = Math.min(${drawable - 5}, Math.floor(list.scrollTop / 120));
      for (let row = first; row < first + 5; row++) {
        pool[row % 5].style.cssText = 'position:absolute;top:' + row * 120 + 'px';
        pool[row % 5].innerHTML = '<p>Tree ' + row + ' was grafted from one that stood in a village garden, and still bears well.</p>';
      }
    })();</script>`,
    { title: 'Trees' },
  );

test.each([
  [20, false],
  [10, true],
])('a virtual list that draws %d of its 20 rows gives each once and in order, partial: %s', async (count, partial) => {
  const extraction = await pipeline.extract(listPage(count));
  expect(extraction.articleText.match(/\d+/g).map(Number)).toEqual([...Array(count).keys()]);
  expect(extraction.partial).toBe(partial);
});
