import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PhotoGridRow } from './PhotoGridRow';

import { Section } from '@/components/ui/Section';
import { PHOTO_GAP } from '@/constants/photos';
import { useDayPhotos } from '@/hooks/usePhotos';
import type { LocalDate } from '@/lib/models';
import { groupPhotoRows } from '@/lib/photos';

/** All photos taken on `date`, as a section. Renders nothing when there are none. */
export function DayPhotos({ date }: { date: LocalDate }): ReactElement | null {
  const rows = groupPhotoRows(useDayPhotos(date).data ?? []);
  if (rows.length === 0) return null;
  return (
    <Section title="Photos from this day">
      <View style={styles.grid}>
        {rows.map((row) => (
          <PhotoGridRow key={row.key} photos={row.photos} viewerDate={date} />
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { gap: PHOTO_GAP },
});
