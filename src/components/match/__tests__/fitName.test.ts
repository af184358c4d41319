import { fitName } from '../fitName';

const box = { width: 100, characterWidthEm: 0.5, minFontSize: 12, maxFontSize: 24 };

it('keeps maxFontSize if both lines fit', () => {
  expect(fitName('Oak Park Rovers', box)).toEqual({ fontSize: 24, numberOfLines: 2 });
});

it('reduces the font size until the longest word fits', () => {
  expect(fitName('Northfield Juniors', box)).toEqual({ fontSize: 20, numberOfLines: 2 });
});

it('reduces the font size until the last word fits on the second line', () => {
  expect(fitName('Oak Rovers U10 Reds', box)).toEqual({ fontSize: 20, numberOfLines: 2 });
});

it('uses one line if a word is too wide at minFontSize', () => {
  expect(fitName('W'.repeat(30), box)).toEqual({ fontSize: 12, numberOfLines: 1 });
});

it('wraps a Japanese name that has no spaces', () => {
  expect(fitName('横浜ジュニアフットボールクラブ女子', box).numberOfLines).toBe(2);
});
