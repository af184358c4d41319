import type { DocumentPicker } from '../../services/types';
import {
  ANDROID_DEVICES,
  createNativeError,
  DEVICES,
  IPHONE,
  simulateDevice,
  type Device,
} from './support/devices';
import { createFileSystem } from './support/fileSystem';

const DOCUMENT_URIS = {
  ios: 'file:///private/var/mobile/tmp/com.chalkwhistle.app-Inbox/My%20backup.json',
  android: 'content://com.android.providers.downloads.documents/document/msf%3A31',
};

function loadDocumentPicker(device: Device) {
  const { files, cacheDirectory, nativeModule: fileSystemModule } = createFileSystem(device);
  const uri = DOCUMENT_URIS[device.os];
  const document = { uri, name: 'My backup.json', type: 'text/plain', size: 14, error: null };
  const nativeModule = {
    pick: jest.fn().mockResolvedValue([document]),
    keepLocalCopy: jest.fn(async (): Promise<object[]> => {
      const localPath = `${cacheDirectory}/7F3A/picked-document`;
      files.set(localPath, Buffer.from('{"name":"Zoë"}'));
      return [{ status: 'success', sourceUri: uri, localUri: `file://${localPath}` }];
    }),
    saveDocument: jest.fn().mockResolvedValue({ uri }),
    writeDocuments: jest.fn().mockResolvedValue([document]),
  };
  simulateDevice(device, { ReactNativeFs: fileSystemModule, RNDocumentPicker: nativeModule });
  const documentPicker: DocumentPicker = require('../documentPicker').documentPicker;
  // The native method that shows the save dialog.
  const showSaveDialog =
    device.os === 'ios' ? nativeModule.writeDocuments : nativeModule.saveDocument;
  return { documentPicker, nativeModule, showSaveDialog, document, files, cacheDirectory };
}

describe.each(DEVICES)('pickDocument on $name', device => {
  it('returns the name and size before copying the document', async () => {
    const { documentPicker, nativeModule } = loadDocumentPicker(device);

    const pickedDocument = await documentPicker.pickDocument();

    expect(pickedDocument).toMatchObject({ name: 'My backup.json', sizeBytes: 14 });
    expect(nativeModule.keepLocalCopy).not.toHaveBeenCalled();
  });

  it('accepts every file type', async () => {
    const { documentPicker, nativeModule } = loadDocumentPicker(device);

    await documentPicker.pickDocument();

    expect(nativeModule.pick.mock.calls[0][0].type).toEqual([
      device.os === 'ios' ? 'public.item' : '*/*',
    ]);
  });

  it('reads the document as UTF-8', async () => {
    const { documentPicker } = loadDocumentPicker(device);
    const pickedDocument = await documentPicker.pickDocument();

    expect(await pickedDocument?.readText()).toBe('{"name":"Zoë"}');
  });

  it('removes the local copy after reading it', async () => {
    const { documentPicker, files } = loadDocumentPicker(device);
    const pickedDocument = await documentPicker.pickDocument();

    await pickedDocument?.readText();

    expect(files.size).toBe(0);
  });

  it('rejects readText if keepLocalCopy resolves with an error', async () => {
    const { documentPicker, nativeModule } = loadDocumentPicker(device);
    nativeModule.keepLocalCopy.mockResolvedValue([{ status: 'error', copyError: 'ENOSPC' }]);
    const pickedDocument = await documentPicker.pickDocument();

    await expect(pickedDocument?.readText()).rejects.toThrow('ENOSPC');
  });

  it('resolves with null if the user cancels', async () => {
    const { documentPicker, nativeModule } = loadDocumentPicker(device);
    nativeModule.pick.mockRejectedValue(createNativeError('OPERATION_CANCELED'));

    expect(await documentPicker.pickDocument()).toBeNull();
  });

  it('rejects if another picker is open', async () => {
    const { documentPicker, nativeModule } = loadDocumentPicker(device);
    nativeModule.pick.mockRejectedValue(createNativeError('ASYNC_OP_IN_PROGRESS'));

    await expect(documentPicker.pickDocument()).rejects.toMatchObject({
      code: 'ASYNC_OP_IN_PROGRESS',
    });
  });
});

describe.each(DEVICES)('saveDocument on $name', device => {
  it('resolves with saved after a successful write', async () => {
    const { documentPicker } = loadDocumentPicker(device);

    expect(await documentPicker.saveDocument('My backup.json')).toBe('saved');
  });

  it('resolves with cancelled if the user cancels', async () => {
    const { documentPicker, showSaveDialog } = loadDocumentPicker(device);
    showSaveDialog.mockRejectedValue(createNativeError('OPERATION_CANCELED'));

    expect(await documentPicker.saveDocument('My backup.json')).toBe('cancelled');
  });
});

it('exports a copy of the cached file on iOS', async () => {
  const { documentPicker, showSaveDialog, cacheDirectory } = loadDocumentPicker(IPHONE);

  await documentPicker.saveDocument('My backup.json');

  expect(showSaveDialog.mock.calls[0][0]).toMatchObject({
    sourceUris: [`file://${cacheDirectory}/My%20backup.json`],
    copy: true,
  });
});

describe.each(ANDROID_DEVICES)('documentPicker on $name', device => {
  it('suggests the file name and MIME type in the save dialog', async () => {
    const { documentPicker, showSaveDialog } = loadDocumentPicker(device);

    await documentPicker.saveDocument('My backup.json');

    expect(showSaveDialog.mock.calls[0][0]).toMatchObject({
      fileName: 'My backup.json',
      mimeType: 'application/json',
    });
  });

  it('rejects saveDocument if the write resolves with an error', async () => {
    const { documentPicker, nativeModule, document } = loadDocumentPicker(device);
    nativeModule.writeDocuments.mockResolvedValue([
      { ...document, error: 'No output stream found for destination file' },
    ]);

    await expect(documentPicker.saveDocument('My backup.json')).rejects.toThrow('No output stream');
  });

  it('reads an empty document as an empty string', async () => {
    const { documentPicker, nativeModule, document } = loadDocumentPicker(device);
    nativeModule.pick.mockResolvedValue([{ ...document, size: 0 }]);
    nativeModule.keepLocalCopy.mockResolvedValue([
      { status: 'error', copyError: 'No data was copied to the destination file' },
    ]);
    const pickedDocument = await documentPicker.pickDocument();

    expect(await pickedDocument?.readText()).toBe('');
  });
});
