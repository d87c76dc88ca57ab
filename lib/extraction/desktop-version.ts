import type { Browser } from '~/types/platform';

/** Of the same engine on a computer, so that sites send code that the view can run. */
export function desktopUserAgent(phoneAgent: string): string {
  const chrome = /\bChrome\/(\d+)/.exec(phoneAgent)?.[1];
  if (chrome) {
    return `Mozilla/5.0 (X11; Linux x86_64) AppleWebKit/537.36 (KHTML, like Gecko) Chrome/${chrome}.0.0.0 Safari/537.36`;
  }
  const safari = /\bOS (\d+_\d+)/.exec(phoneAgent)?.[1]?.replace('_', '.') ?? '16.4';
  return `Mozilla/5.0 (Macintosh; Intel Mac OS X 10_15_7) AppleWebKit/605.1.15 (KHTML, like Gecko) Version/${safari} Safari/605.1.15`;
}

/** The same browser, whose views and User-Agent are a computer's. */
export async function asDesktop(browser: Browser): Promise<Browser> {
  const userAgent = desktopUserAgent(await browser.userAgent());
  return {
    ...browser,
    userAgent: async () => userAgent,
    openWebView: (options, onEvent) => browser.openWebView({ ...options, desktop: { userAgent } }, onEvent),
  };
}
