import { limitScorers } from '../limitScorers';

describe('limitScorers', () => {
  const summaries = ['Ruby 12′', 'Ava 52′', 'Zoë 60′'];

  it('keeps every summary that fits', () => {
    expect(limitScorers(summaries, 22)).toEqual(['Ruby 12′', 'Ava 52′', 'Zoë 60′']);
  });

  it('counts the summaries that do not fit', () => {
    expect(limitScorers(summaries, 21)).toEqual(['Ruby 12′', 'Ava 52′', 'and 1 more']);
  });

  it('keeps a first summary that is longer than maxLength', () => {
    expect(limitScorers(summaries, 3)).toEqual(['Ruby 12′', 'and 2 more']);
  });
});
