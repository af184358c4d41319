import * as v from 'valibot';
import { createTacticFixture, createTokenFixture } from '../../../../test/fixtures/records';
import { tacticSchema } from '../schema';
import {
  createTactic,
  duplicateTactic,
  getThumbnailFileName,
  renameTactic,
  updateTactic,
} from '../tactic';

const NOW = '2027-01-09T10:00:00.000Z';
const NOW_MS = Date.parse(NOW);

it('creates a tactic with the given id and time, and no thumbnail', () => {
  const content = createTacticFixture({ thumbnailUri: 'other.png' });

  expect(createTactic(content, 'new-id', NOW_MS)).toEqual({
    ...content,
    id: 'new-id',
    createdAt: NOW,
    updatedAt: NOW,
    thumbnailUri: null,
  });
});

it('updates the content and updatedAt only', () => {
  const tactic = createTacticFixture({ thumbnailUri: 'old.png' });
  const tokens = [createTokenFixture({ x: 0.9 })];
  const content = createTacticFixture({ id: 'other-id', orientation: 'landscape', tokens });

  expect(updateTactic(tactic, content, NOW_MS)).toEqual({
    ...tactic,
    orientation: 'landscape',
    tokens,
    updatedAt: NOW,
  });
});

it('advances updatedAt when the device clock is behind it', () => {
  expect(renameTactic(createTacticFixture(), 'Corner B', 0).updatedAt).toBe(
    '2027-01-02T10:00:00.001Z',
  );
});

it.each([
  ['Corner A', 'Corner A copy'],
  ['x'.repeat(40), `${'x'.repeat(35)} copy`],
  ['🥅'.repeat(40), `${'🥅'.repeat(35)} copy`],
  [`${'x'.repeat(34)} press`, `${'x'.repeat(34)} copy`],
])('duplicates "%s" as "%s"', (name, expectedName) => {
  expect(duplicateTactic(createTacticFixture({ name }), 'copy-id', NOW_MS).name).toBe(expectedName);
});

it('does not share the thumbnail file with a duplicate', () => {
  const tactic = createTacticFixture({ thumbnailUri: 'original.png' });

  expect(duplicateTactic(tactic, 'copy-id', NOW_MS).thumbnailUri).toBeNull();
});

it('versions the thumbnail file name by updatedAt', () => {
  expect(getThumbnailFileName(createTacticFixture({ updatedAt: NOW }))).toBe(
    'thumbnail-tactic-1-1799488800000.png',
  );
});

it('reads a thumbnailUri that is a path as null', () => {
  const tactic = createTacticFixture({ thumbnailUri: '../files/other.png' });

  expect(v.parse(tacticSchema, tactic).thumbnailUri).toBeNull();
});
