import { unescaped } from '../../dom/markup';
import { overlap, wordsOf } from '../features/text';

type Entity = Record<string, unknown>;

export interface StatedFacts {
  authors: string[];
  published: string | null;
}

const WORK = /Article|Posting|Report|Recipe|HowTo|Question$|Episode/;
const PAGE = /Page$/;

const isEntity = (value: unknown): value is Entity => typeof value === 'object' && value !== null;
const listOf = (value: unknown): unknown[] => (Array.isArray(value) ? value.flat() : [value]);
const textOf = (value: unknown): string =>
  typeof value === 'string' ? value : isEntity(value) ? textOf(value['@value']) : '';

/** Common slips are raw line breaks inside strings, and a comment or a semicolon around the data. */
const repaired = (json: string): string =>
  /^[^[{]*(.*[\]}])/s.exec(json.replace(/[\n\r\t]|<!\[CDATA\[|\]\]>/g, ' '))?.[1] ?? '';

const fullName = ({ name, givenName, familyName }: Entity): string =>
  textOf(listOf(name)[0]) || `${textOf(givenName)} ${textOf(familyName)}`.trim();

function readEntities(): Entity[] {
  const withParts = (entity: Entity, key: string): Entity[] => [entity, ...listOf(entity[key]).filter(isEntity)];
  return Array.from(document.querySelectorAll('script[type="application/ld+json" i]'), ({ textContent }): Entity[] => {
    try {
      return listOf(JSON.parse(repaired(textContent ?? ''))).filter(isEntity);
    } catch {
      return [];
    }
  })
    .flat()
    .flatMap((entity) => withParts(entity, '@graph'))
    .flatMap((entity) => (entity['@type'] === 'FAQPage' ? [entity] : withParts(entity, 'mainEntity')));
}

/** What the page's JSON-LD says of the work with this title, and not of others that it lists. */
export function readStructuredData(title: string): StatedFacts {
  const entities = readEntities();
  const ofType = (type: RegExp): Entity[] =>
    entities.filter((entity) => listOf(entity['@type']).some((name) => type.test(textOf(name))));
  const titleWords = new Set(wordsOf(title));
  const works = [...new Set([...ofType(WORK), ...ofType(/Review$/).filter(({ headline }) => headline)])];
  const matching = works.filter((work) => overlap(wordsOf(textOf(work.headline ?? work.name)), titleWords) > 0.5);
  const subjects = [...(works.length > 2 || matching.length ? matching : works), ...ofType(PAGE)];

  const named = new Map(entities.filter(fullName).map((entity) => [entity['@id'], fullName(entity)]));
  // Blog software escapes names for HTML even here.
  const nameOf = (author: unknown): string =>
    unescaped(textOf(isEntity(author) ? fullName(author) || (author['@id'] && named.get(author['@id'])) : author));
  const authors = subjects.map((subject) =>
    listOf(subject.author ?? subject.creator)
      .map(nameOf)
      .filter(Boolean),
  );
  return {
    authors: authors.find(({ length }) => length) ?? [],
    published: subjects.map((subject) => textOf(subject.datePublished ?? subject.dateCreated)).find(Boolean) ?? null,
  };
}
