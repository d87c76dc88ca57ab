import { htmlPage } from '../factories/page';
import { setUpCollector } from '../support/collector';

const { collect } = setUpCollector();
const link = (inner, href = 'story') => `<a href="${href}">${inner}</a> `;
const first = async (body) => (await collect(htmlPage(body))).links[0];

test('keeps every different name, in order', async () => {
  const body = ['', '<img alt="Vignette">', '3 mai', 'Le port rouvre', '3  mai'].map((name) => link(name)).join('');
  expect(await first(body)).toMatchObject({ text: 'Vignette', texts: ['Vignette', '3 mai', 'Le port rouvre'] });
});

test.each([
  ['Ebbe', link('<img alt="Ein Bagger liegt im Morgennebel vor der Mole">') + `<h3>${link('Ebbe')}</h3>`],
  ['Abre el puerto', link('12 de septiembre de 2026') + link('Abre el puerto') + link('14 comentarios')],
  ['Port opens', link('<time>Wednesday the 12th of September</time>') + link('Port opens')],
  ['港が再開', link('2026年3月12日') + link('<img alt="サムネイル">') + link('港が再開') + link('続きを読む')],
  ['Port opens', link('Port opens') + link('The council voted on Monday to open the port again.')],
  ['Port opens', link('Port opens') + link('Continue reading Port opens')],
  ['Порт открыт', `<h4>${link('12 марта')}</h4><h2>${link('Порт открыт')}</h2>`],
  ['Satama', ['Satama', 'Laituri'].map((name) => link('Lue koko juttu', name) + link(name, name)).join('')],
  ['Pixel 9', link('<img alt="Produktbild">') + `<p class="card__title">${link('Pixel 9')}</p>` + link('Ansehen')],
])('shows %s as the most telling name', async (displayText, body) => {
  expect(await first(body)).toMatchObject({ displayText });
});

test.each([
  [link('Port') + link('<img alt="">'), true],
  [link('<span class="sr-only">Port</span>'), false],
  [`<div hidden>${link('')}</div>`, false],
  [`<p aria-hidden="true">${link('<img alt="">')}</p>`, false],
])('nameMissing of %s is %s', async (body, nameMissing) => expect(await first(body)).toMatchObject({ nameMissing }));
