import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { useUserServices } from '@/contexts/ServicesContext';
import type { DiaryEntryDetails } from '@/lib/diary';
import { formatDuration } from '@/lib/quantities';

interface Props {
  entry: DiaryEntryDetails;
  onDeleted: () => void;
  onClose: () => void;
}

export function DeleteEntryDialog({ entry, onDeleted, onClose }: Props): ReactElement {
  const { diary } = useUserServices().history;
  const [includesPlaySession, setIncludesPlaySession] = useState(false);
  const deletion = useMutation({
    mutationFn: () =>
      includesPlaySession ? diary.deleteEntryAndPlaySession(entry.id) : diary.deleteEntry(entry.id),
    onSuccess: onDeleted,
  });

  return (
    <ConfirmDialog
      title="Delete this entry?"
      message="The entry and your note are deleted for good. Photos stay in the gallery."
      confirmLabel="Delete"
      isDestructive
      isBusy={deletion.isPending}
      error={deletion.isError ? 'Couldn’t delete. Try again.' : undefined}
      onConfirm={() => deletion.mutate()}
      onCancel={onClose}
    >
      <Touchable
        role="checkbox"
        aria-checked={includesPlaySession}
        onPress={() => setIncludesPlaySession(!includesPlaySession)}
        style={styles.option}
      >
        <Icon
          name={includesPlaySession ? 'checkbox' : 'square-outline'}
          size={24}
          color={includesPlaySession ? 'accentText' : 'inputBorder'}
        />
        <Text style={styles.label}>
          Also remove its {formatDuration(entry.activeSec)} from Stats
        </Text>
      </Touchable>
    </ConfirmDialog>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  label: { flex: 1 },
});
