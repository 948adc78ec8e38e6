import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { getErrorMessage } from './authErrors';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useAppServices } from '@/contexts/ServicesContext';
import { useNow } from '@/hooks/useNow';

/** The server sends few codes an hour, so the user first waits for the last one to arrive. */
const COOLDOWN_SEC = 30;

interface Props {
  email: string;
  isCodeJustSent: boolean;
}

export function ResendCodeButton({ email, isCodeJustSent }: Props): ReactElement {
  const { auth } = useAppServices();
  const now = useNow(1000);
  const [sentAt, setSentAt] = useState(isCodeJustSent ? now : 0);
  const resend = useMutation({
    mutationFn: () => auth.requestPasswordReset(email),
    onSuccess: () => setSentAt(Date.now()),
  });
  const remainingSec = COOLDOWN_SEC - Math.max(0, Math.floor((now - sentAt) / 1000));

  return (
    <>
      {resend.isError && <Notice tone="danger" text={getErrorMessage(resend.error)} />}
      {resend.isSuccess && (
        <Notice tone="success" icon="checkmark-circle" text="A new code is on its way." />
      )}
      <Button
        label={remainingSec > 0 ? `Send a new code in ${remainingSec} s` : 'Send a new code'}
        variant="secondary"
        icon="mail-outline"
        isDisabled={remainingSec > 0}
        isBusy={resend.isPending}
        onPress={() => resend.mutate()}
      />
    </>
  );
}
