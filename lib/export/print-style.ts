/** Paper is white in any theme. The system's fonts are used, since between them they have every script. */
export const PRINT_STYLE = `
@page { margin: 48pt; }
html { font: 10.5pt/1.55 -apple-system, Roboto, system-ui, sans-serif; color: #18181b; overflow-wrap: anywhere; }
body { margin: 0; -webkit-print-color-adjust: exact; }
header { margin-bottom: 16pt; padding-bottom: 10pt; border-bottom: 0.5pt solid #d4d4d8; }
header p { margin: 2pt 0; }
h1, h2, h3, h4, h5, h6 { margin: 16pt 0 6pt; font-size: 11pt; line-height: 1.25; break-after: avoid; }
h1 { margin-top: 0; font-size: 21pt; }
h2 { font-size: 14pt; }
h3 { font-size: 12pt; }
section > h2 { margin-top: 26pt; padding-bottom: 4pt; border-bottom: 1.5pt solid; font-size: 16pt; }
p, pre, table, blockquote { margin: 0 0 8pt; orphans: 2; widows: 2; }
a { color: inherit; text-decoration-color: #a1a1aa; }
sup, sub { line-height: 0; }
img { max-width: 100%; max-height: 380pt; object-fit: contain; vertical-align: middle; break-inside: avoid; }
code, pre { font: 8.5pt/1.45 ui-monospace, Menlo, monospace; background: #f4f4f5; font-variant-ligatures: none; }
pre { padding: 7pt; white-space: pre-wrap; tab-size: 4; }
blockquote { padding-inline-start: 10pt; border-inline-start: 2pt solid #d4d4d8; color: #3f3f46; }
hr { margin: 14pt 0; border: 0; border-top: 0.5pt solid #d4d4d8; }
table { border-collapse: collapse; font-size: 9pt; }
th, td { padding: 3pt 6pt; border: 0.5pt solid #d4d4d8; text-align: start; vertical-align: top; }
th { background: #f4f4f5; }
td, th { overflow-wrap: break-word; }
.long { min-width: 8em; overflow-wrap: anywhere; }
tr, .entry { break-inside: avoid; }
.wide { font-size: 7pt; }
.wide td, .wide th { min-width: 0; padding: 2pt; overflow-wrap: anywhere; }
.item { padding-inline-start: 24pt; }
.item p { margin-bottom: 4pt; }
.marker { float: left; min-width: 18pt; margin-inline: -24pt 6pt; text-align: end; white-space: nowrap; }
[dir=rtl] .marker { float: right; }
.note { font-size: 9pt; }
.formula { text-align: center; font-style: italic; }
.missing { padding: 0 4pt; border: 0.5pt dashed #a1a1aa; color: #52525b; font-style: italic; }
.caption { display: block; margin-top: 3pt; break-before: avoid; }
.quiet { color: #52525b; font-size: 9pt; }
.entry { display: flex; gap: 8pt; padding: 3pt 0; border-bottom: 0.5pt solid #e4e4e7; font-size: 9.5pt; }
.thumbnail { flex: none; width: 54pt; text-align: center; }
.thumbnail img { max-height: 40pt; }
.pairs { width: 100%; table-layout: fixed; }
bdi { font-weight: 500; }
.pairs th { width: 28%; font-weight: 600; }
.listing { font-size: 6.5pt; word-break: break-all; }
`;
