import { DIRECTION_INPUTS, getMaxSpeed, mixInputs } from './driveMixing';

const { forward, back, left, right } = DIRECTION_INPUTS;

describe('mixInputs', () => {
  it.each([
    ['no input', [], 0, 0],
    ['forward', [forward], 100, 100],
    ['back', [back], -100, -100],
    ['left', [left], -60, 60],
    ['right', [right], 60, -60],
    ['forward and right', [forward, right], 100, 25],
    ['the same direction twice', [forward, forward], 100, 100],
  ])('mixes %s', (_name, inputs, expectedLeft, expectedRight) => {
    expect(mixInputs(inputs, 100)).toEqual({ left: expectedLeft, right: expectedRight });
  });

  it('returns a stop inside the dead zone', () => {
    expect(mixInputs([{ throttle: -0.1, steering: 0.1 }], 100)).toEqual({ left: 0, right: 0 });
  });

  it('rises from the edge of the dead zone with no step', () => {
    expect(mixInputs([{ throttle: 0.11, steering: 0 }], 100)).toEqual({ left: 1, right: 1 });
  });

  it('drives straight while the steering is inside the dead zone', () => {
    expect(mixInputs([forward, { throttle: 0, steering: 0.08 }], 60)).toEqual({
      left: 60,
      right: 60,
    });
  });

  it('keeps the outer wheel within maxSpeed in a curve', () => {
    expect(mixInputs([forward, left], 50).right).toBe(50);
  });
});

describe('getMaxSpeed', () => {
  it.each(['joystick', 'throttle'] as const)(
    'applies the speed limit to the %s layout',
    (layout) => {
      expect(getMaxSpeed(layout, 75)).toBe(75);
    },
  );

  it('ignores the speed limit in the button layout', () => {
    expect(getMaxSpeed('button', 50)).toBe(60);
  });
});
