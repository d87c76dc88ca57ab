// Gets the programs that the tests call, once, before Jest's workers would each try to.
import which from 'which';
import { ensureChromium } from '~/desktop/chromium/find';
import { canInstallPackages, installPackages } from '~/desktop/services/install';

/** By command. The PDF tests also print scripts that few systems have fonts for. */
const PACKAGES = { openssl: ['openssl'], pdftotext: ['poppler-utils', 'fonts-noto-cjk', 'fonts-noto-core'] };

ensureChromium();
for (const [command, packages] of Object.entries(PACKAGES)) {
  if (which.sync(command, { nothrow: true })) continue;
  console.error(
    `The tests need ${command}. ${canInstallPackages ? 'Installing' : 'On Debian, install'} ${packages.join(', ')}.`,
  );
  if (canInstallPackages) installPackages(...packages);
  else process.exitCode = 1;
}
