import { useSyncExternalStore, type ReactElement } from 'react';

import { PanelChoice, PanelSection, PanelSwitch, PanelText } from './controls';

import type { SimulatedRobot } from '@dev/robot/simulatedRobot';

const SHOWN_DRIVE_FRAME_COUNT = 5;

const SWITCHES = [
  ['isPoweredOn', 'Power'],
  ['isInRange', 'In range'],
  ['isSilent', 'Silent (no notifications)'],
  ['isDroppingCommands', 'Ignore commands'],
  ['hasFault', 'Fault'],
  ['isConnectedToOtherPhone', 'Connected to another phone'],
] as const;

export function RobotControls({ robot }: { robot: SimulatedRobot }): ReactElement {
  const snapshot = useSyncExternalStore(robot.subscribe, robot.getSnapshot);
  const { play } = snapshot;
  return (
    <PanelSection title="Simulated robot">
      <PanelText>
        {play
          ? `Playing: ${play.elapsedSec} of ${play.durationSec} s, ${play.interactions} interactions`
          : 'Not playing'}
      </PanelText>
      <PanelChoice
        label="Battery (%)"
        options={[100, 50, 16, 10, 4]}
        value={snapshot.batteryPct}
        onChange={(batteryPct) => robot.update({ batteryPct })}
      />
      <PanelChoice
        label="Simulation speed (×)"
        options={[1, 10, 60]}
        value={snapshot.simulationSpeed}
        onChange={(simulationSpeed) => robot.update({ simulationSpeed })}
      />
      {SWITCHES.map(([key, label]) => (
        <PanelSwitch
          key={key}
          label={label}
          value={snapshot[key]}
          onChange={(value) => robot.update({ [key]: value })}
        />
      ))}
    </PanelSection>
  );
}

export function DriveFrames({ robot }: { robot: SimulatedRobot }): ReactElement {
  const frames = useSyncExternalStore(robot.subscribe, robot.getDriveFrames);
  const lines = frames
    .slice(-SHOWN_DRIVE_FRAME_COUNT)
    .map(
      ({ left, right, receivedAt }) =>
        `${new Date(receivedAt).toISOString().slice(14, 23)}   ${left} / ${right}`,
    );
  return (
    <PanelSection title="Drive frames (left / right)">
      <PanelText>{lines.join('\n') || 'None received'}</PanelText>
    </PanelSection>
  );
}
