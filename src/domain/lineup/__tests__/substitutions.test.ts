import { createLineupFixture, createSubstitutionFixture } from '../../../../test/fixtures/lineup';
import { addSubstitution, setWithdrawn, undoSubstitution } from '../substitutions';

const RUBY_OFF_AVA_ON = createSubstitutionFixture(10, 'ruby', 'ava');

describe('addSubstitution', () => {
  it.each([
    ['an outgoing player on the bench', 'priya', 'ava'],
    ['an incoming player on the pitch', 'ruby', 'maya'],
    ['an incoming player who is absent', 'ruby', 'grace'],
    ['no player', null, null],
  ])('ignores %s', (_, outgoingId, incomingId) => {
    const lineup = createLineupFixture();

    expect(addSubstitution(lineup, createSubstitutionFixture(5, outgoingId, incomingId))).toBe(
      lineup,
    );
  });

  it('never records a time before the previous substitution', () => {
    const lineup = createLineupFixture({ substitutions: [RUBY_OFF_AVA_ON] });

    const { substitutions } = addSubstitution(lineup, createSubstitutionFixture(4, 'ava', 'ruby'));

    expect(substitutions[1]?.elapsedMs).toBe(600_000);
  });

  it('ends the withdrawal of a player who comes on', () => {
    const lineup = createLineupFixture({ withdrawnIds: ['ava'] });

    expect(addSubstitution(lineup, RUBY_OFF_AVA_ON).withdrawnIds).toEqual([]);
  });
});

describe('undoSubstitution', () => {
  it('restores the previous line-up', () => {
    const lineup = createLineupFixture();

    expect(undoSubstitution(addSubstitution(lineup, RUBY_OFF_AVA_ON))).toEqual(lineup);
  });

  it('ends the withdrawal of the player who returns to the pitch', () => {
    const lineup = setWithdrawn(
      createLineupFixture({ substitutions: [RUBY_OFF_AVA_ON] }),
      'ruby',
      true,
    );

    expect(undoSubstitution(lineup).withdrawnIds).toEqual([]);
  });
});
