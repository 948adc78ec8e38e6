import type { ReactElement } from 'react';

import { PetFields } from './PetFields';
import { usePetForm } from './usePetForm';

import { Button } from '@/components/ui/Button';
import { ScrollScreen } from '@/components/ui/ScrollScreen';

export function PetSetupScreen(): ReactElement {
  const { form, submitForm, isSaving } = usePetForm();
  return (
    <ScrollScreen
      title="Meet your pet"
      footer={<Button label="Save" isBusy={isSaving} onPress={submitForm} />}
    >
      <PetFields form={form} />
    </ScrollScreen>
  );
}
