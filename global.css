@tailwind base;
@tailwind components;
@tailwind utilities;

/* A covered screen stays laid out, as on a phone. With no size, its list would measure every row as 0 and lose its place. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
