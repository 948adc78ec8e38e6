import { useMutation } from '@tanstack/react-query';

import { BACKUP_MAX_SIZE_MB } from '@/constants/limits';
import { useUserServices } from '@/contexts/ServicesContext';
import { useShowSnackbar } from '@/contexts/SnackbarContext';
import { BackupError, type BackupErrorCode, type RestoreCounts } from '@/lib/backupFile';
import { formatCount } from '@/lib/quantities';

const REFUSAL_MESSAGES: Record<BackupErrorCode, string> = {
  tooLarge: `That file is over ${BACKUP_MAX_SIZE_MB} MB, the most that Pouncer can restore.`,
  notBackup: 'That file isn’t a Pouncer backup. Look for one named “pouncer-backup”.',
  newerVersion: 'That backup is from a newer version of Pouncer. Update the app first.',
  damaged: 'That backup is damaged or incomplete. Try another copy.',
  otherAccount: 'That backup belongs to another account on this phone. Sign in to that account.',
};

const FAILURE_MESSAGE = 'The file couldn’t be read or saved. Check your phone’s free space.';

const RECORD_NOUNS: [keyof RestoreCounts, string][] = [
  ['pets', 'pet'],
  ['robots', 'robot'],
  ['playSessions', 'play session'],
  ['diaryEntries', 'diary page'],
  ['photoPetLinks', 'photo tag'],
];

interface RestoreState {
  restoreBackup(): void;
  isRestoring: boolean;
  error: string | undefined;
}

export function useRestoreBackup(): RestoreState {
  const { backup } = useUserServices();
  const showSnackbar = useShowSnackbar();
  const { mutate, isPending, error } = useMutation({
    mutationFn: backup.pickAndRestoreBackup,
    onSuccess: (counts) => counts && showSnackbar(describeRestore(counts)),
  });

  const cause = error instanceof BackupError ? REFUSAL_MESSAGES[error.code] : FAILURE_MESSAGE;
  return {
    restoreBackup: () => mutate(),
    isRestoring: isPending,
    error: error ? `${cause} Nothing was changed.` : undefined,
  };
}

function describeRestore(counts: RestoreCounts): string {
  const quantities = RECORD_NOUNS.filter(([key]) => counts[key] > 0).map(([key, noun]) =>
    formatCount(counts[key], noun),
  );
  return quantities.length > 0
    ? `Restored ${quantities.join(', ')}.`
    : 'This phone already has everything in that backup.';
}
