// Sites with each kind of wall, on one loopback server under several names. Every control is at a known place.
import { text } from 'node:stream/consumers';
import { png, startSite } from './site';

export const PASSWORD = 'Tr0ub4dor &3<é>';
export const FORM_TOKEN = 'form-7c1e9a40d2';
export const TICKET = 'ST-55ab01c7';
export const HEADLINE = 'Minutes of the pear committee';
/** Where the first, second and third control of a page lie. */
export const CONTROLS = [0, 1, 2].map((row) => ({ x: 100, y: 30 + 60 * row }));

const STYLE = `<meta name="viewport" content="width=device-width"><style>body { margin: 200px 16px; font: 16px sans-serif }
  .control { position: absolute; left: 16px; width: 240px; height: 40px; top: calc(10px + 60px * var(--row, 0)) }</style>`;
const SENTENCES = [
  'The committee met in the old orchard, and agreed that the late pears would be picked before the first frost.',
  'Members who have ladders are asked to bring them, since the tallest trees have borne more fruit than in any year.',
  'The treasurer reported that the new press is paid for, and that there is money left over for forty young trees.',
];

export const article = (extra = '', title = HEADLINE) => `<!doctype html><title>${title}</title>${STYLE}
  <article><h1>${title}</h1>${SENTENCES.map((sentence) => `<p>${sentence}</p>`).join('')}
  <img src="/private.png" alt="The press" width="320" height="200">${extra}</article>`;

export const signInForm = (action: string) => `<!doctype html><title>Sign in</title>${STYLE}<h1>Sign in</h1>
  <form method="post" action="${action}">
  <input class="control" type="password" name="password" placeholder="Password" oninput="this.setAttribute('value', this.value)">
  <button class="control" style="--row: 1">Sign in</button></form>
  <button class="control" style="--row: 2" onclick="window.open('http://id.example/popup')">Sign in with Orchard ID</button>`;

const CONSENT = `<!doctype html><title>Before you continue</title>${STYLE}<h1>Before you continue</h1>
  <p>We and our partners use cookies to personalise content. Do you accept all cookies?</p>
  <form method="post" action="/consent"><button class="control">Accept all</button></form>`;

const CHALLENGE = `<!doctype html><title>Just a moment...</title>${STYLE}<h1>Verify you are human</h1>
  <p>Checking your browser before you go on.</p>
  <button class="control" onclick="event.isTrusted && fetch('/pass?sum=' + 6 * 7).then(() => location.reload())">I am human</button>`;

const TOKEN_APP = `<!doctype html><title>Sign in</title>${STYLE}<body><script>
  async function show() {
    const headers = { authorization: localStorage.token };
    const reply = await fetch('/api/article', { headers });
    const next = new DOMParser().parseFromString(await reply.text(), 'text/html');
    if (reply.ok) next.images[0].src = URL.createObjectURL(await (await fetch('/private.png', { headers })).blob());
    document.title = next.title;
    document.body.replaceChildren(...next.body.childNodes);
  }
  onsubmit = async (event) => {
    event.preventDefault();
    const body = new URLSearchParams(new FormData(event.target));
    localStorage.token = await (await fetch('/api/token', { method: 'POST', body })).text();
    show();
  };
  show();
</script>`;

const NAMES = ['club', 'media.club', 'company', 'id', 'app', 'news', 'guarded', 'other'].map(
  (name) => `${name}.example`,
);

export async function startWalledSite() {
  /** The sessions that work now, and all that ever did. */
  const [sessions, issued] = [new Set<string>(), [] as string[]];
  function newSession() {
    sessions.add(issued[issued.push(`k3y${crypto.randomUUID().replaceAll('-', '')}`) - 1]!);
    return issued.at(-1)!;
  }
  const sessionOf = ({ headers }) =>
    [/member=(\w+)/.exec(headers.cookie)?.[1], headers.authorization].find((key) => sessions.has(key));
  const cookie = (more = '') => ({ 'set-cookie': `member=${newSession()}; HttpOnly; Path=/${more}` });
  const redirect = (location: string, headers = {}) => ({ status: 303, headers: { location, ...headers } });
  const knowsPassword = async (request) => new URLSearchParams(await text(request)).get('password') === PASSWORD;
  const query = (request, name: string) => new URL(request.url, 'http://localhost').searchParams.get(name) ?? '';

  /** A route that only members get. Which wall the others meet goes by the host. */
  const forMembers = (page) => (request) => {
    const name = request.headers.host.split('.')[0];
    const session = sessionOf(request);
    if (name === 'app') return TOKEN_APP;
    if (session) return typeof page === 'function' ? page(session, request) : page;
    if (name === 'company') return redirect('http://id.example/login?next=/authorize');
    if (name === 'news') return CONSENT;
    if (name === 'guarded') return { status: 403, body: CHALLENGE };
    return redirect(`/login?next=${encodeURIComponent(request.url)}`);
  };

  const site = await startSite({
    '/minutes': forMembers((session, request) =>
      article(
        `<img src="http://other.example/200x100.png" alt="A pear"><a href="/logout?key=${session}">Leave</a>
        <form><input type="hidden" name="form" value="${FORM_TOKEN}"></form><script>var session = "${session}"</script><script src="/session.js"></script>`,
        `${HEADLINE} ${query(request, 'part')}`.trim(),
      ),
    ),
    '/session.js': (request) => ({ type: 'text/javascript', body: `var key = '${sessionOf(request)}'` }),
    '/login': async (request) =>
      request.method === 'POST' && (await knowsPassword(request))
        ? redirect(query(request, 'next'), cookie())
        : signInForm(request.url!),
    '/logout': (request) => (sessions.delete(sessionOf(request)), 'Goodbye'),
    '/authorize': () => redirect(`http://company.example/callback?ticket=${TICKET}`),
    '/callback': () => redirect('/minutes', cookie()),
    '/consent': () => redirect('/minutes', cookie()),
    '/pass': (request) => ({ headers: query(request, 'sum') === '42' ? cookie() : {} }),
    '/api/token': async (request) => ((await knowsPassword(request)) ? newSession() : ''),
    '/api/article': (request) => (sessionOf(request) ? article() : { status: 401, body: signInForm('') }),
    '/private.png': (request) =>
      sessionOf(request) ? { type: 'image/png', body: png(320, 200) } : { status: 403, body: 'Members only' },
  });
  const hosts = Object.fromEntries(NAMES.map((name) => [name, { port: site.port }]));
  return {
    ...site,
    hosts,
    sessions,
    issued,
    cookie,
    sessionOf,
    forMembers,
    requestsTo: (host: string) => site.requests.filter(({ headers }) => headers.host === host),
    /** All that must never be stored. The password is known by the part that no escaping changes. */
    secrets: () => [...issued, FORM_TOKEN, TICKET, 'Tr0ub4dor'],
  };
}
