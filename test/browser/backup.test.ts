import { readStoredFixture } from '../fixtures/backup';
import { openApp, relaunchApp } from './helpers/openApp';
import { pickFile } from './helpers/pickFile';
import { receiveDownload, tapControl } from './helpers/touch';

const HISTORY_SUMMARY_PATTERN = /\d+\stactics · \d+\smatches/;

async function restoreOnNewDevice(backupText: string) {
  const page = await openApp();
  await tapControl(page, 'Settings');
  await pickFile(page, 'restore', backupText);
  await page.getByTestId('dialog-confirm').tap();
  await page.getByText('Restore complete').waitFor();
  await relaunchApp(page);
  return page;
}

it('moves the history to a new device through a backup file', async () => {
  const oldPage = await openApp({ query: 'sample=season' });
  const historySummary = await oldPage.getByText(HISTORY_SUMMARY_PATTERN).innerText();
  await tapControl(oldPage, 'Settings');
  await oldPage.getByTestId('back-up').tap();
  const { bytes } = await receiveDownload(oldPage, () => tapControl(oldPage, 'Save file'));

  const newPage = await restoreOnNewDevice(bytes.toString());

  expect(await newPage.getByText(HISTORY_SUMMARY_PATTERN).innerText()).toBe(historySummary);
});

it('regenerates the thumbnails of restored tactics', async () => {
  const page = await restoreOnNewDevice(readStoredFixture('backup-v1.json'));

  await page.getByTestId('open-history').tap();

  const images = page.getByTestId('tactic-thumbnail').locator('img');
  await images.nth(1).waitFor({ state: 'attached' });
  expect(await images.count()).toBe(2);
});
