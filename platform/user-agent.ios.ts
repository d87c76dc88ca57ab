import Constants from 'expo-constants';

export async function readUserAgent(): Promise<string> {
  return (await Constants.getWebViewUserAgentAsync()) ?? 'Mozilla/5.0';
}
