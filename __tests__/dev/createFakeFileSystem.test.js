import {strToU8, zipSync} from 'fflate';
import {createFakeFileSystem} from '../../dev/standIns/createFakeFileSystem';
import {createFakeZipArchive} from '../../dev/standIns/createFakeZipArchive';

const FILE_PATH = '/documents/file';

let fileSystem;
let response;

beforeEach(async () => {
  fileSystem = createFakeFileSystem({fetch: async () => response});
  await fileSystem.writeFile(FILE_PATH, 'old');
});

const downloadToFile = () =>
  fileSystem.downloadFile({fromUrl: 'http://127.0.0.1/', toFile: FILE_PATH})
    .promise;

function unzipEntries(entries) {
  fileSystem.disk.writeFile(FILE_PATH, zipSync(entries));
  return createFakeZipArchive({fileSystem}).unzip(FILE_PATH, '/documents/out');
}

test('a download overwrites its destination, even with a 206', async () => {
  response = new Response('new', {status: 206});

  await downloadToFile();

  expect(await fileSystem.readFile(FILE_PATH)).toBe('new');
});

test('a download with a 500 resolves and writes nothing', async () => {
  response = new Response('error', {status: 500});

  expect(await downloadToFile()).toMatchObject({statusCode: 500});
  expect(await fileSystem.readFile(FILE_PATH)).toBe('old');
});

test.each(['stat', 'unlink', 'readFile', 'readdir'])(
  '%s of a missing path rejects',
  async methodName => {
    await expect(fileSystem[methodName]('/documents/missing')).rejects.toThrow(
      'ENOENT',
    );
  },
);

test('a write into a missing directory rejects', async () => {
  await expect(
    fileSystem.writeFile('/documents/missing/file', 'text'),
  ).rejects.toThrow('ENOENT');
});

test('a move onto an existing file rejects', async () => {
  await fileSystem.writeFile('/documents/other', 'new');

  await expect(
    fileSystem.moveFile('/documents/other', FILE_PATH),
  ).rejects.toThrow('EEXIST');
});

test('an append on a full disk keeps the bytes that fit and rejects', async () => {
  fileSystem.setFreeBytes(2);

  await expect(fileSystem.appendFile(FILE_PATH, 'erst')).rejects.toThrow(
    'ENOSPC',
  );
  expect(await fileSystem.readFile(FILE_PATH)).toBe('older');
});

test('unlink removes a directory tree but not a sibling with the same prefix', async () => {
  await unzipEntries({'6/35/23.png': strToU8('tile')});
  await fileSystem.mkdir('/documents/out2');

  await fileSystem.unlink('/documents/out');

  expect(await fileSystem.readdir('/documents')).toEqual(['file', 'out2']);
});

test('unzip refuses an entry outside the target directory', async () => {
  await expect(
    unzipEntries({'../outside': strToU8('text')}),
  ).rejects.toMatchObject({code: 'ERR_UNSAFE_PATH'});
});
