import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { useRestoreBackup } from './useRestoreBackup';

import { BackButton } from '@/components/ui/BackButton';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { TopicCard } from '@/components/ui/TopicCard';
import { useUserServices } from '@/contexts/ServicesContext';

const SHARE_FAILURE_MESSAGE =
  'The file couldn’t be made. Check your phone’s free space and try again.';

export function BackupScreen(): ReactElement {
  const { backup } = useUserServices();
  const save = useMutation({ mutationFn: backup.shareBackup });
  const exportCsv = useMutation({ mutationFn: backup.sharePlayHistoryCsv });
  const restore = useRestoreBackup();

  return (
    <ScrollScreen title="Backup and export" headerLeft={<BackButton />}>
      <TopicCard
        icon="shield-checkmark"
        title="Keep a copy"
        text="Your pets, play sessions and diary live only on this phone. Save them as one file before you change phones. Uploaded photos come back when you sign in."
      >
        {save.isError && <Notice tone="danger" text={SHARE_FAILURE_MESSAGE} />}
        <Button label="Save a backup" isBusy={save.isPending} onPress={() => save.mutate()} />
      </TopicCard>
      <TopicCard
        icon="time"
        title="Bring it back"
        text="Adds what’s missing from this phone. Nothing is deleted, and newer notes stay."
      >
        {restore.error && <Notice tone="danger" text={restore.error} />}
        <Button
          label="Restore a backup"
          variant="secondary"
          isBusy={restore.isRestoring}
          onPress={restore.restoreBackup}
        />
      </TopicCard>
      <TopicCard
        icon="grid"
        title="Open it in a spreadsheet"
        text="One row for each play session, with its diary text and your note."
      >
        {exportCsv.isError && <Notice tone="danger" text={SHARE_FAILURE_MESSAGE} />}
        <Button
          label="Export as CSV"
          variant="secondary"
          isBusy={exportCsv.isPending}
          onPress={() => exportCsv.mutate()}
        />
      </TopicCard>
    </ScrollScreen>
  );
}
