import { familyNameFirst, type Citation } from './citation';

export function citationAsRis(citation: Citation): string {
  const { date, journal, pages } = citation;
  const fields = [
    ['TY', journal ? 'JOUR' : 'ELEC'],
    ['TI', citation.title],
    ...citation.authors.map((name) => ['AU', familyNameFirst(name, citation) ?? name]),
    ['PY', date.slice(0, 4)],
    ['DA', date.replaceAll('-', '/')],
    ['T2', journal || citation.site],
    ['VL', citation.volume],
    ['IS', citation.issue],
    ['SP', pages[0]],
    ['EP', pages[1]],
    ['PB', citation.publisher],
    ['DO', citation.doi],
    ['UR', citation.address],
    ['LA', citation.language],
    ['Y2', citation.accessed.replaceAll('-', '/')],
  ];
  return `${fields.flatMap(([tag, value]) => (value ? `${tag}  - ${value}\r\n` : [])).join('')}ER  - \r\n`;
}
