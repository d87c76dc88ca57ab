import { articlePage, htmlPage } from '../factories/page';
import { setUpCollector } from '../support/collector';
import { THREADS } from './fixtures/threads';

const { collect } = setUpCollector();

const MENU = '<div><a href="/">Portal</a><ul><li><a href="/a">Start</a><li><a href="/b">Sections</a></ul></div>';
const underTitle = (title, all) => `<div><h1>${title}</h1><div>${all}</div></div>`;
const linesOf = (text) => text.split('\n').filter((line) => /[^> ]/.test(line));

function testThread(name, lang, writePage, writePost, options = {}) {
  const {
    title: ticket = '',
    css = '',
    dropped = [],
    isNested,
    isUndated,
    depths = [0, 0, isNested ? 1 : 0, 0],
  } = options;
  test(`writes each post under its author and date: ${name}`, async () => {
    const [title, posts] = THREADS[lang];
    const post = (index, inner = '') => writePost(...posts[index], index, inner);
    const parts = isNested ? [post(0), post(1, post(2)), post(3)] : posts.map((_, index) => post(index));
    const head = `<style>html{direction:${lang === 'ar' ? 'rtl' : 'ltr'}}${css}</style>`;
    const body = MENU + writePage(title, parts.join(''), parts.slice(1).join(''), posts[0]);
    const { articleMarkdown, articleText } = await collect(htmlPage(body, { title: `${title} ${ticket}`, head, lang }));
    const byline = (author, date) => (isUndated ? author : `${author} · .*${date}`);
    expect(articleText).toMatch(
      new RegExp(posts.map(([author, date, text]) => `${byline(author, date)}\n\n${text}`).join('\n\n')),
    );
    posts.forEach(([, , text], index) => expect(linesOf(articleMarkdown)).toContain('> '.repeat(depths[index]) + text));
    for (const text of dropped) expect(articleText).not.toContain(text);
  });
}

testThread(
  'a board with profiles and signatures',
  'en',
  (title, all) =>
    `<div id="page-body"><h2 class="topic-title"><a href="viewtopic.php?t=5">${title}</a></h2><div class="action-bar"><a href="p">Post Reply</a> 4 posts • Page 1 of 1</div>${all}</div>`,
  (author, date, text, i) =>
    `<div id="p${i}" class="post has-profile bg${(i % 2) + 1}"><div class="inner"><dl class="postprofile"><dt><a href="memberlist.php?u=${author}" class="${i === 1 ? 'username-coloured' : 'username'}">${author}</a></dt><dd class="profile-posts"><strong>Posts:</strong> ${i * 71}</dd><dd class="profile-joined"><strong>Joined:</strong> 0${i + 1} Jan 2019, 11:00</dd></dl><div class="postbody"><div><h3><a href="#p${i}">${i ? 'Re: ' : ''}Sourdough will not rise</a></h3><ul class="post-buttons"><li><a href="q">Quote</a></li></ul><p class="author"><span class="responsive-hide">by <strong><a href="memberlist.php?u=${author}" class="username">${author}</a></strong> » </span>${date}</p><div class="content">${text}</div>${i === 1 ? '<div class="signature">Bake every day as though the queen were coming to tea, and never trust a thin cook.</div>' : ''}</div></div><div class="back2top"><a href="#top">Top</a></div></div></div>`,
  { dropped: ['Joined', 'queen', 'Re: '] },
);

testThread(
  'a board that has each author’s panel twice',
  'en',
  underTitle,
  (author, date, text, i) =>
    `<article class="cPost"><div class="pane_mobile"><h3><a class="user-avatar" href="/profile/${author}">${author}</a></h3></div><aside class="pane"><h3><strong><a href="/profile/${author}">${author}</a></strong></h3><ul><li>Members<li>${i}12 posts</ul></aside><div class="column"><div class="meta"><time><span>${date}</span></time></div><div class="wrap"><div class="richText"><p>${text}</p><a role="button">Click to expand</a></div>${i === 1 ? '<div data-role="memberSignature"><p>Bake every day as though the queen were coming to tea, and never trust a thin cook.</p></div>' : ''}</div></div></article>`,
  { dropped: ['Members', 'queen', 'expand'] },
);

test.each([
  ['<span class="date">06-12-2023, <span class="time">04:10 PM</span></span>', '06-12-2023, 04:10 PM'],
  ['<a href="/activity">20 days</a> ago', '20 days ago'],
  ['<time><span>April 2, 2024</span><span>1 yr</span></time>', 'April 2, 2024'],
])('reads the date %s whole', async (markup, date) => {
  const [title, posts] = THREADS.en;
  const all = posts.map(
    ([author, , text]) =>
      `<div class="post"><div><a class="user" href="/users/${author}">${author}</a> ${markup}</div><div class="text"><p>${text}</p></div></div>`,
  );
  const { articleText } = await collect(htmlPage(MENU + underTitle(title, all.join('')), { title }));
  expect(articleText).toContain(`Rye Fan · ${date}\n`);
});

