import type { Page } from 'playwright-core';
import { createBackupText, readStoredFixture } from '../../fixtures/backup';
import { pickFile } from '../helpers/pickFile';
import type { Scene } from '../helpers/scenes';
import { tapControl } from '../helpers/touch';

const BACKUP_TEXT = readStoredFixture('backup-v1.json');
const DAMAGED_TEXT = BACKUP_TEXT.replace('"teamSize":7', '"teamSize":0');
const [TACTIC] = JSON.parse(BACKUP_TEXT).tactics;
const TACTIC_TEXT = createBackupText({ tactics: [{ ...TACTIC, pitchView: 'full' }] });
const LONG_TACTIC_TEXT = createBackupText({ tactics: [{ ...TACTIC, name: 'W'.repeat(40) }] });

/** Returns a scene that opens Settings and then runs steps in order. */
function createScene(name: string, query: string, ...steps: ((page: Page) => unknown)[]): Scene {
  return {
    name,
    query,
    async open(page) {
      await tapControl(page, 'Settings');
      for (const runStep of steps) {
        await runStep(page);
      }
    },
  };
}

function pickBackup(text: string) {
  return (page: Page) => pickFile(page, 'restore', text, 'Chalkwhistle backup 2027-01-02.json');
}

function pickTactic(text: string) {
  return (page: Page) => pickFile(page, 'import-tactic', text);
}

function confirmSheet(page: Page) {
  return page.getByTestId('dialog-confirm').tap();
}

async function startBackup(page: Page) {
  await page.getByTestId('back-up').tap();
}

function waitForBackup(page: Page) {
  return page.getByText('Backup ready').waitFor();
}

/** Makes the browser's storage stop responding, so that a task stays in progress. */
function stallStorage(page: Page) {
  return page.evaluate(
    `Object.defineProperty(IDBTransaction.prototype, 'oncomplete', { set() {} })`,
  );
}

function fillStorage(page: Page) {
  return page.evaluate(`void (IDBObjectStore.prototype.put = () => { throw new Error('Quota') })`);
}

async function enterInvalidNames(page: Page) {
  await page.getByLabel('Home team').fill('');
  await page.getByLabel('Away team').fill('Borussia Mönchengladbach Juniors');
}

export const scenes: Scene[] = [
  createScene('default', 'sample=season'),
  createScene('longest-names', 'sample=long'),
  createScene('name-errors', '', enterInvalidNames),
  createScene('history-loading', 'sample=season&storage=history-loading', page =>
    page.getByText('Available once').scrollIntoViewIfNeeded(),
  ),
  createScene('about', '', page => page.getByLabel('Lucide icons').scrollIntoViewIfNeeded()),
  createScene('licence', '', page => page.getByLabel('Barlow fonts').tap()),
  createScene('backup-progress', 'sample=season', stallStorage, startBackup),
  createScene('backup-ready', 'sample=season', startBackup, waitForBackup),
  createScene('backup-error', '', fillStorage, startBackup),
  createScene('restore-preview', '', pickBackup(BACKUP_TEXT)),
  createScene('restore-warnings', 'sample=long', pickBackup(DAMAGED_TEXT)),
  createScene(
    'restore-nothing-new',
    '',
    pickBackup(BACKUP_TEXT),
    confirmSheet,
    page => tapControl(page, 'Done'),
    pickBackup(BACKUP_TEXT),
  ),
  createScene('restore-truncated', '', pickBackup(BACKUP_TEXT.slice(0, 900))),
  createScene('restore-progress', '', pickBackup(BACKUP_TEXT), stallStorage, confirmSheet),
  createScene('restore-error', 'storage=error', pickBackup(BACKUP_TEXT), confirmSheet),
  createScene('restore-result', '', pickBackup(BACKUP_TEXT), confirmSheet, page =>
    page.getByText('Restore complete').waitFor(),
  ),
  createScene('import-preview', '', pickTactic(TACTIC_TEXT)),
  createScene('import-longest-name', '', pickTactic(LONG_TACTIC_TEXT)),
  createScene('import-result', '', pickTactic(TACTIC_TEXT), confirmSheet),
];
