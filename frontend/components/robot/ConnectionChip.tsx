import type { ReactElement } from 'react';

import { Chip, type ChipProps } from '@/components/ui/Chip';
import { useRobotStore } from '@/hooks/useRobot';
import { getRobotStatus, type RobotStatus } from '@/lib/robotStatus';

const CHIPS: Record<RobotStatus, ChipProps> = {
  connected: { label: 'Connected', icon: 'bluetooth', tone: 'success' },
  lowBattery: { label: 'Low battery', icon: 'warning', tone: 'warning' },
  scanning: { label: 'Scanning', icon: 'radio', tone: 'accent' },
  disconnected: { label: 'Disconnected', icon: 'moon', tone: 'neutral' },
};

export function ConnectionChip(): ReactElement {
  return <Chip {...CHIPS[useRobotStore(getRobotStatus)]} />;
}
