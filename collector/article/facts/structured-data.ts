import { overlap, wordsOf } from '../survey/text';

type Entity = Record<string, unknown>;

export interface StatedFacts {
  authors: string[];
  published: string | null;
}

const WORK = /Article|Posting|Report|Recipe|HowTo|Question$|Episode/;
const PAGE = /Page$/;

const isEntity = (value: unknown): value is Entity => typeof value === 'object' && value !== null;
const listOf = (value: unknown): unknown[] => (Array.isArray(value) ? value.flat() : [value]);
const textOf = (value: unknown): string => (typeof value === 'string' ? value : '');

/** Blog software escapes names for HTML even here. */
const unescaped = (name: string): string => name.replace(/&#0?39;|&#8217;/g, '’').replaceAll('&amp;', '&');

function readEntities(): Entity[] {
  const withParts = (entity: Entity, key: string): Entity[] => [entity, ...listOf(entity[key]).filter(isEntity)];
  return Array.from(document.querySelectorAll('script[type="application/ld+json" i]'), ({ textContent }): Entity[] => {
    try {
      // Raw line breaks inside strings are a common slip.
      return listOf(JSON.parse((textContent ?? '').replace(/[\n\r\t]/g, ' '))).filter(isEntity);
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
  const works = ofType(WORK);
  const matching = works.filter((work) => overlap(wordsOf(textOf(work.headline ?? work.name)), titleWords) > 0.5);
  const subjects = [...(works.length > 2 || matching.length ? matching : works), ...ofType(PAGE)];

  const named = new Map(entities.filter(({ name }) => name).map((entity) => [entity['@id'], entity.name]));
  const nameOf = (author: unknown): string =>
    textOf(isEntity(author) ? listOf(author.name ?? (author['@id'] && named.get(author['@id'])))[0] : author);
  const authors = subjects.map((subject) =>
    listOf(subject.author ?? subject.creator)
      .map(nameOf)
      .map(unescaped)
      .filter(Boolean),
  );
  return {
    authors: authors.find(({ length }) => length) ?? [],
    published: subjects.map((subject) => textOf(subject.datePublished ?? subject.dateCreated)).find(Boolean) ?? null,
  };
}
