const BACKUP_PET = {
  id: 'pet-1',
  name: 'もち',
  species: 'cat',
  breed: 'British Shorthair',
  birthDate: '2023-03-04',
  weightKg: 4.2,
  dailyGoalMin: 30,
  createdAt: 1000,
  updatedAt: 2000,
  photoBase64: 'AQID',
};

const BACKUP_ROBOT = {
  id: 'robot-1',
  serialNumber: 'PNC1-00007F3A',
  nickname: 'Zippy',
  firmware: '1.4.2',
  lastBatteryPct: 80,
  lastSeenAt: 3000,
};

const STARTED_AT = new Date(2026, 0, 10, 8, 45).getTime();

const BACKUP_PLAY_SESSION = {
  id: 'play-session-1',
  petId: 'pet-1',
  robotId: 'robot-1',
  playId: 4_000_000_000,
  intensity: 'normal',
  plannedMin: 20,
  startedAt: STARTED_AT,
  startDate: '2026-01-10',
  endedAt: STARTED_AT + 1_200_000,
  elapsedSec: 1200,
  activeSec: 1080,
  interactions: 42,
  distanceM: 112.4,
  interruptionReason: null,
};

const BACKUP_ENTRY = {
  id: 'entry-1',
  playSessionId: 'play-session-1',
  text: 'Today I played for 18 minutes and pounced 42 times.',
  mood: 'happy',
  ownerNote: 'Asleep on the robot',
  noteUpdatedAt: 5000,
};

/** Returns a backup with one record of each kind. Each argument overrides that record's fields. */
export function buildBackup({ pet = {}, robot = {}, playSession = {}, entry = {} } = {}) {
  return {
    pets: [{ ...BACKUP_PET, ...pet }],
    robots: [{ ...BACKUP_ROBOT, ...robot }],
    playSessions: [{ ...BACKUP_PLAY_SESSION, ...playSession }],
    diaryEntries: [{ ...BACKUP_ENTRY, ...entry }],
    photoPetLinks: [{ photoId: 'photo-1', petId: 'pet-1' }],
  };
}
