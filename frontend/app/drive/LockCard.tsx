import type { ReactElement } from 'react';

import { StageCard, type CardAction } from './StageCard';

import { RobotArt } from '@/components/art/RobotArt';
import { DRIVE_MIN_BATTERY_PCT } from '@/constants/limits';
import { useOpenSystemSettings } from '@/hooks/useOpenSystemSettings';
import { useIsStopPending, useRobotNickname, useStopPlay } from '@/hooks/useRobot';
import type { DriveLock } from '@/lib/driveLock';

interface LockContent {
  face: 'awake' | 'asleep' | 'worried';
  title: string;
  text: string;
}

function getLockContent(lock: DriveLock, nickname: string): LockContent {
  const contents: Record<DriveLock, LockContent> = {
    outOfRange: {
      face: 'asleep',
      title: 'Reconnecting…',
      text: `Move closer to ${nickname}, and check that it’s on and no other phone is connected.`,
    },
    bluetoothOff: {
      face: 'asleep',
      title: 'Bluetooth is off',
      text: `Turn it on to drive ${nickname}.`,
    },
    permissionDenied: {
      face: 'asleep',
      title: 'Bluetooth is blocked',
      text: 'Allow it for Pouncer in your phone’s settings.',
    },
    bluetoothUnsupported: {
      face: 'worried',
      title: 'Can’t connect',
      text: `${nickname} needs a phone with Bluetooth Low Energy.`,
    },
    notPaired: {
      face: 'asleep',
      title: 'No robot yet',
      text: 'Pair your robot on Home to drive it.',
    },
    unknownProtocol: {
      face: 'worried',
      title: 'Update needed',
      text: 'Update the app to use this robot.',
    },
    fault: {
      face: 'worried',
      title: 'Robot problem',
      text: `Check that ${nickname}’s wheels are free, then switch it off and on again.`,
    },
    lowBattery: {
      face: 'asleep',
      title: `Battery below ${DRIVE_MIN_BATTERY_PCT}%`,
      text: `Charge ${nickname} to drive again.`,
    },
    playing: {
      face: 'awake',
      title: 'Play in progress',
      text: `Stop the play to drive ${nickname} yourself.`,
    },
  };
  return contents[lock];
}

/** Says why the controls are locked, and what unlocks them. */
export function LockCard({ lock, hasArt }: { lock: DriveLock; hasArt: boolean }): ReactElement {
  const { face, title, text } = getLockContent(lock, useRobotNickname());
  const openSystemSettings = useOpenSystemSettings();
  const stopPlay = useStopPlay();
  const isStopPending = useIsStopPending();

  const actions: Partial<Record<DriveLock, CardAction[]>> = {
    playing: [{ label: 'Stop play', icon: 'stop', isBusy: isStopPending, onPress: stopPlay }],
    permissionDenied: [{ label: 'Open settings', onPress: openSystemSettings }],
  };
  return (
    <StageCard
      art={hasArt && <RobotArt size={80} face={face} />}
      title={title}
      text={text}
      actions={actions[lock]}
    />
  );
}
