<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>How a tide table is made | Shore Almanac</title>
    <meta name="description" content="A sample page to try Page Extractor on, with no internet needed." />
    <meta property="og:type" content="article" />
    <meta property="og:title" content="How a tide table is made" />
    <meta property="og:site_name" content="Shore Almanac" />
    <meta property="article:published_time" content="2026-09-14" />
    <link rel="canonical" href="/sample/" />
    <link rel="icon" href="/sample/wave.svg" />
    <link rel="stylesheet" href="/sample/almanac.css" />
    <script src="/sample/almanac.js" defer></script>
  </head>
  <body>
    <header>
      <nav>
        <a href="/sample/"><img src="/sample/wave.svg" width="28" height="28" alt="" /> Shore Almanac</a>
        <a href="/sample/?topic=tides">Tides</a>
        <a href="/sample/?topic=weather">Weather</a>
        <a href="/sample/?topic=charts">Charts</a>
      </nav>
    </header>
    <main>
      <article>
        <h1>How a tide table is made</h1>
        <p>
          A tide table can name the minute of high water years ahead, which no weather forecast can do for rain. The
          reason is that the tide is a <strong>sum of steady waves</strong>, each driven by a motion of the Moon or the
          Sun that astronomers know very well.
        </p>
        <figure>
          <img src="/sample/shore.svg" width="960" height="540" alt="The Moon over a calm sea and a lighthouse" />
          <figcaption>The Moon raises about twice as much tide as the Sun.</figcaption>
        </figure>
        <h2 id="waves">The main waves</h2>
        <p>
          A gauge records the water level for at least a month, and better a year. From that record,
          <a href="https://en.wikipedia.org/wiki/Harmonic_analysis">harmonic analysis</a> finds how high each wave is at
          that place, and how far it lags.<sup><a href="#note-1" id="mark-1" role="doc-noteref">1</a></sup>
        </p>
        <table>
          <thead>
            <tr>
              <th>Wave</th>
              <th>Cause</th>
              <th>Period in hours</th>
            </tr>
          </thead>
          <tbody>
            <tr>
              <td>M<sub>2</sub></td>
              <td>The Moon</td>
              <td>12.42</td>
            </tr>
            <tr>
              <td>S<sub>2</sub></td>
              <td>The Sun</td>
              <td>12.00</td>
            </tr>
            <tr>
              <td>K<sub>1</sub></td>
              <td>The tilt of both orbits</td>
              <td>23.93</td>
            </tr>
          </tbody>
        </table>
        <h2>Adding them up</h2>
        <p>To predict the level at any hour, add the waves together. It takes only a few lines of code:</p>
        <pre><code class="language-python">def level(hour, waves):
    # Each wave is (height, period, lag).
    return sum(h * cos(2 * pi * hour / p - lag) for h, p, lag in waves)</code></pre>
        <img data-src="/sample/curve.svg" width="960" height="360" />
        <p>When the waves of the Moon and the Sun fall in step, the range is widest. That gives a familiar rhythm:</p>
        <ul>
          <li><em>Spring tides</em> follow each new and full Moon.</li>
          <li><em>Neap tides</em> come about a week later.</li>
        </ul>
        <p>
          Wind and air pressure are not in the sum, so a storm can lift the sea well above the printed figure. The
          <a href="#waves">table of waves</a> says what the sky will do, and the rest is weather.
        </p>
        <ol class="footnotes" role="doc-endnotes">
          <li id="note-1">The slowest cycle takes 18.6 years. <a href="#mark-1" role="doc-backlink">↩</a></li>
        </ol>
      </article>
      <aside class="advert">
        <a href="https://shop.example/boots" rel="sponsored nofollow">Sea boots, now at half price</a>
      </aside>
    </main>
    <footer>
      <a href="mailto:desk@almanac.example">Write to the almanac</a>
      <a href="http://tides.example/tables.pdf">Printed tables</a>
    </footer>
  </body>
</html>
