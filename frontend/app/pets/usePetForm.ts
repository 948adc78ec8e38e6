import { useMutation } from '@tanstack/react-query';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useUserServices } from '@/contexts/ServicesContext';
import { useShowSnackbar } from '@/contexts/SnackbarContext';
import { useSetting } from '@/hooks/useSetting';
import { createFormResolver } from '@/lib/formResolver';
import type { Pet } from '@/lib/models';
import { petFormSchema, toPetFormInput, type PetDetails, type PetFormInput } from '@/lib/petForm';

export type PetForm = UseFormReturn<PetFormInput, unknown, PetDetails>;

interface PetFormState {
  form: PetForm;
  submitForm(): void;
  isSaving: boolean;
  isSaved: boolean;
}

/** Edits `existingPet`. Without it, the form adds a pet and selects it. */
export function usePetForm(existingPet?: Pet): PetFormState {
  const { pets } = useUserServices();
  const showSnackbar = useShowSnackbar();
  const [, selectPet] = useSetting('selectedPetId');
  const form = useForm({
    resolver: createFormResolver(petFormSchema),
    defaultValues: toPetFormInput(existingPet),
  });

  const save = useMutation({
    mutationFn: (details: PetDetails) => pets.savePet(details, existingPet),
    onSuccess: (pet) => !existingPet && selectPet(pet.id),
    onError: () => showSnackbar('Couldn’t save. Check your phone’s free space and try again.'),
  });

  return {
    form,
    submitForm: form.handleSubmit((details) => save.mutate(details)),
    // Stays true after the save, so that a second press cannot add the pet again before the screen closes.
    isSaving: form.formState.isSubmitting || save.isPending || save.isSuccess,
    isSaved: save.isSuccess,
  };
}
