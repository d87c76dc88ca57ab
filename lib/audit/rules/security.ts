import type { Csp } from 'csp_evaluator/dist/csp';
import { evaluateForFailure } from 'csp_evaluator/dist/lighthouse/lighthouse_checks';
import { CspParser } from 'csp_evaluator/dist/parser';
import { isLoopback } from '~/lib/address/reach';
import { headerValue } from '~/lib/http/headers';
import { maskCookies } from '~/lib/text/cookie-mask';
import type { Header } from '~/types/details';
import type { Extraction } from '~/types/extraction';
import {
  inHeaders,
  inMarkup,
  missingUnless,
  PASSED,
  type AuditedPage,
  type Evidence,
  type Outcome,
  type Place,
  type Rule,
} from '../rule';
import { attributePlace, metaValues } from '../tags';
import { isPictureOrSource } from './resources';

const HEADERS: Place = { section: 'Headers', find: '' };

const isHttps = ({ finalUrl }: Extraction): boolean => finalUrl.startsWith('https:');

function needsHeader(name: string, value: RegExp): Rule['check'] {
  return (page) => inHeaders(page, (headers) => missingUnless(value.test(headerValue(headers, name) ?? '')));
}

function parsePolicies(texts: string[]): Csp[] {
  return texts.filter((text) => text.trim()).map((text) => new CspParser(text).csp);
}

function headerPolicies({ headers, headersStatus }: Extraction): Csp[] {
  return headersStatus === null ? parsePolicies(headerValue(headers, 'content-security-policy')?.split(',') ?? []) : [];
}

function policiesOf(page: Extraction): Csp[] {
  return [...headerPolicies(page), ...parsePolicies(metaValues(page, 'content-security-policy'))];
}

function mixedContent(page: AuditedPage): Outcome {
  const insecure = new Map<string, Evidence>();
  function add(value: string, detail: string, place?: Place): void {
    if (value.startsWith('http:') && !insecure.has(value)) insecure.set(value, { value, detail, place });
  }
  for (const file of page.files)
    if (isPictureOrSource(file) && file.use !== 'apart') add(file.url, file.kind, file.place);
  for (const { id, kind, variants } of page.images) {
    for (const { src, linked } of variants) if (!linked && kind !== 'social') add(src, 'image', { image: id });
  }
  for (const frame of page.markup?.frames ?? []) add(frame, 'frame', attributePlace('src', frame));
  return insecure.size ? [...insecure.values()] : inMarkup(page, () => PASSED);
}

function insecureCookies(headers: Header[]): Evidence[] {
  const cookies = maskCookies(headers).filter(
    ({ name, value }) => name === 'set-cookie' && !/;\s*secure\s*([;=]|$)/i.test(value),
  );
  // A row without a name may be only the rest of another cookie's value.
  const names = cookies.flatMap(({ value }) => /^([^=;]+)=/.exec(value)?.[1]?.trim() ?? []);
  return Array.from(new Set(names), (value) => ({ value }));
}

export const SECURITY_RULES: Rule[] = [
  {
    rule: 'mixed-content',
    severity: 'error',
    subject: 'Secure files',
    title: 'Mixed content',
    message: 'Browsers block or rewrite http files on an https page: name them with https.',
    appliesTo: isHttps,
    check: mixedContent,
  },
  {
    rule: 'not-https',
    severity: 'warning',
    subject: 'HTTPS',
    title: 'Not served over HTTPS',
    message: 'Anyone on the network can read or change the page: serve it over https, and redirect http there.',
    appliesTo: (page) => isHttps(page) || !isLoopback(page.finalUrl),
    check: (page) => (isHttps(page) ? PASSED : [{ value: page.finalUrl }]),
  },
  {
    rule: 'hsts-missing',
    severity: 'warning',
    subject: 'HSTS',
    title: 'No HSTS',
    message: 'Browsers may still try plain http first: send Strict-Transport-Security with a max-age above zero.',
    place: HEADERS,
    appliesTo: isHttps,
    check: needsHeader('strict-transport-security', /max-age\s*=\s*"?0*[1-9]/i),
  },
  {
    rule: 'cookie-insecure',
    severity: 'warning',
    subject: 'Secure cookies',
    title: 'Cookies without Secure',
    message: 'These cookies can travel over plain http: set them with the Secure attribute.',
    place: { section: 'Headers', find: 'set-cookie' },
    appliesTo: isHttps,
    check: (page) => inHeaders(page, insecureCookies),
  },
  {
    rule: 'csp-missing',
    severity: 'note',
    subject: 'Content security policy',
    title: 'No content security policy',
    message: 'Nothing limits what an injected script may do: send an enforced Content-Security-Policy.',
    place: HEADERS,
    check: (page) => (policiesOf(page).length ? PASSED : inHeaders(page, () => 'missing')),
  },
  {
    rule: 'csp-weak',
    severity: 'note',
    subject: 'Strength of the policy',
    title: 'Weak content security policy',
    message: 'The policy would not stop every injected script: tighten these directives.',
    appliesTo: (page) => policiesOf(page).length > 0,
    check: (page) =>
      inHeaders(page, () => {
        const section = headerPolicies(page).length ? 'Headers' : 'HTML';
        return evaluateForFailure(policiesOf(page)).map(({ directive, value, description }) => ({
          value: value ? `${directive} ${value}` : directive,
          detail: description,
          place: { section, find: 'content-security-policy' },
        }));
      }),
  },
  {
    rule: 'nosniff-missing',
    severity: 'note',
    subject: 'Type sniffing',
    title: 'Type sniffing allowed',
    message: 'Browsers may guess a file’s type and run it: send X-Content-Type-Options: nosniff.',
    place: HEADERS,
    check: needsHeader('x-content-type-options', /^\s*nosniff\s*(,|$)/i),
  },
  {
    rule: 'framing-allowed',
    severity: 'note',
    subject: 'Framing',
    title: 'Any site may frame the page',
    message: 'Another site can frame the page to steal clicks: send frame-ancestors in a policy, or X-Frame-Options.',
    place: HEADERS,
    check: (page) =>
      headerPolicies(page).some(({ directives }) => directives['frame-ancestors'])
        ? PASSED
        : needsHeader('x-frame-options', /\b(deny|sameorigin)\b/i)(page),
  },
];