testThread(
  'a table with a row for each post',
  'de',
  (title, all) => `<h1>${title}</h1><table width="100%"><tr><th>Autor<th>Nachricht</tr>${all}</table>`,
  (author, date, text, i) =>
    `<tr><td class="row${(i % 2) + 1}" valign="top"><b>${author}</b><br><small>Beiträge: ${i + 40}</small></td><td class="row${(i % 2) + 1}"><small>Verfasst am: ${date}</small><hr><span class="gen">${text}</span></td></tr><tr><td colspan=2><a href="#top">Nach oben</a></td></tr>`,
  { dropped: ['Beiträge', 'Nach oben'] },
);

testThread(
  'a definition list',
  'ja',
  (title, all) => `<h1>${title}</h1><dl>${all}</dl>`,
  (author, date, text, i) =>
    `<dt>${i + 1} ：<font color="green"><b>${author}</b></font>：${date}</dt><dd>${text}<br><br></dd>`,
);

testThread(
  'nested replies with utility classes',
  'fr',
  underTitle,
  (author, date, text, i, inner) =>
    `<div class="flex gap-2"><img src="av-40x40.png" width=40 height=40><div class="flex-1"><div class="flex items-center"><span class="font-semibold">${author}</span><span class="text-xs">${date}</span></div><div class="mt-1 text-sm"><p>${text}</p></div><div class="flex mt-2"><button>J’aime</button><button>Répondre</button></div>${inner && `<div class="ml-4">${inner}</div>`}</div></div>`,
  { isNested: true, css: '.flex{display:flex;gap:4px}.font-semibold{font-weight:600}', dropped: ['Répondre'] },
);

testThread(
  'authors under their posts',
  'ru',
  underTitle,
  (author, date, text) =>
    `<section class="x9f"><div class="k2a">${text}</div><footer><a href="/id${author.length}">${author}</a>, <span>${date}</span> <a href="#r">Ответить</a></footer></section>`,
  { dropped: ['Ответить'] },
);

testThread(
  'replies indented from the right',
  'ar',
  underTitle,
  (author, date, text, i) =>
    `<div class="rd" style="margin-right:${[0, 0, 24, 0][i]}px"><div class="hd"><strong>${author}</strong> <small>${date}</small></div><div class="tx">${text}</div></div>`,
  { depths: [0, 0, 1, 0] },
);

testThread(
  'a chat log',
  'en',
  underTitle,
  (author, date, text) =>
    `<div class="line"><span class="t">[${date}]</span> <span class="n" style="font-weight:bold">&lt;${author}&gt;</span> <span class="m">${text}</span></div>`,
);

testThread(
  'chat bubbles on both sides',
  'fi',
  underTitle,
  (author, date, text, i) =>
    `<div class="bubble ${i % 2 ? 'out' : 'in'}"><div class="sender">${author}</div><div class="text">${text}</div><div class="time">${date}</div></div>`,
  { css: '.bubble{width:75%}.out{margin-left:auto}' },
);

testThread(
  'an issue whose replies are called comments',
  'de',
  (title, all, rest, [author, date, text]) =>
    `<div id="content"><h2>Fehler #412</h2><div class="issue"><h1>${title}</h1><p class="author">Von <a class="user" href="/users/1">${author}</a> am <span>${date}</span></p><div class="description"><p>${text}</p></div></div><h3>Kommentare</h3><ol class="comments">${rest}</ol></div>`,
  (author, date, text, i, inner) =>
    `<li class="comment"><article><header><a class="user" href="/users/${i}">${author}</a> <time>${date}</time></header><p>${text}</p></article>${inner && `<ol>${inner}</ol>`}</li>`,
  { title: 'Fehler #412', isNested: true },
);

testThread(
  'posts with no wrapper',
  'en',
  (title, all) => `<h1>${title}</h1>${all}`,
  (author, date, text) => `<h4><a href="mailto:x@y.z">${author}</a> wrote on <i>${date}</i></h4><p>${text}</p><hr>`,
);

testThread(
  'posts without dates',
  'fi',
  underTitle,
  (author, date, text) => `<article><div><a href="/${author}">${author}</a></div><p>${text}</p></article>`,
  { isUndated: true },
);

testThread(
  'a table with two rows for each post',
  'ru',
  (title, all) => `<h1>${title}</h1><table>${all}</table>`,
  (author, date, text, i) =>
    `<tr class="hd"><td><a href="/index/8-${i}">${author}</a></td><td>${date} | #${i + 1}</td></tr><tr><td>Сообщений: ${i * 9}</td><td class="m">${text}</td></tr>`,
  { dropped: ['Сообщений'] },
);

