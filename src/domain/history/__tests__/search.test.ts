import { createMatchFixture, createTacticFixture } from '../../../../test/fixtures/records';
import { searchMatches, searchTactics } from '../search';

describe('searchTactics', () => {
  const tactics = ['Corner A', 'Pressão alta', 'Short corner (left)', 'ゴールキック'].map(name =>
    createTacticFixture({ name }),
  );

  it.each([
    ['CORNER', ['Corner A', 'Short corner (left)']],
    ['pressao', ['Pressão alta']],
    ['  left   corner ', ['Short corner (left)']],
    ['(', ['Short corner (left)']],
    ['ゴール', ['ゴールキック']],
    ['throw-in', []],
  ])('filters by query "%s"', (query, expectedNames) => {
    expect(searchTactics(tactics, query).map(tactic => tactic.name)).toEqual(expectedNames);
  });

  it('returns every tactic for a blank query', () => {
    expect(searchTactics(tactics, '  ')).toHaveLength(4);
  });

  it('finds a renamed tactic by its new name', () => {
    searchTactics(tactics, 'corner');

    expect(searchTactics([{ ...tactics[0], name: 'Free kick' }], 'free')).toHaveLength(1);
  });
});

describe('searchMatches', () => {
  const matches = [
    createMatchFixture({ id: 'tigers', homeScore: 2, awayScore: 1 }),
    createMatchFixture({ id: 'st-marys', homeName: 'St Mary’s', awayName: 'Lions' }),
    createMatchFixture({ id: 'malmo', homeName: 'Malmö', awayName: 'Brøndby' }),
  ];

  it.each([
    ['lions', ['tigers', 'st-marys']],
    ['tigers lions', ['tigers']],
    ['Lions v Tigers', ['tigers']],
    ['Lions vs. Tigers', ['tigers']],
    ["mary's", ['st-marys']],
    ['malmo brondby', ['malmo']],
    ['2–1', ['tigers']],
  ])('filters by query "%s"', (query, expectedIds) => {
    expect(searchMatches(matches, query).map(match => match.id)).toEqual(expectedIds);
  });
});
