import { useMutation } from '@tanstack/react-query';
import { useForm, type Control } from 'react-hook-form';
import { z } from 'zod/v3';

import { useUserServices } from '@/contexts/ServicesContext';
import { useRobotNickname } from '@/hooks/useRobot';
import { createFormResolver } from '@/lib/formResolver';
import { robotNicknameSchema } from '@/lib/robotNickname';

const formSchema = z.object({ nickname: robotNicknameSchema });

export interface NicknameForm {
  control: Control<z.infer<typeof formSchema>>;
  submitForm(): void;
  hasChanges: boolean;
  isSaving: boolean;
  isSaved: boolean;
}

/** Edits the paired robot's nickname. */
export function useNicknameForm(onSaved?: () => void): NicknameForm {
  const { robot } = useUserServices();
  const form = useForm({
    resolver: createFormResolver(formSchema),
    defaultValues: { nickname: useRobotNickname() },
  });
  const save = useMutation({
    mutationFn: (nickname: string) => robot.renameRobot(nickname),
    onSuccess: (_result, nickname) => {
      form.reset({ nickname });
      onSaved?.();
    },
    onError: () =>
      form.setError('nickname', {
        message: 'Couldn’t save. Check your phone’s free space and try again.',
      }),
  });

  return {
    control: form.control,
    submitForm: form.handleSubmit(({ nickname }) => save.mutate(nickname)),
    hasChanges: form.formState.isDirty,
    isSaving: save.isPending,
    isSaved: save.isSuccess,
  };
}
