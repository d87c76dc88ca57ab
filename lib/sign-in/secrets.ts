// Pages repeat a session's secrets in their scripts, links and addresses. None may be stored with them.
import type { Steps } from '~/lib/async/steps';
import { decoded } from '~/lib/downloads/names';
import type { Extraction } from '~/types/extraction';

const CREDENTIAL_NAME = /sess|sid$|token|auth(?!or(?!i))|[cx]srf|jwt|secret|login|logged|clearance/i;
const PREFERENCE_NAME = /name|mail|_user$|lang|locale|zone|^tz$|theme|country/i;
const SECRET_PARAMETER =
  /[?&#;](?:[^=&#;]*pass(?:word|wd|code)|pass|pwd?|otp|(?:access|id|refresh)_token)(?:%5D|\])?=([^&#;]+)/gi;
const FORM_TOKEN = /[?&][\w-]*(?:[cx]srf[\w-]*|sectok|sesskey|nonce|authenticity_token)=([^&#\s]{8,})/gi;
/** Anything shorter would be found in ordinary text. */
const SHORTEST = { typed: 6, credential: 8, other: 12 };
const LONGEST_PATTERN = 4096;
/** The app chose these values, and a password such as "background" must not spoil them. */
const OWN_FIELDS = ['id', 'extractionId', 'kind', 'type', 'group', 'wall', 'fetchedAt', 'updatedAt'];

/**
 * The values among `name=value` pairs that can be a session's keys. Others, such as a language or the last page read,
 * are also the page's own text. `scriptNames` names the cookies that are not HttpOnly.
 */
export function cookieSecrets(pairs: string[], scriptNames: string[], pageUrl: string): string[] {
  const [place = ''] = pageUrl.split(/[;?#]/);
  return pairs.flatMap((pair) => {
    const [, name = '', value = ''] = /^([^=]*)="?(.*?)"?$/.exec(pair) ?? [];
    if (/^(https?:)?\//.test(decoded(value)) || /^[A-Z]?[a-z]{0,15}$/.test(value) || place.includes(value)) return [];
    const isSecret = CREDENTIAL_NAME.test(name)
      ? value.length >= SHORTEST.credential
      : value.length >= SHORTEST.other &&
        !scriptNames.includes(name) &&
        !PREFERENCE_NAME.test(name) &&
        !pageUrl.includes(value);
    return isSecret ? [...new Set([value, decoded(value)])] : [];
  });
}

/** What a form that is sent by GET, or a sign-in service, has put in an address. */
export function addressSecrets(url: string): string[] {
  return [...url.matchAll(SECRET_PARAMETER)].flatMap(([, value = '']) => [value, decoded(value.replaceAll('+', ' '))]);
}

/** The tokens with which a session's forms are sent, where links and meta tags repeat them. */
export function formTokens({ links, meta }: Pick<Extraction, 'links' | 'meta'>): string[] {
  const named = [...links.map(({ href }) => href), ...meta.map(({ key, value }) => `?${key}=${value}`)].join('\n');
  const values = [...named.matchAll(FORM_TOKEN)].map(([, value = '']) => decoded(value));
  return values.filter((value) => /\d/.test(value));
}

/** Finds a secret however an address, HTML, JSON or Markdown escapes its signs. `clue` is a part that none of them changes. */
function finderOf(secret: string): { clue: string; pattern: RegExp | string } {
  if (secret.length > LONGEST_PATTERN) return { clue: secret, pattern: secret };
  const [clue = ''] = secret.split(/[^\da-z]/i).sort((one, other) => other.length - one.length);
  const source = secret.replace(/[^\dA-Za-z]/gu, (sign) => {
    const literal = sign.replace(/[!-~]/, '\\$&');
    return String.raw`(?:&#?\w+;|(?:%\w\w){${new TextEncoder().encode(sign).length}}|\\u\w{4}|\\?${literal}|\+)`;
  });
  return { clue, pattern: new RegExp(source, 'g') };
}

/** Overwrites the secrets in every string of `data`, at any depth. Lengths stay, since parts of a result point into others. */
export function* maskSecrets(data: object, secrets: string[]): Steps<void> {
  const finders = [...new Set(secrets.map((secret) => secret.trim()))]
    .filter(({ length }) => length >= SHORTEST.typed)
    .map(finderOf);
  const holders = finders.length ? [data as Record<string, unknown>] : [];
  for (const holder of holders) {
    for (const [key, value] of Object.entries(holder)) {
      if (value && typeof value === 'object') holders.push(value as Record<string, unknown>);
      if (typeof value !== 'string' || OWN_FIELDS.includes(key) || value.startsWith('data:')) continue;
      for (const { clue, pattern } of finders) {
        if (value.includes(clue))
          yield (holder[key] = `${holder[key]}`.replaceAll(pattern, ({ length }) => 'x'.repeat(length)));
      }
    }
    yield;
  }
}
