import { format } from 'date-fns/format';
import Papa from 'papaparse';

import type { PlayHistory } from './backupFile';
import type { InterruptionReason, Pet } from './models';

/** Makes Excel read the file as UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Papa Parse's default pattern does not match a formula that has a line break. */
const FORMULA_PATTERN = /^\s*[=+\-@]|^[\t\r]/;

const COLUMNS = [
  'Date',
  'Start time',
  'Pet',
  'Robot',
  'Intensity',
  'Planned (min)',
  'Active (s)',
  'Pounces',
  'Distance (m)',
  'Outcome',
  'Mood',
  'Diary',
  'Note',
];

const OUTCOMES: Record<InterruptionReason, string> = {
  linkLost: 'cut short: out of range',
  batteryDepleted: 'cut short: battery ran out',
  fault: 'cut short: robot problem',
  powerLost: 'cut short: lost power',
  notFound: 'cut short: no robot record',
};

/** Returns one row for each play session. All numbers are integers, which read the same in every locale. */
export function formatPlayHistoryCsv({
  pets,
  robots,
  playSessions,
  diaryEntries,
}: PlayHistory & { pets: Pick<Pet, 'id' | 'name'>[] }): string {
  const petNames = new Map(pets.map((pet) => [pet.id, pet.name]));
  const robotNames = new Map(robots.map((robot) => [robot.id, robot.nickname]));
  const entries = new Map(diaryEntries.map((entry) => [entry.playSessionId, entry]));

  const rows = playSessions.map((playSession) => {
    const entry = entries.get(playSession.id);
    const reason = playSession.interruptionReason;
    return [
      playSession.startDate,
      format(playSession.startedAt, 'HH:mm'),
      petNames.get(playSession.petId),
      robotNames.get(playSession.robotId),
      playSession.intensity,
      playSession.plannedMin,
      playSession.activeSec,
      playSession.interactions,
      Math.round(playSession.distanceM),
      reason ? OUTCOMES[reason] : 'finished',
      reason === 'linkLost' ? null : entry?.mood,
      entry?.text,
      entry?.ownerNote,
    ];
  });
  return BYTE_ORDER_MARK + Papa.unparse([COLUMNS, ...rows], { escapeFormulae: FORMULA_PATTERN });
}
