import type { Intensity } from './models';

export const INTENSITY_LABELS: Record<Intensity, string> = {
  gentle: 'Gentle',
  normal: 'Normal',
  active: 'Active',
};
