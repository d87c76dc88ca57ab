// Words that give away a line of boilerplate. The lexicon learns such words only for languages with many training pages.
import { indexWords } from './text';

const WORDS = {
  onward: `read also related more recommended next previous lesen lies auch mehr weiterlesen thema lire lisez aussi également
    lea lee leer vea ver mira también más leia também veja leggi anche lees ook czytaj przeczytaj zobacz także też również więcej läs
    relacionadas relacionados relacionado interesar correlati gerelateerd interessieren empfehlungen gelesen
    galleries pictures galerías bildergalerien
    lue читайте также теме 関 荐 阅`,
  signup: `subscribe subscription subscriber newsletter newsletters inbox signup donate membership abonnieren abo abonnement
    anmelden registrieren spenden unterstützen abonnez inscrivez suscríbete suscribirse regístrate assine iscriviti
    abbonati subskrybuj zapisz подпишитесь подписывайтесь`,
  share: `share follow tweet facebook twitter instagram whatsapp linkedin pinterest telegram teilen folgen drucken partager
    suivez compartir comparte síguenos compartilhe condividi seguici delen udostępnij поделиться`,
  credit: `© copyright photo photograph image credit credits getty shutterstock unsplash pixabay istock foto fotos bild
    bildquelle titelbild quelle dpa imago crédit crédits crédito imagen imagem fot źródło фото`,
  advert: `advertisement advertising sponsored affiliate commission anzeige werbung publicité publicidad publicidade
    sponsor sponsors promoted advertorial partenaire patrocinado sponsorisé sponsorizzato gesponsert gesponsord sponsorowany
    pubblicità advertentie reklama reklam reklame annons annonse mainos hirdetés iklan διαφήμιση реклама إعلان`,
  comment: `comment comments reply replies responses reactions kommentar kommentare leserkommentare antworten commentaire commentaires réactions répondre comentario
    comentarios comentários responder commenti rispondi reacties komentarze odpowiedz kommentarer svara kommentit yorumlar
    komentáře komentar hozzászólások σχόλια комментарии комментариев ответить коментарі تعليقات التعليقات תגובות`,
  legal: `cookie cookies privacy consent javascript browser reserved terms datenschutz datenschutzerklärung impressum
    vorbehalten confidentialité réservés privacidad reservados riservata prywatności zastrzeżone`,
  disclaimer: `disclaimer disclosure advice liability warranty necessarily redistributed constitute constitutes informational
    liable relied purposes substitute professional consult republished reproduced reproduction permission views opinions
    reflect accuracy investment unauthorized unauthorised prohibited beratung nachdruck genehmigung richtigkeit vollständigkeit
    interdite autorisation prohibida reproducción autorización vietata riproduzione proibida reprodução
    рекомендацией перепечатка запрещена haftungsausschluss haftung gewähr anlageberatung avertissement responsabilité responsabilidad asesoramiento responsabilità
    aansprakelijk дисклеймер ответственности 責`,
  contact: `@ contact email phone tel fax kontakt telefon pressekontakt ansprechpartner contacto contatti`,
  filing: `posted published updated tags tagged category categories filed author veröffentlicht aktualisiert schlagwörter
    kategorie autor autorin uhr publié auteur publicado actualizado etiquetas pubblicato tagi`,
  price: `€ £ $ price cart basket preis warenkorb prix panier precio carrito prezzo`,
};

export type Cue = keyof typeof WORDS;
/** For each kind of cue, how early its first word comes: higher is earlier, and 0 is never. */
export type Cues = Readonly<Record<Cue, number>>;

const CUE_OF = indexWords(WORDS);
export const NO_CUES = Object.fromEntries(Object.keys(WORDS).map((cue) => [cue, 0])) as Cues;
/** These scripts have no spaces, so each sign counts as a word. */
const UNSPACED: [Cue, RegExp][] = [
  ['comment', /コメント|返信|评论|評論|留言|댓글/],
  ['advert', /[广廣広]告|광고|スポンサ/],
];

/** How many different words of one cue there are. */
export function countCues(words: string[], cue: Cue): number {
  return new Set(words.filter((word) => CUE_OF.get(word) === cue)).size;
}

export function cuesIn(words: string[]): Cues {
  let cues = NO_CUES;
  for (let index = words.length - 1; index >= 0; index--) {
    const cue = CUE_OF.get(words[index] as string);
    if (cue) cues = { ...cues, [cue]: Math.max(1, 12 - index) };
  }
  if ((words[1] ?? '') < '\u3040') return cues;
  const text = words.join('');
  const cue = UNSPACED.find(([, pattern]) => pattern.test(text))?.[0];
  return cue ? { ...cues, [cue]: 12 } : cues;
}
