import assert from 'node:assert/strict';
import path from 'node:path';
import { XMLParser } from 'fast-xml-parser';
import appManifest from '../../app.json';
import { darkColors, lightColors } from '../../src/design-system/tokens/colors';
import { assertPathExists, listProjectFiles, readProjectFile } from '../projectFiles';
import { listNativeLibraries } from './nativeLibraries';

const SOURCE_DIRECTORY = 'android/app/src';
const MAIN_MANIFEST_PATH = `${SOURCE_DIRECTORY}/main/AndroidManifest.xml`;
const RESOURCE_DIRECTORY = `${SOURCE_DIRECTORY}/main/res`;
const CLASS_DIRECTORY = `${SOURCE_DIRECTORY}/main/java/com/chalkwhistle/app`;
/** Matches references such as "@color/name", except AppCompat's, whose names start with abc_. */
const RESOURCE_REFERENCE = /@(\w+\/(?!abc_)\w+)/g;
const EXPECTED_RELEASE_PERMISSIONS = {
  'android.permission.VIBRATE': { maxSdkVersion: undefined },
  'android.permission.WRITE_EXTERNAL_STORAGE': { maxSdkVersion: '28' },
};

interface XmlElement {
  tagName: string;
  attributes: Record<string, string | undefined>;
  text: string | undefined;
}

/** A node in fast-xml-parser's preserveOrder format: attributes under ":@", children by tag. */
type OrderedNode = { ':@'?: Record<string, string>; '#text'?: string } & Record<string, unknown>;

function flattenElements(nodes: OrderedNode[]): XmlElement[] {
  return nodes.flatMap(({ ':@': attributes = {}, '#text': _text, ...childrenByTagName }) =>
    Object.entries(childrenByTagName as Record<string, OrderedNode[]>).flatMap(
      ([tagName, children]) => [
        { tagName, attributes, text: children[0]?.['#text'] },
        ...flattenElements(children),
      ],
    ),
  );
}

/** Returns every element of the file in document order. Throws if the XML is malformed. */
function readElements(filePath: string): XmlElement[] {
  const parser = new XMLParser({
    attributeNamePrefix: '',
    ignoreAttributes: false,
    parseTagValue: false,
    preserveOrder: true,
  });
  return flattenElements(parser.parse(readProjectFile(filePath), true));
}

function findElements(filePath: string, tagName: string): XmlElement[] {
  return readElements(filePath).filter(element => element.tagName === tagName);
}

/** Returns the "type/name" identifiers that a file under res/ defines. */
function listDefinedResources(filePath: string): string[] {
  const [resourceType] = path.basename(path.dirname(filePath)).split('-');
  return resourceType === 'values'
    ? readElements(filePath).map(({ tagName, attributes }) => `${tagName}/${attributes.name}`)
    : [`${resourceType}/${path.parse(filePath).name}`];
}

export function checkAndroidResources(): void {
  const definedResources = listProjectFiles(RESOURCE_DIRECTORY, /\.(xml|png)$/).flatMap(
    listDefinedResources,
  );
  for (const filePath of listProjectFiles(SOURCE_DIRECTORY, /\.xml$/)) {
    const elementsText = JSON.stringify(readElements(filePath));
    for (const [, resource = ''] of elementsText.matchAll(RESOURCE_REFERENCE)) {
      assert.ok(definedResources.includes(resource), `${filePath} references missing @${resource}`);
    }
  }
}

export function checkAndroidClasses(): void {
  for (const tagName of ['application', 'activity']) {
    const elements = findElements(MAIN_MANIFEST_PATH, tagName);
    assert.ok(elements.length > 0, `${MAIN_MANIFEST_PATH} has no ${tagName} element`);
    for (const { attributes } of elements) {
      assertPathExists(`${CLASS_DIRECTORY}/${attributes['android:name']?.slice(1)}.kt`);
    }
  }
  assert.ok(
    readProjectFile(`${CLASS_DIRECTORY}/MainActivity.kt`).includes(`"${appManifest.name}"`),
    `MainActivity.kt does not name the component "${appManifest.name}"`,
  );
}

/** Merges uses-permission elements by priority: libraries, then main, then release. */
export function checkAndroidPermissions(): void {
  const manifestPaths = [
    ...listNativeLibraries().flatMap(packageName =>
      listProjectFiles(`node_modules/${packageName}/android/src`, /main\/AndroidManifest\w*\.xml$/),
    ),
    MAIN_MANIFEST_PATH,
    `${SOURCE_DIRECTORY}/release/AndroidManifest.xml`,
  ];
  const permissions = new Map<string | undefined, object>();
  for (const manifestPath of manifestPaths) {
    for (const { attributes } of findElements(manifestPath, 'uses-permission')) {
      const permissionName = attributes['android:name'];
      if (attributes['tools:node'] === 'remove') {
        permissions.delete(permissionName);
      } else {
        permissions.set(permissionName, { maxSdkVersion: attributes['android:maxSdkVersion'] });
      }
    }
  }
  assert.deepEqual(Object.fromEntries(permissions), EXPECTED_RELEASE_PERMISSIONS);
}

export function checkAndroidBackupRules(): void {
  const [application] = findElements(MAIN_MANIFEST_PATH, 'application');
  assert.equal(application?.attributes['android:allowBackup'], 'false');
  assert.equal(application.attributes['android:dataExtractionRules'], '@xml/data_extraction_rules');
}

export function checkAndroidColors(): void {
  const themesByDirectory = { values: lightColors, 'values-night': darkColors };
  for (const [directory, colors] of Object.entries(themesByDirectory)) {
    const elements = findElements(`${RESOURCE_DIRECTORY}/${directory}/colors.xml`, 'color');
    assert.deepEqual(
      Object.fromEntries(elements.map(({ attributes, text }) => [attributes.name, text])),
      { app_background: colors.background, app_primary: colors.primary },
    );
  }
}
