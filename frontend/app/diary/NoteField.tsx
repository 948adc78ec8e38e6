import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { UnsavedChangesDialog } from '@/components/UnsavedChangesDialog';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { OWNER_NOTE_MAX_LENGTH } from '@/constants/limits';
import { SPACING, TYPOGRAPHY } from '@/constants/theme';
import { useUserServices } from '@/contexts/ServicesContext';
import { countExcessCharacters, type DiaryEntryDetails } from '@/lib/diary';
import { formatCount } from '@/lib/quantities';
import { countCharacters } from '@/lib/text';

interface Props {
  entry: DiaryEntryDetails;
  /** Whether leaving the screen with an unsaved note asks first. */
  isGuardEnabled: boolean;
}

/** Saves each change at once, so that leaving the screen or the app has nothing to flush. */
export function NoteField({ entry, isGuardEnabled }: Props): ReactElement {
  const { history } = useUserServices();
  const [note, setNote] = useState(entry.ownerNote ?? '');
  const [storedNote, setStoredNote] = useState(note);
  const save = useMutation({
    mutationFn: (text: string) => history.diary.saveNote(entry.id, text),
    onSuccess: (_result, text) => setStoredNote(text),
    gcTime: 0,
  });
  const excessCount = countExcessCharacters(note);
  const isTooLong = excessCount > 0;
  const isUnsaved = isTooLong || save.isError;
  const isSaving = save.isPending || note !== storedNote;

  function changeNote(text: string): void {
    setNote(text);
    if (countExcessCharacters(text) === 0) save.mutate(text);
  }

  function getStatusPrefix(): string {
    if (isUnsaved) return 'Not saved · ';
    if (isSaving) return 'Saving… · ';
    return note === '' ? '' : 'Saved · ';
  }

  return (
    <View style={styles.container}>
      {/* No `maxLength`: it would silently cut pasted text. */}
      <TextField
        label="Your note"
        placeholder="Anything to remember about this play?"
        multiline
        scrollEnabled={false}
        value={note}
        onChangeText={changeNote}
        error={
          isTooLong
            ? `A note can have up to ${OWNER_NOTE_MAX_LENGTH} characters. Remove ${formatCount(excessCount, 'character')} to save it.`
            : undefined
        }
        style={styles.input}
      />
      <Text
        variant="label"
        color={isUnsaved ? 'danger' : 'textMuted'}
        isTabular
        style={styles.status}
      >
        {getStatusPrefix()}
        {countCharacters(note)}/{OWNER_NOTE_MAX_LENGTH}
      </Text>
      {save.isError && !isTooLong && (
        <Notice
          tone="danger"
          text="Couldn’t save your note. Check that your phone has free space."
          action={{ label: 'Try again', onPress: () => save.mutate(note) }}
        />
      )}
      <UnsavedChangesDialog hasChanges={isGuardEnabled && isUnsaved} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs },
  input: { minHeight: 112, lineHeight: TYPOGRAPHY.body.lineHeight, textAlignVertical: 'top' },
  status: { alignSelf: 'flex-end' },
});
