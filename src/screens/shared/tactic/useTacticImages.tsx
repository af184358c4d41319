import { useCaptureImage } from '../../../components/capture/CaptureProvider';
import { showToast, useConfirmation } from '../../../design-system';
import { createExportPages } from '../../../domain/tactic/exportPages';
import type { TacticContent } from '../../../domain/tactic/tactic';
import { createFileName } from '../../../domain/text/fileName';
import { useServices } from '../../../services/ServicesContext';
import { useExclusiveAction } from '../useExclusiveAction';
import { ExportImage } from './ExportImage';

type ImageAction = 'export' | 'share';

const FAILURE_MESSAGES: Record<ImageAction, string> = {
  export: 'Couldn’t export to Photos. Check your free storage and try again.',
  share: 'Couldn’t share the picture. Try again.',
};

interface TacticImages {
  /** The action in progress. Both functions do nothing until it ends. */
  busyAction: ImageAction | null;
  exportToPhotos(content: TacticContent): Promise<void>;
  shareImages(content: TacticContent): Promise<void>;
}

/** Exports or shares a tactic, saved or not, as PNG files, and tells the user the outcome. */
export function useTacticImages(): TacticImages {
  const { photoLibrary, shareSheet } = useServices();
  const captureImage = useCaptureImage();
  const requestConfirmation = useConfirmation();
  const { busyAction, runAction } = useExclusiveAction(FAILURE_MESSAGES);

  async function capturePages(content: TacticContent): Promise<string[]> {
    const pages = createExportPages(content);
    const fileNames: string[] = [];
    for (const [index, page] of pages.entries()) {
      const suffix = pages.length > 1 ? ` ${index + 1} of ${pages.length}` : '';
      const fileName = createFileName(content.name + suffix, 'png');
      await captureImage({
        fileName,
        width: page.width,
        height: page.height,
        renderContent: scale => <ExportImage content={content} page={page} scale={scale} />,
      });
      fileNames.push(fileName);
    }
    return fileNames;
  }

  async function offerSettings(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'No access to Photos',
      message: 'Allow Photos access in Settings to export',
      confirmLabel: 'Open Settings',
      cancelLabel: 'Not now',
    });
    if (isConfirmed) {
      await runAction('export', () => photoLibrary.openSettings());
    }
  }

  async function savePages(content: TacticContent): Promise<'saved' | 'denied'> {
    const fileNames = await capturePages(content);
    for (const fileName of fileNames) {
      if ((await photoLibrary.savePng(fileName)) === 'denied') {
        return 'denied';
      }
    }
    const message =
      fileNames.length > 1 ? `Saved ${fileNames.length} pictures to Photos` : 'Saved to Photos';
    showToast({ tone: 'success', message });
    return 'saved';
  }

  async function sharePages(content: TacticContent): Promise<void> {
    const fileNames = await capturePages(content);
    await shareSheet.shareFiles({ fileNames, mimeType: 'image/png', title: content.name });
  }

  return {
    busyAction,
    async exportToPhotos(content) {
      if ((await runAction('export', () => savePages(content))) === 'denied') {
        await offerSettings();
      }
    },
    async shareImages(content) {
      await runAction('share', () => sharePages(content));
    },
  };
}
