import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import fontPathsByFamily from '../../assets/fonts.json';
import { fontFamilies } from '../../src/design-system/tokens/typography';
import { resolveProjectPath } from '../projectFiles';
import { listTargetFiles, readInfoPlist } from './ios';

/** Gradle copies the fonts in assets/fonts.json. The Xcode project has its own list. */
export function checkFonts(): void {
  assert.deepEqual(Object.keys(fontPathsByFamily).sort(), Object.values(fontFamilies).sort());

  const targetFiles = listTargetFiles();
  for (const [fontFamily, fontPath] of Object.entries(fontPathsByFamily)) {
    const filePath = `node_modules/${fontPath}`;
    // iOS finds a font by its PostScript name, which the name table stores as UTF-16BE.
    const postScriptName = Buffer.from(fontFamily, 'utf16le').swap16();
    assert.ok(
      readFileSync(resolveProjectPath(filePath)).includes(postScriptName),
      `${filePath} does not have the name ${fontFamily}`,
    );
    assert.ok(targetFiles.includes(filePath), `${filePath} is not in the app target`);
  }
  assert.deepEqual(
    readInfoPlist().UIAppFonts,
    Object.values(fontPathsByFamily).map(fontPath => path.basename(fontPath)),
  );
}
