import type { ImageView } from '~/lib/images/view';
import type { LinkView } from '~/lib/links/select';
import type { Markup } from '~/types/audit';
import type { Header } from '~/types/details';
import type { Extraction } from '~/types/extraction';
import type { PageFile } from './files';

/** The gravest first. */
export const SEVERITIES = ['error', 'warning', 'note'] as const;
export type Severity = (typeof SEVERITIES)[number];
export const SEVERITY_NAMES = { error: 'Error', warning: 'Warning', note: 'Note' };

/** Where in a Result something can be seen. */
export type Place =
  | { section: 'Images'; view: Partial<ImageView> }
  | { section: 'Links'; view: Partial<LinkView> }
  | { section: 'HTML' | 'Headers' | 'Metadata'; find: string }
  | { section: 'Fonts' }
  | { image: string }
  | { source: string };

export interface Evidence {
  /** The address or value at fault. */
  value: string;
  detail?: string;
  place?: Place;
}

export interface Uncertainty {
  /** Why the check is incomplete. */
  unknown: string;
  /** The values that could not be checked, if the others could. */
  unchecked?: string[];
  /** The faults among those others. */
  evidence?: Evidence[];
}

/** A list is a fault unless it is empty. `missing` is a fault with nothing to show. */
export type Outcome = Evidence[] | 'missing' | Uncertainty;

export interface AuditedPage extends Extraction {
  files: PageFile[];
}

export interface Rule {
  rule: string;
  severity: Severity;
  /** What is checked, for the lists of what passed and what is unknown. */
  subject: string;
  /** The fault in a few words. */
  title: string;
  /** What is wrong and what to do. */
  message: string;
  place?: Place;
  appliesTo?(page: AuditedPage): boolean;
  check(page: AuditedPage): Outcome;
}

export const PASSED: Outcome = [];
export const NOT_RECORDED: Outcome = { unknown: 'This was not recorded when the page was saved. Extract it again.' };

export function missingUnless(isPresent: unknown): Outcome {
  return isPresent ? PASSED : 'missing';
}

export function inHeaders({ headers, headersStatus }: Extraction, check: (headers: Header[]) => Outcome): Outcome {
  if (headers.length && headersStatus === null) return check(headers);
  return { unknown: 'The page’s own headers could not be read.' };
}

export function inMarkup({ markup }: Extraction, check: (markup: Markup) => Outcome): Outcome {
  return markup ? check(markup) : { unknown: 'The stored HTML has not been read yet.' };
}
