@import '../code-colours.css';

@font-face {
  font-family: 'Source Code Latin';
  src: url('@fontsource/source-code-pro/files/source-code-pro-latin-400-normal.woff2');
}

html {
  -webkit-text-size-adjust: none;
}
[data-scheme] {
  background: hsl(var(--background));
  color: hsl(var(--foreground));
}
[data-scheme='dark'] {
  color-scheme: dark;
}
body {
  position: fixed;
  inset: 0;
  margin: 0;
}

/* Nested, so as to outrank CodeMirror's own rules. */
body .cm-editor {
  height: 100%;

  &.cm-focused {
    outline: none;
  }
  .cm-scroller {
    font-family: 'Source Code Latin', ui-monospace, monospace;
    line-height: 1.54;
  }
  .cm-content {
    padding: 8px 0;
  }
  .cm-lineWrapping {
    word-break: break-all;
    line-break: anywhere;
  }
  .cm-line {
    padding: 0 8px;
  }
  .cm-gutters {
    border-color: hsl(var(--border));
    background: hsl(var(--background));
    color: hsl(var(--muted-foreground));
  }
  .cm-lineNumbers .cm-gutterElement {
    padding: 0 6px 0 10px;
  }
  .cm-specialChar {
    color: var(--code-keyword);
  }
}

.tok-comment,
.tok-meta,
.tok-punctuation {
  color: hsl(var(--muted-foreground));
}
.tok-keyword,
.tok-typeName {
  color: var(--code-keyword);
}
.tok-string,
.tok-string2,
.tok-url {
  color: var(--code-string);
}
.tok-propertyName {
  color: var(--code-number);
}
.tok-atom,
.tok-bool,
.tok-number,
.tok-literal,
.tok-className,
.tok-labelName {
  color: var(--code-name);
}

mark {
  background: #fde68a;

  &.current {
    background: #fb923c;
  }
  &,
  & span[class] {
    color: #09090b;
  }
}
