/** Chromium heeds only the last such list. */
const DISABLED_FEATURES = [
  // A window's unseen address bar would cost more processor time than its page.
  ...['WebUIOmniboxPopup', 'WebUIOmniboxAimPopup', 'WebUIOmniboxFullPopup', 'SpareRendererForSitePerProcess'],
  // An http:// address is loaded as it was typed.
  ...['HttpsUpgrades', 'HttpsFirstBalancedModeAutoEnable'],
  // These contact the vendor.
  ...['OptimizationHints', 'NetworkTimeServiceQuerying', 'PreconnectToSearch', 'AimEnabled', 'LensOverlay'],
  ...['MediaRouter', 'Translate', 'AutofillServerCommunication'],
  // These get in the way of a browser that a program drives.
  ...['AvoidUnnecessaryBeforeUnloadCheckSync', 'DestroyProfileOnBrowserClose', 'PaintHolding'],
  'AvoidCorsURLLoaderRestartOnRedirect',
];

/** For a Chromium that asks for nothing but the pages it is given. */
export const QUIET_FLAGS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
  '--disable-quic',
  `--disable-features=${DISABLED_FEATURES.join()}`,
];

/** For one that only provides hidden web views. */
export const WEB_VIEW_FLAGS = [
  ...QUIET_FLAGS,
  '--enable-features=SkipListAccountsWithoutGaiaCookies',
  ...['--headless', '--no-startup-window', '--hide-scrollbars', '--mute-audio', '--deny-permission-prompts'],
  // Nothing of a person's browser is set up.
  ...['--no-first-run', '--no-default-browser-check', '--disable-search-engine-choice-screen', '--disable-extensions'],
  ...['--disable-default-apps', '--disable-component-extensions-with-background-pages', '--disable-breakpad'],
  ...['--disable-field-trial-config', '--metrics-recording-only', '--password-store=basic', '--use-mock-keychain'],
  // Unseen pages run at full speed.
  ...['--disable-background-timer-throttling', '--disable-backgrounding-occluded-windows'],
  ...['--disable-renderer-backgrounding', '--disable-hang-monitor', '--disable-back-forward-cache'],
  // A page with no window gets no frames from a display. With these, it times its own and its animations end.
  ...['--disable-frame-rate-limit', '--disable-threaded-animation'],
  // As on Android, a page that names no encoding, and shows no sign of an old one, is UTF-8.
  '--blink-settings=defaultTextEncodingName=UTF-8',
  // Each site has a process of its own, so that a stranger's page never shares memory with one that is signed in.
  '--site-per-process',
  // Containers give little shared memory, and Windows would restart it without its pipes.
  ...['--disable-dev-shm-usage', '--do-not-de-elevate'],
];
