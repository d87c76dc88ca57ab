// Words that give away a line of boilerplate. The lexicon learns such words only for languages with many training pages.
import { indexWords } from './text';

const WORDS = {
  onward: `read also related more recommended next previous lesen lies auch mehr weiterlesen thema lire lisez aussi également
    lea lee leer vea ver mira también más leia também veja leggi anche lees ook czytaj przeczytaj zobacz także też również więcej läs
    lue читайте также 関 荐 阅`,
  signup: `subscribe subscription subscriber newsletter newsletters inbox signup donate membership abonnieren abo abonnement
    anmelden registrieren spenden unterstützen abonnez inscrivez suscríbete suscribirse regístrate assine iscriviti
    abbonati subskrybuj zapisz подпишитесь подписывайтесь`,
  share: `share follow tweet facebook twitter instagram whatsapp linkedin pinterest telegram teilen folgen drucken partager
    suivez compartir comparte síguenos compartilhe condividi seguici delen udostępnij поделиться`,
  credit: `© copyright photo photograph image credit credits getty shutterstock unsplash pixabay istock foto fotos bild
    bildquelle titelbild quelle dpa imago crédit crédits crédito imagen imagem fot źródło фото`,
  advert: `advertisement advertising sponsored affiliate commission anzeige werbung publicité publicidad publicidade
    pubblicità advertentie reklama reklam reklame annons annonse mainos hirdetés iklan διαφήμιση реклама إعلان`,
  comment: `comment comments reply replies responses reactions kommentar kommentare leserkommentare antworten commentaire commentaires réactions répondre comentario
    comentarios comentários responder commenti rispondi reacties komentarze odpowiedz kommentarer svara kommentit yorumlar
    komentáře komentar hozzászólások σχόλια комментарии комментариев ответить коментарі تعليقات التعليقات תגובות`,
  legal: `cookie cookies privacy consent javascript browser reserved terms datenschutz datenschutzerklärung impressum
    vorbehalten confidentialité réservés privacidad reservados riservata prywatności zastrzeżone`,
  contact: `@ contact email phone tel fax kontakt telefon pressekontakt ansprechpartner contacto contatti`,
  filing: `posted published updated tags tagged category categories filed author veröffentlicht aktualisiert schlagwörter
    kategorie autor autorin uhr publié auteur publicado actualizado etiquetas pubblicato tagi`,
  price: `€ £ $ price cart basket preis warenkorb prix panier precio carrito prezzo`,
};

const CUES = indexWords(WORDS);
const KINDS = Object.keys(WORDS);

export function hasCue(words: string[], kind: keyof typeof WORDS): boolean {
  return words.some((word) => KINDS[CUES.get(word) ?? -1] === kind);
}

export function hasNoCue(words: string[]): boolean {
  return !words.some((word) => CUES.has(word));
}

/** For each kind of cue, how early its first word comes: higher is earlier, and 0 is never. */
export function cuesIn(words: string[]): number[] {
  const earliness = new Array<number>(KINDS.length).fill(0);
  for (let index = words.length - 1; index >= 0; index--) {
    const kind = CUES.get(words[index] as string);
    if (kind !== undefined) earliness[kind] = Math.max(1, 12 - index);
  }
  return earliness;
}
