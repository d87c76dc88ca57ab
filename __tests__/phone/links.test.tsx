import { PortalHost } from '@rn-primitives/portal';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { LinkDialog } from '~/components/links/link-dialog';
import { useIsOffline } from '~/platform/network';
import { makeExtraction } from '../factories/extraction';

jest.mock('~/platform/services', () => ({ platform: {} }));
jest.mock('expo-router', () => ({}));
jest.mock('~/stores/runs', () => ({}));
jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true) }));
jest.mock('~/platform/network');
jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => ({ type: 'opened' })) }));

function showLink(link, isConnected = true) {
  useIsOffline.mockReturnValue(!isConnected);
  const page = makeExtraction({ links: [link] });
  const onClose = jest.fn();
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <LinkDialog link={page.links[0]} page={page} onClose={onClose} />
      <PortalHost />
    </SafeAreaInsetsContext>,
  );
  return onClose;
}

const action = (name) => screen.queryByRole('button', { name });

test('an international host is shown in both forms, and Preview opens it over the app', () => {
  const href = 'https://bank.example@xn--pfel-koa.example/';
  const onClose = showLink({ href, internal: false });
  expect(screen.getByText('äpfel.example')).toBeOnTheScreen();
  expect(screen.getByText('xn--pfel-koa.example')).toBeOnTheScreen();
  fireEvent.press(action('Preview'));
  expect(openBrowserAsync).toHaveBeenCalledWith(href, expect.objectContaining({ createTask: false }));
  expect(onClose).toHaveBeenCalled();
});

test('a phone number opens in its own app, and has no preview', () => {
  showLink({ href: 'tel:+15550100', type: 'tel' });
  fireEvent.press(action('Open'));
  expect(openURL).toHaveBeenCalledWith('tel:+15550100');
  expect(action('Preview')).toBeNull();
});

test('offline, a page can be queued but not extracted', () => {
  showLink({}, false);
  expect(action(/^Extract this page/)).toBeDisabled();
  expect(action('Add to Batch')).toBeEnabled();
});
