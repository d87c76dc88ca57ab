// What the app and the reader's web view say to each other.
import { z } from 'zod';

export const textQuoteSchema = z.object({
  exact: z.string().min(1),
  prefix: z.string(),
  suffix: z.string(),
  /** An offset in the article's folded text, which is nearly the same in each form. It only decides between twins. */
  start: z.int().nonnegative(),
});
export type TextQuote = z.infer<typeof textQuoteSchema>;

/** The article's plain text, its Markdown formatted, its Markdown as written, or all the text on the page. */
export type ReaderForm = 'plain' | 'formatted' | 'source' | 'page';

export interface ReaderArticle {
  form: ReaderForm;
  /** What the form shows. */
  text: string;
  /** Only Markdown knows the headings, so the plain form needs it too. */
  markdown: string;
  address: string;
  direction: 'ltr' | 'rtl';
  language: string;
  captions: string[];
}

export interface ReaderState {
  /** Where to open: an offset like a quote's `start`. */
  opening: number;
  article: ReaderArticle;
  /** The lines above the text. */
  intro: { notice?: [title: string, detail: string]; byline: string; length: string; offersWholePage: boolean };
  /** In pixels, by address, as far as they are known. */
  pictureSizes: Record<string, [width: number, height: number]>;
  typeface: { size: number; serif: boolean; lineHeight: number };
  /** In points: the heights of the app's bars over the view, and whether they are out of the way. */
  bars: { top: number; bottom: number; folded: boolean };
  highlights: (TextQuote & { id: string; colour: string; note: string })[];
  /** While it is set, the view keeps the app told of the headings. */
  listsHeadings: boolean;
  /** What Find looks for. With `orWords`, its words are looked for if the phrase isn't there. */
  search: { query: string; orWords?: boolean };
}

export type ReaderCommand =
  /** The file of a picture that was asked for, or null if there is none. */
  | { type: 'picture'; src: string; uri: string | null }
  | { type: 'stepMatch'; by: 1 | -1 }
  | { type: 'showHeading'; index: number }
  | { type: 'showHighlight'; id: string }
  | { type: 'clearSelection' };

/** All that the reader can ask of the app, or tell it. */
export const readerEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('scroll'), offset: z.number(), range: z.number() }),
  z.object({ type: z.literal('position'), position: z.int().nonnegative(), progress: z.number().min(0).max(1) }),
  z.object({ type: z.literal('tap') }),
  z.object({ type: z.literal('wantPictures'), addresses: z.array(z.string()) }),
  z.object({ type: z.literal('openPicture'), src: z.string() }),
  z.object({ type: z.literal('openLink'), href: z.string() }),
  /** With the link that was tapped inside it, if any. */
  z.object({ type: z.literal('openHighlight'), id: z.string(), href: z.string().optional() }),
  z.object({ type: z.literal('wholePage') }),
  z.object({ type: z.literal('selection'), quote: textQuoteSchema.nullable() }),
  /** The highlights that were found in the text, in its order. */
  z.object({ type: z.literal('placed'), ids: z.array(z.string()) }),
  z.object({ type: z.literal('matches'), count: z.int(), current: z.int() }),
  z.object({ type: z.literal('headings'), headings: z.array(z.object({ text: z.string(), level: z.int() })) }),
]);
export type ReaderEvent = z.infer<typeof readerEventSchema>;
export type ReaderEventOf<Type> = Extract<ReaderEvent, { type: Type }>;
