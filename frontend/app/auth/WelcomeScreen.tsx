import { useState, type ReactElement } from 'react';

import { CredentialsForm, MODE_LABELS, type CredentialsMode } from './CredentialsForm';
import { SocialSignIn } from './SocialSignIn';
import { WelcomeHero } from './WelcomeHero';
import type { AuthScreenProps } from './authRoutes';

import { Notice } from '@/components/ui/Notice';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { Option } from '@/components/ui/option';
import { useAppServices } from '@/contexts/ServicesContext';

const MODE_OPTIONS: Option<CredentialsMode>[] = [
  { value: 'signIn', label: MODE_LABELS.signIn },
  { value: 'signUp', label: MODE_LABELS.signUp },
];

export function WelcomeScreen({ navigation }: AuthScreenProps<'SignIn'>): ReactElement {
  const { auth } = useAppServices();
  const [mode, setMode] = useState<CredentialsMode>('signIn');
  return (
    <ScrollScreen hero={<WelcomeHero />}>
      {auth.wasLastUserDeleted() && (
        <Notice tone="success" icon="checkmark-circle" text="Your account was deleted." />
      )}
      <SegmentedControl label="Account" options={MODE_OPTIONS} value={mode} onChange={setMode} />
      <CredentialsForm
        mode={mode}
        onForgotPassword={(email) => navigation.navigate('ForgotPassword', { email })}
      />
      <SocialSignIn />
      <Notice text="Needs a Pouncer robot, sold separately." />
    </ScrollScreen>
  );
}
