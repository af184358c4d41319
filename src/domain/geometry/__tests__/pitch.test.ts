import { createTokenFixture } from '../../../../test/fixtures/records';
import { clampPosition } from '../pitch';

describe('clampPosition', () => {
  it('keeps the whole token inside the pitch', () => {
    expect(clampPosition(createTokenFixture(), { x: -1, y: 2 })).toEqual({
      x: 2.7 / 105,
      y: 1 - 2.7 / 68,
    });
  });

  it('keeps the whole token inside a half view', () => {
    expect(clampPosition(createTokenFixture(), { x: 0.9, y: 0.5 }, 'own-half')).toEqual({
      x: 0.5 - 2.7 / 105,
      y: 0.5,
    });
  });

  it('centres a zone that is longer than the view', () => {
    const zone = { id: 'zone', kind: 'zone', x: 0.4, y: 0.5, sizeX: 0.75, sizeY: 0.25 };

    expect(clampPosition(zone, zone, 'own-half')).toEqual({ x: 0.25, y: 0.5 });
  });
});
