/* An article's content, in the reader and in the PDF. Colours are the app's palette, as "hue saturation lightness". */
@import 'temml/dist/Temml-Local.css';
@import './code-colours.css';

:root {
  --mono: ui-monospace, 'Source Code Pro', Menlo, monospace;
}

p,
ul,
ol,
pre,
blockquote,
.table {
  margin: 0 0 1em;
}
h1,
h2,
h3,
h4,
h5,
h6 {
  margin: 1.6em 0 0.5em;
  font-size: 1em;
  font-weight: 650;
  line-height: 1.25;
  break-after: avoid;
}
h1,
h2 {
  font-size: 1.3em;
}
h3 {
  font-size: 1.13em;
}
h5,
h6 {
  color: hsl(var(--muted-foreground));
}
:is(article, blockquote, li) > :first-child {
  margin-top: 0;
}
blockquote > :last-child {
  margin-bottom: 0;
}
strong {
  font-weight: 650;
}
a {
  color: hsl(var(--primary));
  text-decoration-color: hsl(var(--primary) / 0.35);
  text-decoration-thickness: 1px;
  text-underline-offset: 0.2em;
}
sup,
sub {
  font-size: 0.72em;
  line-height: 0;
}
hr {
  margin: 1.5em 0;
  border: 0;
  border-top: 1px solid hsl(var(--border));
}

/* These scripts have no italic. */
:is(:lang(zh), :lang(ja), :lang(ko), [dir='rtl']) em {
  font-style: normal;
  font-weight: 600;
}
:lang(ja) {
  line-break: strict;
}
:lang(ko) {
  word-break: keep-all;
}

ul,
ol {
  padding-inline-start: 1.7em;
}
ul {
  padding-inline-start: 1.25em;
}
li > * {
  margin-bottom: 0.4em;
}
li::marker {
  color: hsl(var(--muted-foreground));
}
ul > li:has(> .task) {
  margin-inline-start: -1.25em;
  list-style: none;
}

/* Replies in a thread are quotations too, up to eight deep. */
blockquote {
  padding-inline-start: 0.85em;
  border-inline-start: 2px solid hsl(var(--primary) / 0.3);
}
blockquote blockquote {
  padding-inline-start: 0.55em;
  border-color: hsl(var(--border));
}
.post-byline {
  margin-bottom: 0.35em;
  color: hsl(var(--muted-foreground));
  font-size: 0.85em;
  break-after: avoid;
}
.post-byline strong {
  color: hsl(var(--primary));
  font-size: 1.08em;
}

img {
  max-width: 100%;
  object-fit: contain;
  vertical-align: middle;
}
.figure {
  margin: 1.4em 0;
  text-align: center;
}
.caption {
  display: block;
  margin-top: 0.7em;
  color: hsl(var(--muted-foreground));
  font-size: 0.8em;
  line-height: 1.45;
  text-align: start;
  break-before: avoid;
}
p.caption {
  margin: -1em 0 1.9em;
}
.missing {
  display: inline-block;
  box-sizing: border-box;
  padding: 0 0.5em;
  border: 1px dashed hsl(var(--input) / 0.6);
  border-radius: 8px;
  color: hsl(var(--muted-foreground));
  font-size: 0.8em;
  line-height: 1.45;
}
.figure .missing {
  width: 100%;
  padding: 1em;
}

code {
  padding: 0.12em 0.3em;
  border-radius: 4px;
  background: hsl(var(--muted));
  font: 0.85em var(--mono);
  font-variant-ligatures: none;
}
pre {
  padding: 0.8em 0.9em;
  border: 1px solid hsl(var(--border));
  border-radius: 10px;
  background: hsl(var(--muted) / 0.55);
  font: inherit;
  tab-size: 4;
}
pre code {
  display: block;
  padding: 0;
  background: none;
  font-size: 0.78em;
  line-height: 1.6;
}
.hljs-comment,
.hljs-quote,
.hljs-meta {
  color: hsl(var(--muted-foreground));
}
.hljs-keyword,
.hljs-doctag,
.hljs-type,
.hljs-deletion {
  color: var(--code-keyword);
}
.hljs-string,
.hljs-regexp,
.hljs-name,
.hljs-selector-tag,
.hljs-addition {
  color: var(--code-string);
}
.hljs-number,
.hljs-literal,
.hljs-attr,
.hljs-attribute,
.hljs-variable,
.hljs-symbol,
.hljs-built_in {
  color: var(--code-number);
}
.hljs-title,
.hljs-section,
.hljs-selector-class,
.hljs-selector-id {
  color: var(--code-name);
}

math {
  font-family: 'STIX Two Math', 'Cambria Math', 'Latin Modern Math', 'DejaVu Math TeX Gyre', math;
  font-size: 1.08em;
}
.display {
  display: block;
  padding: 0.3em 0;
  text-align: center;
}

table {
  min-width: 100%;
  border-collapse: collapse;
  font-size: 0.85em;
  line-height: 1.45;
}
th,
td {
  padding: 0.55em 0.75em;
  border-top: 1px solid hsl(var(--border));
  text-align: start;
  vertical-align: top;
  overflow-wrap: normal;
}
th {
  background: hsl(var(--muted) / 0.7);
  font-weight: 600;
}
.table {
  border: 1px solid hsl(var(--border));
  border-radius: 10px;
}
.table table > :first-child > :first-child > * {
  border-top: 0;
}
.number {
  font-variant-numeric: tabular-nums;
  white-space: nowrap;
}
.long {
  min-width: 8em;
  overflow-wrap: anywhere;
}

.reference {
  font-weight: 600;
  text-decoration: none;
}
.footnotes {
  margin-top: 2em;
  padding-top: 1.2em;
  border-top: 1px solid hsl(var(--border));
  font-size: 0.85em;
}
.footnote {
  display: flex;
  gap: 0.5em;
}
.footnote > span {
  flex: none;
  color: hsl(var(--muted-foreground));
}
.footnote > div {
  min-width: 0;
}
.footnote p {
  margin-bottom: 0.6em;
}

mark {
  padding: 0.1em 0;
  color: hsl(var(--foreground));
}
mark > .display {
  background: inherit;
}
