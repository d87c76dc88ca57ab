// Gets the programs and fonts that the tests use, once, before Jest's workers would each try to.
import which from 'which';
import { hasFontFor } from '~/__tests__/support/fonts';
import { ensureChromium } from '~/desktop/chromium/find';
import { canInstallPackages, installPackages } from '~/desktop/services/install';

/** Debian's packages, by command. */
const PROGRAMS = { openssl: 'openssl', pdftotext: 'poppler-utils' };
const FONTS = ['fontconfig', 'fonts-noto-cjk'];

ensureChromium();
const programs = Object.entries(PROGRAMS).flatMap(([command, name]) =>
  which.sync(command, { nothrow: true }) ? [] : name,
);
const fonts = ['ja', 'ko'].every(hasFontFor) ? [] : FONTS;
const missing = [...programs, ...fonts];

if (missing.length && canInstallPackages) {
  console.error(`Installing ${missing.join(', ')} for the tests.`);
  installPackages(...missing);
} else if (programs.length) {
  console.error(`The tests need more programs. On Debian, install ${programs.join(', ')}.`);
  process.exitCode = 1;
} else if (fonts.length) {
  console.error('With no Japanese or Korean font here, the PDF test leaves those scripts out.');
}
