import { unlink } from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  keepLocalCopy,
  pick,
  saveDocuments,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import type { DocumentPicker } from '../services/types';
import { getCacheUri } from './cacheDirectory';
import { hasErrorCode } from './hasErrorCode';
import { readUtf8File } from './readUtf8File';

const LOCAL_COPY_FILE_NAME = 'picked-document';

/** Resolves with null if operation rejects because the user cancelled it. */
async function catchCancellation<Result>(operation: Promise<Result>): Promise<Result | null> {
  try {
    return await operation;
  } catch (error) {
    if (hasErrorCode(error, errorCodes.OPERATION_CANCELED)) {
      return null;
    }
    throw error;
  }
}

async function readDocumentText({ uri, size }: DocumentPickerResponse): Promise<string> {
  const [copyResult] = await keepLocalCopy({
    files: [{ uri, fileName: LOCAL_COPY_FILE_NAME }],
    destination: 'cachesDirectory',
  });
  if (copyResult.status === 'error') {
    // Android reports the copy of an empty file as an error.
    if (size === 0) {
      return '';
    }
    throw new Error(`keepLocalCopy failed for uri ${uri}: ${copyResult.copyError}`);
  }
  const localPath = decodeURIComponent(copyResult.localUri);
  try {
    return await readUtf8File(localPath);
  } finally {
    await unlink(localPath);
  }
}

export const documentPicker: DocumentPicker = {
  async pickDocument() {
    // Mail and chat apps store JSON under other MIME types, so a type filter would hide backups.
    const documents = await catchCancellation(pick({ type: types.allFiles }));
    if (!documents) {
      return null;
    }
    const [document] = documents;
    return {
      name: document.name ?? 'Selected file',
      sizeBytes: document.size,
      readText: () => readDocumentText(document),
    };
  },

  async saveDocument(fileName) {
    const results = await catchCancellation(
      saveDocuments({
        sourceUris: [getCacheUri(fileName)],
        fileName,
        mimeType: 'application/json',
        copy: true,
      }),
    );
    if (!results) {
      return 'cancelled';
    }
    if (results[0].error) {
      throw new Error(`saveDocuments failed for fileName ${fileName}: ${results[0].error}`);
    }
    return 'saved';
  },
};
