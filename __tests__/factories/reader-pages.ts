import { articlePage, htmlPage, PARAGRAPHS } from './page';

const mark = (number) => `<sup><a href="#fn${number}" id="ref${number}" role="doc-noteref">${number}</a></sup>`;
const notes = (...texts) =>
  `<section class="footnotes" role="doc-endnotes"><ol>${texts.map((text, index) => `<li id="fn${index + 1}"><p>${text}</p></li>`).join('')}</ol></section>`;
const withNotes = (page, ...texts) => page.replace('</article>', `${notes(...texts)}</article>`);

/** An article with one of everything that the reader draws. */
export const richPage = () =>
  withNotes(
    articlePage(
      `<h2>Counting the crop</h2>
      <p>About 10<sup>6</sup> blossoms open each May${mark(1)}, and <strong>fewer than <em>one in ten</em></strong> set fruit.
      The <a href="/ledger">ledger</a> lists them under <code>crop != 0</code>, <del>by hand</del> by tree. Skip to
      <a href="#what-comes-next">the plans</a>.</p>
      <figure><img src="/wall-900x500.png" alt="The top wall in May"><figcaption>The top wall, looking east.</figcaption></figure>
      <table><thead><tr><th>Variety</th><th>Planted</th><th>Crop in kilograms</th><th>Keeper’s remarks</th></tr></thead><tbody>
      <tr><td>Conference</td><td>1934</td><td>412</td><td>Ripens evenly, and keeps in the loft until the end of January.</td></tr>
      <tr><td>Jargonelle</td><td>1951</td><td>38</td><td>Flowers before the bees are out${mark(2)}.</td></tr></tbody></table>
      <h3>What to bring</h3>
      <ul><li>A ladder with three legs<ul><li>The long one for the wall</li><li>The short one for the rows</li></ul></li>
      <li>Scales that were checked this year, since the old pair weighs every basket half a kilogram light</li></ul>
      <ol start="9"><li>Pick from the top down.</li><li>Weigh each basket twice.</li></ol>
      <blockquote><p>A pear is ripe for ten minutes.</p><p>The rest of the year it is either wood or water.</p></blockquote>
      <pre><code class="language-python">def average(crops):  # Kilograms a tree, over all the years that the notebooks cover.
    return sum(crops) / len(crops)</code></pre>
      <math display="block"><semantics><mi>y</mi><annotation encoding="application/x-tex">y = \\frac{a}{b} + x^2</annotation></semantics></math>
      <p><img src="/gone.png" alt="A plan of the new row"></p>
      <p>梨は秋に熟します。 Груши созревают осенью.</p>
      <h2 id="what-comes-next">What comes next</h2>`,
      {
        head: '<meta name="author" content="Orchard desk"><meta property="article:published_time" content="2026-05-14T23:30:00-07:00">',
      },
    ),
    'Counted on three trees, and <a href="/method">scaled up</a>.',
    'Hand pollination began in 2019.',
  );

/** Page `number` of a story. Each has its own first footnote and picture. */
export const storyPage = (number, next) =>
  withNotes(
    articlePage(
      `<p>Part ${number} of the story tells of tree ${number}${mark(1)}, which stands by <a href="/gate-${number}">gate ${number}</a>.</p>
      <p><img src="/tree${number}-${300 + number}x200.png" alt="Tree ${number}"></p>`,
      { head: next ? `<link rel="next" href="${next}">` : '' },
    ),
    `The note of page ${number}.`,
  ).replace(
    '</main>',
    `<nav class="pagination">${next ? `<a rel="next" href="${next}">Next page</a>` : ''}</nav></main>`,
  );

/** Numbered paragraphs, with a heading before every tenth. */
export const numberedParagraphs = (count) =>
  Array.from({ length: count }, (_, index) => {
    const heading = index % 10 ? '' : `<h2>Season ${index / 10 + 1}</h2>`;
    return `${heading}<p>Entry ${index}. ${PARAGRAPHS[index % PARAGRAPHS.length]}</p>`;
  }).join('');

export const signInPage = () =>
  htmlPage(
    `<nav><a href="/">Home</a> <a href="/help">Help</a></nav><form><h1>Sign in</h1><label>Name <input></label>
    <label>Password <input type="password"></label><button>Continue</button></form><p>Forgotten your password?</p>`,
    { title: 'Sign in' },
  );
