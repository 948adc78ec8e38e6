import { useEffect, useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { DeletePetDialog } from './DeletePetDialog';
import { PetFields } from './PetFields';
import { usePetForm } from './usePetForm';

import type { RootScreenProps } from '@/app/navigation/routes';
import { UnsavedChangesDialog } from '@/components/UnsavedChangesDialog';
import { BackButton } from '@/components/ui/BackButton';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { SelectField } from '@/components/ui/SelectField';
import { DAILY_GOAL_OPTIONS_MIN } from '@/constants/limits';
import { usePet } from '@/hooks/usePets';

const GOAL_OPTIONS = DAILY_GOAL_OPTIONS_MIN.map((value) => ({ value, label: `${value} min` }));

export function PetEditScreen({ navigation, route }: RootScreenProps<'PetEdit'>): ReactElement {
  const { petId } = route.params;
  const pet = usePet(petId);
  const { form, submitForm, isSaving, isSaved } = usePetForm(pet);
  const goal = useController({ control: form.control, name: 'dailyGoalMin' }).field;
  const [isDeleteOpen, setIsDeleteOpen] = useState(false);

  const isDeleted = petId !== undefined && pet === undefined;
  const isFinished = isSaved || isDeleted;
  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  return (
    <ScrollScreen
      title={petId ? 'Edit pet' : 'Add a pet'}
      headerLeft={<BackButton />}
      headerRight={
        pet && (
          <IconButton
            icon="trash-outline"
            label="Delete pet"
            onPress={() => setIsDeleteOpen(true)}
          />
        )
      }
      footer={<Button label="Save" isBusy={isSaving} onPress={submitForm} />}
    >
      <PetFields form={form} />
      <SelectField
        label="Daily play goal"
        hint="Fills the ring on Home. Choose what suits your pet."
        options={GOAL_OPTIONS}
        value={goal.value}
        onChange={goal.onChange}
      />
      <UnsavedChangesDialog hasChanges={form.formState.isDirty && !isFinished} />
      {pet && isDeleteOpen && <DeletePetDialog pet={pet} onClose={() => setIsDeleteOpen(false)} />}
    </ScrollScreen>
  );
}
