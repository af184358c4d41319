import assert from 'node:assert/strict';
import path from 'node:path';
import { parseAllDocuments } from 'yaml';
import { listProjectFiles, readProjectFile } from '../projectFiles';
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

export function checkMaestroFlows(): void {
  const flowPaths = listProjectFiles('.maestro', /flows\/.+\.yaml$/);
  const flows = flowPaths.map(readFlow);
  const testIdPattern = createTestIdPattern();

  for (const { filePath, config, commands } of flows) {
    assert.equal(config.appId, APP_ID, `${filePath} has appId ${config.appId}`);
    for (const name of commands.flatMap(command =>
      typeof command === 'string' ? command : Object.keys(command),
    )) {
      assert.ok(COMMAND_NAMES.includes(name), `${filePath} has unknown command ${name}`);
    }
    for (const reference of [
      ...findStrings(commands, 'runFlow'),
      ...findStrings(commands, 'file'),
    ]) {
      const subflowPath = path.posix.join(path.posix.dirname(filePath), reference);
      assert.ok(flowPaths.includes(subflowPath), `${filePath} runs missing flow ${subflowPath}`);
    }
    for (const testId of findStrings(commands, 'id')) {
      assert.ok(testIdPattern.test(testId), `${filePath} selects id ${testId}, which src/ lacks`);
    }
  }

  for (let checkNumber = 1; checkNumber <= ACCEPTANCE_CHECK_COUNT; checkNumber++) {
    const namePrefix = `acceptance check ${checkNumber}:`;
    assert.ok(
      flows.some(({ config }) => config.name?.startsWith(namePrefix)),
      `No flow has a name that starts with "${namePrefix}"`,
    );
  }
}
