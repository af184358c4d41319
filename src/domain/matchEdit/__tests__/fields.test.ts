import { parseFields } from '../fields';

describe('parseFields', () => {
  it('returns nothing for fields that were not edited', () => {
    expect(parseFields({})).toEqual({ values: {}, errors: {} });
  });

  it.each([
    ['homeName', '  Oak Park ', 'Oak Park'],
    ['awayName', '🦁'.repeat(30), '🦁'.repeat(30)],
    ['homeScore', '03', 3],
    ['awayScore', '٩٩', 99],
    ['minutes', '999', 999],
    ['seconds', '0', 0],
    ['notes', '', ''],
    ['notes', 'Good press.\nWork on corners.\n', 'Good press.\nWork on corners.'],
  ])('parses %s input %j', (name, input, expectedValue) => {
    expect(parseFields({ [name]: input })).toEqual({
      values: { [name]: expectedValue },
      errors: {},
    });
  });

  it.each([
    ['homeName', '   ', 'Enter a name'],
    ['awayName', 'x'.repeat(31), 'Use 30 characters or fewer'],
    ['homeScore', '', 'Use a number from 0 to 99'],
    ['awayScore', '100', 'Use a number from 0 to 99'],
    ['minutes', '45.5', 'Use a number from 0 to 999'],
    ['seconds', '60', 'Use a number from 0 to 59'],
    ['playedAt', '+020277-01-09T10:00:00.000Z', 'Choose a year from 1900 to 2100'],
  ])('rejects %s input %j', (name, input, expectedError) => {
    expect(parseFields({ [name]: input })).toEqual({
      values: {},
      errors: { [name]: expectedError },
    });
  });

  it('rejects notes of 501 characters', () => {
    expect(parseFields({ notes: 'x'.repeat(501) }).errors.notes).toBe(
      'Use 500 characters or fewer',
    );
  });
});
