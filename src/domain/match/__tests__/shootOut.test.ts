import { createMatchFixture } from '../../../../test/fixtures/records';
import {
  addShootOutKick,
  getNextKickingTeam,
  getShootOutScore,
  removeLastShootOutKick,
} from '../shootOut';

const oneKickMatch = addShootOutKick(createMatchFixture(), { team: 'away', isScored: true });
const twoKickMatch = addShootOutKick(oneKickMatch, { team: 'home', isScored: false });

it('excludes a scored kick from the match score', () => {
  expect(oneKickMatch.awayScore).toBe(0);
});

it('counts only scored kicks', () => {
  expect(getShootOutScore(twoKickMatch)).toEqual({ home: 0, away: 1 });
});

it('has no shoot-out score after its only kick is removed', () => {
  expect(getShootOutScore(removeLastShootOutKick(oneKickMatch))).toBeNull();
});

it('alternates the kicking team from the first kick', () => {
  expect([oneKickMatch, twoKickMatch].map(getNextKickingTeam)).toEqual(['home', 'away']);
});
