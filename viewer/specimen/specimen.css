html {
  -webkit-text-size-adjust: none;
}
[data-scheme] {
  background: hsl(var(--card));
  color: hsl(var(--foreground));
}
[data-scheme='dark'] {
  color-scheme: dark;
}
body {
  display: grid;
  gap: 8px;
  margin: 0;
  padding: 12px;
  font:
    17px / 1.35 Specimen,
    system-ui;
  overflow-wrap: anywhere;
}
p {
  margin: 0;
}
p:first-of-type {
  font-size: 28px;
  line-height: 1.25;
}
