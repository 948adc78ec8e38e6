import { getDragInput, getDragOrigin } from './driveGeometry';

// The knob travels 50 pt along each 184 pt side.
const JOYSTICK = { width: 184, height: 184 };
const THROTTLE = { width: 84, height: 184 };
const CENTER = { x: 92, y: 92 };

describe('getDragOrigin', () => {
  it('returns the touch when it is on the knob', () => {
    expect(getDragOrigin({ x: 110, y: 80 }, JOYSTICK)).toEqual({ x: 110, y: 80 });
  });

  it('returns the centre when the touch is on the track', () => {
    expect(getDragOrigin({ x: 92, y: 10 }, JOYSTICK)).toEqual(CENTER);
  });
});

describe('getDragInput', () => {
  it('maps up to forward and right to clockwise', () => {
    expect(getDragInput({ x: 102, y: 67 }, CENTER, JOYSTICK)).toEqual({
      throttle: 0.5,
      steering: 0.2,
    });
  });

  it('keeps the direction of a thumb that leaves the track', () => {
    expect(getDragInput({ x: 392, y: 492 }, CENTER, JOYSTICK)).toEqual({
      throttle: -0.8,
      steering: 0.6,
    });
  });

  it('ignores movement across a slider', () => {
    expect(getDragInput({ x: 300, y: 42 }, { x: 42, y: 92 }, THROTTLE)).toEqual({
      throttle: 1,
      steering: 0,
    });
  });
});
