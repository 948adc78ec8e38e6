import type { ViewProps } from 'react-native';

import type { DriveControlProps } from './useDriveControl';

import { useHaptic } from '@/hooks/useHaptic';
import type { Direction } from '@/lib/driveMixing';

const SCREEN_READER_ACTIONS: { name: Direction; label: string }[] = [
  { name: 'forward', label: 'Drive forward' },
  { name: 'back', label: 'Drive back' },
  { name: 'left', label: 'Turn left' },
  { name: 'right', label: 'Turn right' },
];

/** Returns the props that let a screen reader drive. A double tap drives in `defaultDirection`. */
export function useScreenReaderDriving(
  { controller, isLocked }: DriveControlProps,
  defaultDirection?: Direction,
): ViewProps {
  const triggerHaptic = useHaptic();

  function driveStep(direction: Direction | undefined): void {
    if (isLocked || !direction) return;
    controller.driveStep(direction);
    triggerHaptic();
  }

  const defaultActions = defaultDirection ? [{ name: 'activate', label: 'Go' }] : [];
  return {
    accessible: true,
    role: 'button',
    'aria-disabled': isLocked,
    accessibilityHint: 'Use the actions to drive for half a second',
    accessibilityActions: [...defaultActions, ...SCREEN_READER_ACTIONS],
    onAccessibilityTap: () => driveStep(defaultDirection),
    onAccessibilityAction: ({ nativeEvent }) => {
      const action = SCREEN_READER_ACTIONS.find(({ name }) => name === nativeEvent.actionName);
      driveStep(action?.name ?? defaultDirection);
    },
  };
}
