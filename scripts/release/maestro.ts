import assert from 'node:assert/strict';
import path from 'node:path';
import { parseAllDocuments } from 'yaml';
import { assertPathExists, listProjectFiles, readProjectFile } from '../projectFiles';
import { createTestIdPattern } from './testIds';

const APP_ID = 'com.chalkwhistle.app';
const ACCEPTANCE_CHECK_COUNT = 12;
/** The Maestro commands that the flows use. An unlisted name is most likely a typing error. */
const COMMAND_NAMES = [
  ...['launchApp', 'stopApp', 'setOrientation', 'runFlow', 'takeScreenshot'],
  ...['tapOn', 'swipe', 'inputText', 'eraseText', 'pressKey', 'copyTextFrom'],
  ...['assertVisible', 'assertNotVisible', 'extendedWaitUntil'],
];

interface Flow {
  filePath: string;
  config: { appId?: string; name?: string };
  commands: (string | object)[];
}

function readFlow(filePath: string): Flow {
  const documents = parseAllDocuments(readProjectFile(filePath));
  const errorMessages = documents.flatMap(({ errors }) => errors.map(error => error.message));
  assert.equal(errorMessages.length, 0, `${filePath}: ${errorMessages.join('\n')}`);
  const [config, commands] = documents.map(document => document.toJS());
  assert.ok(Array.isArray(commands), `${filePath} has no command list in its second document`);
  return { filePath, config, commands };
}

/** Returns the string values of the properties named key, at any depth of value. */
function findStrings(value: unknown, key: string): string[] {
  if (typeof value !== 'object' || value === null) {
    return [];
  }
  return Object.entries(value).flatMap(([entryKey, entryValue]) =>
    entryKey === key && typeof entryValue === 'string'
      ? [entryValue]
      : findStrings(entryValue, key),
  );
}

function checkCommandNames({ filePath, commands }: Flow): void {
  const names = commands.flatMap(command =>
    typeof command === 'string' ? command : Object.keys(command),
  );
  for (const name of names) {
    assert.ok(COMMAND_NAMES.includes(name), `${filePath} has unknown command ${name}`);
  }
}

function checkSubflowPaths({ filePath, commands }: Flow): void {
  const relativePaths = [...findStrings(commands, 'runFlow'), ...findStrings(commands, 'file')];
  for (const relativePath of relativePaths) {
    assertPathExists(path.join(path.dirname(filePath), relativePath));
  }
}

function checkTestIds({ filePath, commands }: Flow, testIdPattern: RegExp): void {
  for (const testId of findStrings(commands, 'id')) {
    assert.ok(testIdPattern.test(testId), `${filePath} selects id ${testId}, which src/ lacks`);
  }
}

function checkAcceptanceCoverage(flows: Flow[]): void {
  for (let checkNumber = 1; checkNumber <= ACCEPTANCE_CHECK_COUNT; checkNumber++) {
    const namePrefix = `acceptance check ${checkNumber}:`;
    assert.ok(
      flows.some(({ config }) => config.name?.startsWith(namePrefix)),
      `No flow has a name that starts with "${namePrefix}"`,
    );
  }
}

export function checkMaestroFlows(): void {
  const flows = listProjectFiles('.maestro', /flows\/.+\.yaml$/).map(readFlow);
  const testIdPattern = createTestIdPattern();
  for (const flow of flows) {
    assert.equal(flow.config.appId, APP_ID, `${flow.filePath} has appId ${flow.config.appId}`);
    checkCommandNames(flow);
    checkSubflowPaths(flow);
    checkTestIds(flow, testIdPattern);
  }
  checkAcceptanceCoverage(flows);
}
