import { parseInteger, parseName, parseOptionalInteger } from '../fields';

const RANGE = { min: 1, max: 99 };

describe('parseName', () => {
  it('trims and composes the text', () => {
    expect(parseName('  Zoe\u0308 ', 3).value).toBe('Zoë');
  });

  it('replaces a pasted line break with a space', () => {
    expect(parseName('Corner\r\nA', 40).value).toBe('Corner A');
  });

  it('rejects white space alone', () => {
    expect(parseName(' \t', 40).error).toBe('Enter a name');
  });

  it('names the limit if the text is too long', () => {
    expect(parseName('abcd', 3).error).toBe('Use 3 characters or fewer');
  });
});

describe('parseInteger', () => {
  it.each(['7', ' 07 ', '７', '٧', '۷', '७'])('reads "%s" as 7', input => {
    expect(parseInteger(input, RANGE).value).toBe(7);
  });

  it.each(['', '0', '100', '-1', '1.5', '1e1', '0x7', 'seven'])(
    'rejects "%s" with the range',
    input => {
      expect(parseInteger(input, RANGE).error).toBe('Use a number from 1 to 99');
    },
  );
});

it('parseOptionalInteger accepts an empty input', () => {
  expect(parseOptionalInteger(' ', RANGE)).toEqual({ value: null, error: null });
});
