import type { ControlLayout } from './settings';

export const CONTROL_LAYOUT_OPTIONS: { label: string; value: ControlLayout }[] = [
  { label: 'Joystick', value: 'joystick' },
  { label: 'Throttle', value: 'throttle' },
  { label: 'Button', value: 'button' },
];
