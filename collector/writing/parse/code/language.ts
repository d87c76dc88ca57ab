import { classOf } from '../../../dom/attributes';

const ATTRIBUTES = [
  'data-language',
  'data-lang',
  'data-code-language',
  'data-tagsearch-lang',
  'data-enlighter-language',
  'language',
  'syntax',
];
/** Class names that say in so many words that they name a language. */
const NAMING_CLASS =
  /(?:^|\s)(?:language-|lang[-:]|brush: ?|highlight-(?:source|text)-|mw-highlight-lang-|sourceCode |src src-)([\w+#]+(?:-[a-z]+)?)/;
/** Others give the bare name, or put a word before it that may mean anything. */
const KNOWN_LANGUAGE = new RegExp(
  `(?:^|\\s)(?:highlight-|code-|sh_)?(${[
    'bash|sh|shell|zsh|console|powershell|bat|c|cpp|c\\+\\+|csharp|cs|objectivec|swift|java|kotlin|scala|groovy|dart',
    'go|rust|zig|python3?|py|pycon|ipython3?|ruby|rb|perl|php|lua|r|julia|matlab|haskell|ocaml|elixir|erlang|clojure|lisp',
    'javascript|js|jsx|typescript|ts|tsx|html|xml|css|scss|json|yaml|yml|toml|ini|sql|graphql|diff|http|nginx',
    'dockerfile|docker|makefile|make|cmake|markdown|md|rst|latex|tex',
  ].join('|')})(?:\\s|$)`,
);
const LANGUAGE_NAME = /^[\w+#.-]{1,20}$/;
const NO_LANGUAGE = /^(none|(plain)?(text)?|txt|default|auto|undefined|null|nohighlight|numberSource|sourceCode)$/i;
const WRAPPERS_TO_ASK = 4;
/** A wrapper holds the code and perhaps a title and a button. With more, it is part of the page. */
const MOST_CHILDREN_OF_WRAPPER = 4;

function namedBy(element: Element): string | undefined {
  const settings = `${classOf(element)} ${element.getAttribute('data-syntaxhighlighter-params') ?? ''}`;
  const className = settings.replace(/\b(numberSource|lang(uage)?-(auto|undefined)) ?/g, '');
  const name =
    ATTRIBUTES.map((attribute) => element.getAttribute(attribute)).find(
      (value) => value && LANGUAGE_NAME.test(value),
    ) ??
    NAMING_CLASS.exec(className)?.[1] ??
    KNOWN_LANGUAGE.exec(`${className} ${element.localName === 'pre' ? (element.getAttribute('lang') ?? '') : ''}`)?.[1];
  return name?.toLowerCase();
}

/** The language that a block's own elements or its wrappers name, or `''`. */
export function languageOf(firstPart: Element, block: Element): string {
  const candidates = [firstPart.querySelector('code'), firstPart.querySelector('pre'), firstPart, block];
  let wrapper = block.parentElement;
  for (let level = 0; level < WRAPPERS_TO_ASK && wrapper; level++, wrapper = wrapper.parentElement) {
    if (!/^(div|figure|code|pre|td|\w+-[\w-]+)$/.test(wrapper.localName)) break;
    if (wrapper.children[MOST_CHILDREN_OF_WRAPPER]) break;
    candidates.push(wrapper);
  }
  const pageLanguage = document.documentElement.lang.toLowerCase().split('-')[0];
  for (const candidate of candidates) {
    const name = candidate && namedBy(candidate);
    if (name && name.split('-')[0] !== pageLanguage) return NO_LANGUAGE.test(name) ? '' : name;
  }
  return '';
}
