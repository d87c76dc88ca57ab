@import '../article.css';

/* A web view can't use the app's fonts. Other scripts are set in the system's. */
@font-face {
  font-family: 'Inter Latin';
  font-weight: 100 900;
  src: url('@fontsource-variable/inter/files/inter-latin-wght-normal.woff2');
}
@font-face {
  font-family: 'Inter Latin';
  font-style: italic;
  font-weight: 100 900;
  src: url('@fontsource-variable/inter/files/inter-latin-wght-italic.woff2');
}

html {
  --sans: 'Inter Latin', system-ui, sans-serif;
  -webkit-text-size-adjust: none;
  -webkit-tap-highlight-color: transparent;
}
[data-scheme] {
  background: hsl(var(--background));
  color: hsl(var(--foreground) / 0.9);
}
[data-scheme='dark'] {
  color-scheme: dark;
}
body {
  max-width: 39em;
  margin: 0 auto;
  padding: var(--top-bar) 20px calc(var(--bottom-bar) + 64px);
  font-family: var(--sans);
  line-height: var(--line-height);
  overflow-wrap: break-word;
  overflow-x: clip;
}
.serif article {
  font-family: ui-serif, Charter, 'Noto Serif', Georgia, serif;
}
.caption,
.missing,
.post-byline,
table {
  font-family: var(--sans);
}
h1,
h2,
h3,
h4,
strong {
  color: hsl(var(--foreground));
}
a strong {
  color: inherit;
}
article:is(:lang(zh), :lang(ja), :lang(ko), :lang(th), [dir='rtl']) {
  line-height: calc(var(--line-height) + 0.2);
}

/* A long press would load the link's page, for a preview. */
a,
img {
  -webkit-touch-callout: none;
}
a:active,
img:active,
button:active {
  opacity: 0.6;
}
button {
  flex: none;
  min-height: 44px;
  padding: 0 12px;
  border: 0;
  border-radius: 6px;
  background: none;
  color: hsl(var(--foreground));
  font: inherit;
  font-weight: 550;
  cursor: pointer;
}

.intro {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px 8px;
  padding: 16px 0;
  color: hsl(var(--muted-foreground));
  font-size: 0.8em;
  line-height: 1.45;
  -webkit-user-select: none;
  user-select: none;
}
.intro > div {
  flex: 1;
  min-width: 8em;
}
.intro p {
  margin: 0;
}
.intro button {
  border: 1px solid hsl(var(--border));
}
.byline {
  color: hsl(var(--foreground));
  font-weight: 550;
}
.notice {
  width: 100%;
  padding: 12px;
  border-radius: 8px;
  background: hsl(var(--warning) / 0.1);
  color: hsl(var(--foreground));
}
.notice strong {
  display: block;
  color: hsl(var(--warning));
}

.plain,
.page,
.source {
  white-space: pre-wrap;
  tab-size: 6;
}
body article.source {
  font: 0.8em/1.65 var(--mono);
  font-variant-ligatures: none;
}
.markup {
  color: var(--code-number);
}

img {
  width: var(--width, 100%);
  border-radius: 8px;
  background: hsl(var(--muted));
  cursor: pointer;
}
img.loaded {
  background: none;
}
/* Diagrams are mostly dark lines on nothing, drawn for a white page. */
[data-scheme='dark'] img.loaded {
  background: hsl(var(--foreground) / 0.92);
}
img.icon {
  max-height: 1.3em;
  border-radius: 2px;
}

pre,
.table,
.formula {
  overflow: auto hidden;
  overscroll-behavior-x: contain;
}
/* A shade at an edge says that the table goes on. The first two layers scroll with it, and hide the shade at its ends. */
.table {
  --cover: hsl(var(--background)) 24px, transparent 48px;
  --shade: hsl(var(--foreground) / 0.16), transparent 18px;
  background:
    linear-gradient(90deg, var(--cover)) local,
    linear-gradient(270deg, var(--cover)) local,
    linear-gradient(90deg, var(--shade)),
    linear-gradient(270deg, var(--shade));
}
pre code {
  width: max-content;
}
.formula:not(.display) {
  display: inline-flex;
  max-width: 100%;
  margin: -0.3em 0;
  padding: 0.3em 1px;
  scrollbar-width: none;
}
.prose,
.long {
  min-width: 13em;
}

/* The padding is for a thumb. */
.reference {
  margin: 0 -6px;
  padding: 14px 8px;
}
mark {
  cursor: pointer;
}
.noted::after {
  content: '';
  margin-inline: 0.25em 0.15em;
  padding-inline-start: 0.85em;
  background: currentColor;
  -webkit-mask: url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 16 16'%3E%3Cpath d='M3 1h10a2 2 0 0 1 2 2v7a2 2 0 0 1-2 2H5l-4 3V3a2 2 0 0 1 2-2z'/%3E%3C/svg%3E")
    center / contain no-repeat;
  opacity: 0.6;
}
.match {
  border-radius: 2px;
  background: hsl(var(--warning) / 0.2);
  box-shadow: 0 2px hsl(var(--warning));
}
.match.current {
  background: hsl(var(--warning));
  color: hsl(var(--background));
}

.footnote-pop-up {
  position: fixed;
  inset: auto 12px calc(var(--bottom-bar) + 12px);
  box-sizing: border-box;
  width: auto;
  max-width: 480px;
  max-height: 45vh;
  padding: 4px 16px;
  overflow-y: auto;
  overscroll-behavior: contain;
  border: 1px solid hsl(var(--border));
  border-radius: 16px;
  background: hsl(var(--card));
  box-shadow: 0 8px 40px rgb(0 0 0 / 0.3);
  color: inherit;
  font-size: 0.92em;
}
.footnote-pop-up header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  margin-right: -12px;
}
