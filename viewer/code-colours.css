:root {
  --code-keyword: #b4232f;
  --code-string: #0a6640;
  --code-number: #0550ae;
  --code-name: #6f3fc4;
}
[data-scheme='dark'] {
  --code-keyword: #ff9a92;
  --code-string: #86e0a3;
  --code-number: #86c4ff;
  --code-name: #d5b0ff;
}
