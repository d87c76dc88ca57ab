@font-face {
  font-family: 'Almanac Serif';
  font-weight: 400;
  src: local('Georgia');
}
body {
  max-width: 42rem;
  margin: 0 auto;
  padding: 1rem;
  font:
    1.1rem/1.6 'Almanac Serif',
    serif;
}
nav,
footer {
  display: flex;
  flex-wrap: wrap;
  gap: 1rem;
}
figure {
  margin: 0;
}
article img {
  max-width: 100%;
  height: auto;
}
pre {
  overflow-x: auto;
}
.advert {
  margin: 2rem 0;
  padding: 1rem;
  background: #fef3c7;
}
