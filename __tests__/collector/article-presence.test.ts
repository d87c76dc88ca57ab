import { htmlPage, paragraphs } from '../factories/page';
import { setUpCollector } from '../support/collector';

const { collect } = setUpCollector();

const page = (title, body) =>
  htmlPage(`<nav><a href="/">Home</a> <a href="/archive">Archive</a></nav>${body}<footer>© Field Journal</footer>`, {
    title,
  });
const WALLS = [
  [/sign-in/, 'sign-in'],
  [/consent/, 'consent'],
  [/bot check|rate limit/, 'bot-check'],
];
const links = (names) => names.map((name, index) => `<li><a href="/${index}">${name}</a></li>`).join('');

test.each([
  [
    'a sign-in form',
    'Welcome back',
    '<p>Members can read every notebook since 1934.</p><form><input name="user"><input type="password"><button>Go</button></form>',
  ],
  [
    'a sign-in form in a post’s frame',
    'Anmelden',
    '<article class="post"><p>Bitte melden Sie sich an, um weiterzulesen.</p><form><input name="user"><input type="password"></form></article>',
  ],
  [
    'a sign-in by email',
    'Iniciar sesión',
    '<p>Te enviaremos un enlace para continuar leyendo.</p><form><input type="email"><button>Enviar</button></form>',
  ],
  [
    'a bot check',
    'Un instant',
    '<p>Nous vérifions que vous êtes un humain. Cette opération peut prendre quelques secondes.</p>',
  ],
  [
    'a bot check known by its widget',
    'Hetkinen',
    '<p>Tarkistamme yhteytesi turvallisuuden ennen jatkamista.</p><div class="cf-turnstile"></div>',
  ],
  [
    'a consent wall',
    'Before you go on',
    '<p>We use cookies and data to keep this site running, to count visits and to choose what to show you.</p><p>You can change your mind at any time in the settings.</p><form><button>Reject all</button><button>Accept all</button></form>',
  ],
  [
    'a sign-in by name, in a language we don’t know',
    'Üdv újra',
    '<p>Add meg a neved, és már olvashatod is tovább.</p><form><input autocomplete="username"><button>Tovább</button></form>',
  ],
  [
    'a sign-in through another site',
    'Members only',
    '<p>This page is for the keepers of the orchard and their guests.</p><a href="/in">Log in</a> <a href="/join">Join</a>',
  ],
  [
    'a sign-in form with a long text',
    'Connexion',
    `<form><input><input type="password"></form>${paragraphs()}${paragraphs(0, 1)}`,
  ],
  [
    'a bot check known by its box',
    'Ett ögonblick',
    '<p>Bekräfta vem du är för att fortsätta till sidan.</p><label><input type="checkbox"> Jag är inte en robot</label>',
  ],
  [
    'a bot check known by its form',
    'Ой',
    '<p>Подтвердите, что запросы отправляли вы.</p><form action="/checkcaptcha"><input type="submit"></form>',
  ],
  ['a rate limit', 'Too many requests', '<p>Please wait for a minute, and then try again.</p>'],
  ['a bot check in Chinese', '请稍候', '<p>我们检测到您的网络存在异常，请拖动滑块完成验证。</p>'],
  ['a bot check with a long text', 'Making sure you’re not a bot', paragraphs().repeat(2)],
  [
    'a consent wall whose buttons are fields',
    'Prima di continuare',
    '<p>Noi e i nostri partner usiamo cookie per misurare il pubblico e mostrare annunci.</p><input type="submit" value="Accetta tutto">',
  ],
  ['a sign-in form with no text', 'Tag', '<form><input name="user"><input type="password"></form>'],
  ['a menu that has a link to log in', 'Field Journal', `<ul>${links(['Pears', 'Plums', 'Log in'])}</ul>`],
  ['a missing page', 'Page not found', '<p>We looked everywhere, but there is nothing at this address.</p>'],
  [
    'a bare menu',
    'Field Journal',
    `<ul>${links(['Pears', 'Plums', 'Bees and hives', 'Frost records', 'Visiting the orchard'])}</ul>`,
  ],
  [
    'a menu in groups',
    'Site map',
    `<h2>Fruit</h2><ul>${links(['Pears', 'Plums'])}</ul><h2>Visits</h2><ul>${links(['Opening hours', 'How to find us'])}</ul>`,
  ],
])('finds no article on %s, names the wall and gives the whole body', async (name, title, body) => {
  const { articleFound, articleText, wall } = await collect(page(title, `<main><h1>${title}</h1>${body}</main>`));
  expect(articleFound).toBe(false);
  expect(wall).toBe(WALLS.find(([pattern]) => pattern.test(name))?.[1] ?? null);
  expect(articleText).toMatch(/Archive[^]*© Field Journal/);
});

test.each([
  ['a post about signing in', 'Why I never log in', '<p>I lost my password in March. Life has been quieter since.</p>'],
  [
    'a post about robots',
    'A robot in the orchard',
    '<p>It picks pears. It is not a robot that I would trust with plums.</p>',
  ],
  [
    'a recipe for cookies',
    'Pear cookies',
    '<p>These cookies take ten minutes. Most children will accept two.</p><button>Print</button>',
  ],
  [
    'a post with a comment form',
    'Quince',
    '<p>The first quince opened today. That is a week early.</p><div id="respond"><p>Log in to reply.</p><form><textarea></textarea></form></div>',
  ],
  ['a short post in Chinese', '梨花开了', '<p>今天第一朵梨花开了。比去年早六天。</p>'],
  ['a poem', 'Frost', '<p>White on the wall<br>white on the bough<br>nothing at all<br>to be done about it now</p>'],
])('finds %s', async (_, title, body) => {
  const { articleFound, articleText } = await collect(page(title, `<article><h1>${title}</h1>${body}</article>`));
  expect(articleFound).toBe(true);
  expect(articleText).not.toContain('Archive');
});

test.each([
  [
    'How to reset your password',
    '<p>Choose Forgot password, and we send you a link.</p><p>Was this helpful? <button>Yes</button></p>',
  ],
  ['Why I dread a captcha', '<p>Yesterday one asked me to pick out every pear, and I failed three times.</p>'],
  [
    'Quince',
    '<p>The first quince opened today. That is a week early.</p><form><input type="email"><textarea></textarea></form>',
  ],
])('finds “%s” in a frame that says nothing', async (title, body) => {
  expect((await collect(page(title, `<div><h1>${title}</h1>${body}</div>`))).articleFound).toBe(true);
});

test('knows a bot check that is only a frame', async () => {
  expect((await collect('<iframe src="captcha"></iframe>')).wall).toBe('bot-check');
});

test('names an empty page after its host', async () => {
  expect(await collect('<!doctype html>')).toMatchObject({ articleFound: false, title: 'localhost', author: null });
});