testThread(
  'answers that look unlike their question',
  'ru',
  (title, all, rest, [author, date, text]) =>
    `<main><div class="vopros"><h1>${title}</h1><div class="txt">${text}</div><div class="kto"><a href="/p/1">${author}</a> <span>${date}</span></div></div>${rest}</main>`,
  (author, date, text, i) =>
    `<div class="otvet"><div class="sh"><a href="/p/${i}">${author}</a> <em>Знаток (${i}40)</em></div><div class="tl">${text}</div><div class="nz"><span>${date}</span> <button>Нравится</button></div></div>`,
);

testThread(
  'nested `<details>`',
  'en',
  underTitle,
  (author, date, text, i, inner) =>
    `<details open><summary><a href="/~${i}">${author}</a> ${i + 2} points <span>${date}</span></summary><div><p>${text}</p></div>${inner}</details>`,
  { isNested: true, dropped: ['points'] },
);

testThread(
  'replies in a box after their parent',
  'fi',
  underTitle,
  (author, date, text, i, inner) =>
    `<div class="viesti"><p class="tiedot"><b>${author}</b> · <time datetime="x">${date}</time></p><p>${text}</p></div>${inner && `<div class="vastaukset">${inner}</div>`}`,
  { isNested: true },
);

testThread(
  'posts in shadow roots',
  'fr',
  underTitle,
  (author, date, text) =>
    `<x-post style="display:block"><template shadowrootmode="open"><header><b>${author}</b> <i>${date}</i></header><slot></slot></template><p>${text}</p></x-post>`,
);

testThread(
  'generated class names',
  'ar',
  underTitle,
  (author, date, text) =>
    `<div class="css-1x9a"><div class="css-77b"><div class="css-0pq"><span class="css-a1">${author}</span></div><div class="css-0pr"><span class="css-b2">${date}</span></div></div><div class="css-zz1"><span class="css-c3">${text}</span></div></div>`,
);

testThread(
  'bodies in `<blockquote>`',
  'de',
  underTitle,
  (author, date, text) =>
    `<div class="postContainer"><div class="postInfo"><span class="name">${author}</span> <span class="dateTime">${date}</span></div><blockquote class="postMessage">${text}</blockquote></div>`,
);

test('names the author of each message in a chat that names them once', async () => {
  const message = ([author, time, text]) =>
    `<div class="msg">${author && `<div class="from_name">${author}</div>`}<div class="date">${time}</div><div class="text">${text}</div></div>`;
  const messages = [
    ['Ines', '10:01', 'what eats basil overnight'],
    ['', '10:02', 'only the stalks are left'],
    ['Piet', '10:04', 'slugs, go out with a torch'],
  ];
  const { articleText } = await collect(
    htmlPage(underTitle('Garden', messages.map(message).join('')), { title: 'Garden' }),
  );
  expect(articleText.match(/.* · .*/g)).toEqual(['Ines · 10:01', 'Ines · 10:02', 'Piet · 10:04']);
});

test('keeps the only reply to a question', async () => {
  const [title, [[, , question], [, , answer]]] = THREADS.en;
  const body = `<main><h1>${title}?</h1><p>${question}</p><div class="comments"><div class="comment">
    <div><a href="/users/2">Rye Fan</a> <time>13 Mar 2023</time></div><p>${answer}</p></div></div></main>`;
  const { articleText } = await collect(htmlPage(body, { title }).replace('<body>', '<body class="forum">'));
  expect(articleText).toContain(`Rye Fan · 13 Mar 2023\n\n${answer}`);
});

test('puts the time of a live entry above it, and keeps short entries', async () => {
  const entries = [
    ['14:05', 'The operator says that the evening ferry will sail if the wind keeps easing.'],
    ['12:40', 'Road open.'],
    ['09:30', 'We will follow the storm through the day, with reports from the quay.'],
  ];
  const list = entries.map(
    ([time, text]) =>
      `<div class="entry"><div><p>${text}</p><a href="#s">Share</a></div><div><span>${time}</span></div></div>`,
  );
  const { articleText } = await collect(htmlPage(underTitle('Storm', list.join('')), { title: 'Storm' }));
  expect(linesOf(articleText)).toEqual(['Storm', ...entries.flat()]);
});

test('takes neither comments nor dated teasers under a story for a thread', async () => {
  const [, posts] = THREADS.en;
  const comments = posts.map(
    ([author, date, text]) => `<div class="comment"><b>${author}</b> <time>${date}</time><p>${text}</p></div>`,
  );
  const teasers = posts.map(
    ([author, date, text], at) =>
      `<div class="card"><h3><a href="/${at}">Another story ${'ABCD'[at]}</a></h3><span class="author">${author}</span> <time>${date}</time><p>${text}</p></div>`,
  );
  for (const boxes of [comments, teasers]) {
    const { articleText } = await collect(
      articlePage().replace('</main>', `<section>${boxes.join('')}</section></main>`),
    );
    expect(articleText).not.toContain(' · ');
  }
});
