// Runs on the in-memory file system that expo-file-system ships for tests.
import { File } from 'expo-file-system';
import { files } from '~/platform/files';

const bytesOf = async (...call) => [...(await files.read(...call))];

afterEach(async () => {
  jest.restoreAllMocks();
  await files.remove('');
});

test('appending makes the file and its folders, and reading takes any stretch', async () => {
  await files.append('temp/one/a.part', Uint8Array.of(1, 2));
  await files.append('temp/one/a.part', Uint8Array.of(9, 3, 4, 9).subarray(1, 3));
  expect(await bytesOf('temp/one/a.part')).toEqual([1, 2, 3, 4]);
  expect(await bytesOf('temp/one/a.part', 1, 2)).toEqual([2, 3]);
  expect(await bytesOf('temp/one/a.part', 3, 99)).toEqual([4]);
  expect(await bytesOf('temp/one/a.part', 9)).toEqual([]);
  await expect(files.read('temp/missing')).rejects.toThrow();
});

test('moving replaces the target, and listing and sizes follow', async () => {
  await files.append('items/one/a.png', Uint8Array.of(7));
  await files.append('temp/a.part', Uint8Array.of(1, 2));
  await files.append('temp/b.part', new Uint8Array());
  await files.move('temp/a.part', 'items/one/a.png');
  await files.move('temp/b.part', 'items/two/b.css');
  expect(await files.list('temp')).toEqual([]);
  expect(await files.list('items')).toEqual(['one', 'two']);
  expect(await files.list('items/one')).toEqual(['a.png']);
  expect(await files.size('items')).toBe(2);
});

test('removing takes a file or a whole folder, and what is missing is no error', async () => {
  for (const path of ['items/one/a', 'items/one/b', 'items/two/c']) await files.append(path, Uint8Array.of(1));
  for (const path of ['items/one/a', 'items/two', 'items/two', 'nowhere/at/all']) await files.remove(path);
  expect(await files.list('items')).toEqual(['one']);
  expect(await files.list('items/one')).toEqual(['b']);
  expect([await files.list('nowhere'), await files.size('nowhere')]).toEqual([[], 0]);
});

test.each(['[PDF] a^b {c} `d`.md', 'pêche 猫.png', '100% #1?.txt', '%41.txt'])(
  'the name %j survives, under an address that java.net.URI accepts',
  async (name) => {
    await files.append(`temp/${name}/${name}`, Uint8Array.of(5));
    await files.move(`temp/${name}/${name}`, `items/${name}`);
    expect(files.uri(`items/${name}`)).toMatch(/^file:\/\/\/([\w.!~*'()/-]|%[0-9A-F]{2})+$/);
    expect(new File(files.uri(`items/${name}`))).toMatchObject({ uri: files.uri(`items/${name}`), exists: true });
    expect(await files.list('items')).toEqual([name]);
    expect(await bytesOf(`items/${name}`)).toEqual([5]);
  },
);

test('a path that leads out of the files folder is refused', async () => {
  await expect(files.remove('items/../../SQLite')).rejects.toThrow('outside the files folder');
});

test('a write that fails rejects, and closes its handle', async () => {
  const handle = {
    writeBytes() {
      throw new Error('No space left on device');
    },
    close: jest.fn(),
  };
  jest.spyOn(File.prototype, 'open').mockReturnValue(handle);
  await expect(files.append('temp/a.part', Uint8Array.of(1))).rejects.toThrow('No space left');
  expect(handle.close).toHaveBeenCalled();
});
