/* The PDF. Paper is white in any theme. The system's fonts are used, since between them they have every script. */
@import './article.css';

@page {
  margin: 48pt;
}
:root {
  --foreground: 240 6% 10%;
  --primary: var(--foreground);
  --muted: 240 5% 96%;
  --muted-foreground: 240 5% 34%;
  --border: 240 5% 84%;
  --input: 240 4% 58%;
  color: hsl(var(--foreground));
  font:
    10.5pt/1.55 -apple-system,
    Roboto,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
body {
  margin: 0;
  -webkit-print-color-adjust: exact;
}
header {
  margin-bottom: 16pt;
  padding-bottom: 10pt;
  border-bottom: 0.5pt solid hsl(var(--border));
}
header h1 {
  margin: 0 0 6pt;
  font-size: 21pt;
}
header p {
  margin: 2pt 0;
}
section > h2 {
  margin-top: 26pt;
  padding-bottom: 4pt;
  border-bottom: 1.5pt solid;
  font-size: 16pt;
}
img {
  max-height: 380pt;
}
img,
tr,
.entry {
  break-inside: avoid;
}
pre {
  white-space: pre-wrap;
}

/* Paper doesn't scroll, so a table is set as small as its width in letters asks. */
.table {
  border-radius: 0;
}
.table table {
  font-size: clamp(4.5pt, 780pt / var(--letters), 9pt);
}
th,
td {
  padding: 0.35em 0.5em;
}

[data-severity='error'] {
  --tone: #b91c1c;
}
[data-severity='warning'] {
  --tone: #b45309;
}
[data-severity='note'] {
  --tone: hsl(var(--muted-foreground));
}
h3[data-severity] {
  margin: 14pt 0 2pt;
  color: var(--tone);
  font-size: 11.5pt;
}
h3[data-severity] + p {
  margin: 0 0 3pt;
  color: inherit;
  font-size: 10pt;
}
h3[data-severity] + p:has(+ .entry) {
  break-after: avoid;
}
h3[data-severity] ~ .entry {
  margin-left: 12pt;
  font-size: 9pt;
}
.pairs [data-severity] th {
  width: 48%;
  color: var(--tone);
}
.pairs .bar {
  width: 34%;
  vertical-align: middle;
}
.bar div {
  height: 5pt;
  border-radius: 3pt;
  background: var(--tone, currentColor);
}

.quiet {
  color: hsl(var(--muted-foreground));
  font-size: 9pt;
}
.entry {
  display: flex;
  gap: 8pt;
  padding: 3pt 0 3pt calc(var(--depth, 0) * 12pt);
  border-bottom: 0.5pt solid hsl(var(--border));
  font-size: 9.5pt;
}
.entry bdi {
  font-weight: 500;
}
.thumbnail {
  flex: none;
  width: 54pt;
  text-align: center;
}
.thumbnail img {
  max-height: 40pt;
}
.pairs {
  width: 100%;
  table-layout: fixed;
}
.pairs :is(th, td) {
  overflow-wrap: anywhere;
}
.pairs th {
  width: 28%;
}
.listing {
  font: 6.5pt/1.45 var(--mono);
  word-break: break-all;
}
