import type { Page } from 'playwright-core';

/** Taps the control with testID and answers the file picker with a file that holds text. */
export async function pickFile(page: Page, testID: string, text: string, name = 'backup.json') {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByTestId(testID).tap(),
  ]);
  await fileChooser.setFiles({ name, mimeType: 'application/json', buffer: Buffer.from(text) });
}
