import type { ReactElement } from 'react';

import { PetFields } from './PetFields';
import { usePetForm } from './usePetForm';

import { AccountBanner } from '@/app/auth/AccountBanner';
import { useRestoreBackup } from '@/app/backup/useRestoreBackup';
import { AccountActions } from '@/app/settings/AccountActions';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { ScrollScreen } from '@/components/ui/ScrollScreen';

export function PetSetupScreen(): ReactElement {
  const { form, submitForm, isSaving } = usePetForm();
  const restore = useRestoreBackup();
  return (
    <ScrollScreen
      title="Meet your pet"
      footer={<Button label="Save" isBusy={isSaving} onPress={submitForm} />}
    >
      <AccountBanner />
      <PetFields form={form} />
      <Button
        label="New phone? Restore a backup"
        variant="text"
        isBusy={restore.isRestoring}
        onPress={restore.restoreBackup}
      />
      {restore.error && <Notice tone="danger" text={restore.error} />}
      <AccountActions />
    </ScrollScreen>
  );
}
