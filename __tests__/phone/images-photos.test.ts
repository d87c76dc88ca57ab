import { Image } from 'expo-image';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { Platform } from 'react-native';
import { addToPhotos } from '~/platform/photos';
import { clearPictureCaches } from '~/platform/picture-cache';

jest.mock('expo-media-library', () => ({ Asset: { create: jest.fn() }, requestPermissionsAsync: jest.fn() }));
jest.mock('expo-image', () => ({ Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() } }));
jest.mock('~/platform/files', () => ({ files: { uri: (path) => `file:///app/files/${path}` } }));

const runVersion = (version) => jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);

beforeEach(() => {
  jest.clearAllMocks();
  runVersion(Platform.select({ ios: '16.4', android: 29 }));
  requestPermissionsAsync.mockResolvedValue({ granted: true });
  Asset.create.mockResolvedValue({});
});

test('a picture is added after asking for write-only permission', async () => {
  expect(await addToPhotos('items/1/pear.jpg')).toBe(true);
  expect(requestPermissionsAsync.mock.calls).toEqual([[true]]);
  expect(Asset.create.mock.calls).toEqual([['file:///app/files/items/1/pear.jpg']]);
});

test('on a recent system, only iOS asks', async () => {
  runVersion(Platform.select({ ios: '30.0', android: 30 }));
  expect(await addToPhotos('pear.png')).toBe(true);
  expect(requestPermissionsAsync).toHaveBeenCalledTimes(Platform.select({ ios: 1, android: 0 }));
});

test('a refused permission says where to give it', async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: false });
  await expect(addToPhotos('pear.png')).rejects.toThrow('Settings');
  expect(Asset.create).not.toHaveBeenCalled();
});

test('a format that the library does not take is left for sharing', async () => {
  expect(await addToPhotos('mark.svg')).toBe(false);
  expect(requestPermissionsAsync).not.toHaveBeenCalled();
  Asset.create.mockRejectedValue(new Error('PHPhotosErrorDomain 3302'));
  expect(await addToPhotos('pear.avif')).toBe(false);
});

test('both of expo-image’s caches are cleared', async () => {
  await clearPictureCaches();
  expect([Image.clearMemoryCache.mock.calls.length, Image.clearDiskCache.mock.calls.length]).toEqual([1, 1]);
});
