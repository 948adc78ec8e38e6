import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';

import { NicknameField } from './NicknameField';
import { PairingStep } from './PairingStep';
import { useNicknameForm } from './useNicknameForm';

import { UnsavedChangesDialog } from '@/components/UnsavedChangesDialog';
import { RobotCard } from '@/components/robot/RobotCard';
import { Button } from '@/components/ui/Button';

export function PairedStep(): ReactElement {
  const navigation = useNavigation();
  const form = useNicknameForm();
  useEffect(() => {
    if (form.isSaved) navigation.goBack();
  }, [form.isSaved, navigation]);

  return (
    <PairingStep
      badge={{ icon: 'checkmark', tone: 'success' }}
      title="You’re paired!"
      message="Give your robot a name, or keep this one."
      footer={<Button label="Done" isBusy={form.isSaving} onPress={form.submitForm} />}
    >
      <NicknameField form={form} />
      <RobotCard />
      <UnsavedChangesDialog hasChanges={form.hasChanges && !form.isSaved} />
    </PairingStep>
  );
}
