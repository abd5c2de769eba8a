import { keepLocalCopy, pick } from '@react-native-documents/picker';
import Share from 'react-native-share';

import { documents } from '../../App/Platform/Documents/Documents.native';

const mockDisk = new Map<string, Buffer>([['/cache/documents/old/last launch.csv', Buffer.from('1')]]);

jest.mock('react-native-share', () => ({ __esModule: true, default: { open: jest.fn() } }));
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
}));
// Each call keeps to the stricter of the library's Kotlin and Swift.
jest.mock('react-native-file-access', () => {
  const under = (path: string) => [...mockDisk.keys()].filter(name => name.startsWith(path));
  return {
    Dirs: { CacheDir: '/cache' },
    FileSystem: {
      mkdir: async () => undefined,
      exists: async (path: string) => under(path).length > 0,
      unlink: async (path: string) => under(path).forEach(name => mockDisk.delete(name)),
      stat: async (path: string) => ({ size: mockDisk.get(path)!.length }),
      writeFile: async (path: string, text: string) => mockDisk.set(path, Buffer.from(text)),
      appendFile: async (path: string, data: string, encoding: BufferEncoding) =>
        mockDisk.set(path, Buffer.concat([mockDisk.get(path)!, Buffer.from(data, encoding)])),
      mv: async (from: string, to: string) => mockDisk.set(to, mockDisk.get(from)!).delete(from),
      readFileChunk: async (path: string, offset: number, length: number) =>
        Buffer.concat([mockDisk.get(path)!.subarray(offset)], length).toString('base64'),
    },
  };
});

test('a written file holds text and bytes, clears the last launch’s files, and is shared by an escaped address', async () => {
  const file = await documents.write('50% #2 µ.csv', 'text/csv', async append => {
    await append('µ');
    await append(Uint8Array.of(9, 0, 255).subarray(1));
  });
  expect([...(await file.read(0, 100))]).toEqual([0xc2, 0xb5, 0, 255]);
  expect(await file.read(4, 8)).toHaveLength(0);
  expect([...mockDisk.keys()]).toEqual([expect.stringMatching(/\/50% #2 µ\.csv$/)]);

  jest.mocked(Share.open).mockResolvedValue({ success: false, dismissedAction: true, message: '' });
  expect(await documents.share(file)).toBe(false);
  expect(jest.mocked(Share.open).mock.lastCall?.[0]).toMatchObject({
    url: expect.stringMatching(/^file:\/\/\/cache\/documents\/[\w-]+\/50%25%20%232%20%C2%B5\.csv$/),
    type: 'text/csv',
    failOnCancel: false,
  });
});

test('a write that fails leaves no file', async () => {
  mockDisk.clear();
  await expect(documents.write('a.csv', 'text/csv', () => Promise.reject(new Error('Stopped')))).rejects.toThrow(
    'Stopped',
  );
  expect(mockDisk.size).toBe(0);
});

test('a cloud spreadsheet is picked as CSV', async () => {
  const convertibleToMimeTypes = [{ mimeType: 'application/pdf' }, { mimeType: 'text/csv' }];
  jest.mocked(pick).mockResolvedValue([{ uri: 'content://sheet', name: 'Cooling', convertibleToMimeTypes }] as never);
  jest.mocked(keepLocalCopy).mockImplementation(async ({ files: [{ uri, convertVirtualFileToType }] }) => {
    mockDisk.set('file:///cache/copy', Buffer.from(`as ${convertVirtualFileToType}`));
    return [{ status: 'success', sourceUri: uri, localUri: 'file:///cache/copy' }];
  });
  const file = (await documents.pick())!;
  expect([file.name, Buffer.from(await file.read(0, file.size)).toString()]).toEqual(['Cooling', 'as text/csv']);
});

test('backing out of the picker is no error, and a copy that fails names its cause', async () => {
  jest.mocked(pick).mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });
  expect(await documents.pick()).toBeNull();
  jest.mocked(pick).mockResolvedValue([{ uri: 'content://a' }] as never);
  jest.mocked(keepLocalCopy).mockResolvedValue([{ status: 'error', sourceUri: 'content://a', copyError: 'No space' }]);
  await expect(documents.pick()).rejects.toMatchObject({ phrase: { values: { cause: 'No space' } } });
});
