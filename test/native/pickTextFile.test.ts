import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { Platform, TurboModuleRegistry } from 'react-native';
import { pickTextFile } from '../../src/native/pickTextFile';
import { CachesDirectoryPath, deleteSandbox } from './fakeFileSystem';

jest.mock('@dr.pogodin/react-native-fs', () => require('./fakeFileSystem'));
// The picker's real JavaScript runs over this native module.
jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual(
    'react-native/Libraries/TurboModule/TurboModuleRegistry',
  );
  const picker = { pick: jest.fn(), keepLocalCopy: jest.fn() };
  return {
    ...registry,
    getEnforcing: (name: string) =>
      name === 'RNDocumentPicker' ? picker : registry.getEnforcing(name),
  };
});

const nativePicker = TurboModuleRegistry.getEnforcing(
  'RNDocumentPicker',
) as Record<'pick' | 'keepLocalCopy', jest.Mock>;

// The space is percent-encoded in the URI that the picker returns.
const COPY_DIRECTORY = `${CachesDirectoryPath}/local copy`;

function chooseFile(text: string | Buffer, size: number | null = null): void {
  nativePicker.pick.mockResolvedValue([
    { uri: 'content://documents/7', name: 'My walks.json', size },
  ]);
  nativePicker.keepLocalCopy.mockImplementation(
    async ({ files: [{ fileName }] }) => {
      const path = `${COPY_DIRECTORY}/${fileName}`;
      mkdirSync(COPY_DIRECTORY, { recursive: true });
      writeFileSync(path, text);
      return [{ status: 'success', localUri: encodeURI(`file://${path}`) }];
    },
  );
}

afterEach(() => {
  jest.restoreAllMocks();
  deleteSandbox();
});

test("returns the chosen file's name and text", async () => {
  chooseFile('{"name":"Ötscher 🥾"}');

  expect(await pickTextFile(100)).toEqual({
    status: 'read',
    fileName: 'My walks.json',
    text: '{"name":"Ötscher 🥾"}',
  });
});

test.each(['latin1', 'utf16le'] as const)(
  'a file saved as %s rejects with a URIError',
  async encoding => {
    chooseFile(
      Buffer.from(
        `${encoding === 'utf16le' ? '\ufeff' : ''}{"name":"Ötscher"}`,
        encoding,
      ),
    );

    await expect(pickTextFile(100)).rejects.toThrow(URIError);
  },
);

test('reads a file of exactly the maximum size', async () => {
  chooseFile('1234', 4);

  expect(await pickTextFile(4)).toMatchObject({ status: 'read' });
});

test('does not copy a file whose reported size is too large', async () => {
  chooseFile('12345', 5);
  nativePicker.keepLocalCopy.mockClear();

  expect(await pickTextFile(4)).toEqual({
    status: 'tooLarge',
    fileName: 'My walks.json',
  });
  expect(nativePicker.keepLocalCopy).not.toHaveBeenCalled();
});

test('measures the copy when the provider reports no size', async () => {
  chooseFile('12345');

  expect(await pickTextFile(4)).toMatchObject({ status: 'tooLarge' });
});

test.each(['1234', '12345'])('deletes the copy of %j', async text => {
  chooseFile(text);

  await pickTextFile(4);

  expect(existsSync(COPY_DIRECTORY)).toBe(false);
  expect(existsSync(CachesDirectoryPath)).toBe(true);
});

test.each(['OPERATION_CANCELED', 'ASYNC_OP_IN_PROGRESS'])(
  '%s counts as cancelled',
  async code => {
    nativePicker.pick.mockRejectedValue({ code });

    expect(await pickTextFile(100)).toEqual({ status: 'cancelled' });
  },
);

test('any other picker error rejects', async () => {
  nativePicker.pick.mockRejectedValue({ code: 'NULL_PRESENTER' });

  await expect(pickTextFile(100)).rejects.toEqual({ code: 'NULL_PRESENTER' });
});

test('a failed copy rejects', async () => {
  chooseFile('');
  nativePicker.keepLocalCopy.mockResolvedValue([
    { status: 'error', copyError: 'No data was copied' },
  ]);

  await expect(pickTextFile(100)).rejects.toThrow('No data was copied');
});

// Jest loads the picker's iOS type table, in which every file is `public.item`.
test.each([
  ['ios', 'public.json'],
  ['android', 'public.item'],
] as const)('on %s the picker offers %s', async (platform, expectedType) => {
  jest.replaceProperty(Platform, 'OS', platform);
  chooseFile('{}');

  await pickTextFile(100);

  expect(nativePicker.pick).toHaveBeenLastCalledWith(
    expect.objectContaining({ type: [expectedType] }),
  );
});
