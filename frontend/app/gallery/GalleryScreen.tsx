import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyGallery } from './EmptyGallery';
import { useUploadNotice } from './useUploadNotice';

import { AccountBanner } from '@/app/auth/AccountBanner';
import { QueryView } from '@/components/QueryView';
import { PhotoGridRow } from '@/components/photos/PhotoGridRow';
import { BackButton } from '@/components/ui/BackButton';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { Section } from '@/components/ui/Section';
import { PHOTO_GAP } from '@/constants/photos';
import { SPACING } from '@/constants/theme';
import { useBottomInset } from '@/hooks/useBottomInset';
import { usePhotoPages, usePhotoState } from '@/hooks/usePhotos';
import { useToday } from '@/hooks/useToday';
import { formatRelativeDate } from '@/lib/dates';
import type { LocalDate, Photo } from '@/lib/models';
import { groupPhotoRows, type PhotoRow } from '@/lib/photos';

export function GalleryScreen(): ReactElement {
  const { query, loadNextPage } = usePhotoPages();
  const header = { title: 'Gallery', headerLeft: <BackButton /> };
  if (query.data?.length) {
    return (
      <Screen {...header}>
        <PhotoGrid photos={query.data} onEndReached={loadNextPage} />
      </Screen>
    );
  }
  return (
    <ScrollScreen {...header}>
      <AccountBanner />
      <QueryView query={query}>{() => <EmptyGallery />}</QueryView>
    </ScrollScreen>
  );
}

interface PhotoGridProps {
  photos: Photo[];
  onEndReached: () => void;
}

function PhotoGrid({ photos, onEndReached }: PhotoGridProps): ReactElement {
  const today = useToday();
  const rows = useMemo(() => groupPhotoRows(photos), [photos]);
  const paddingBottom = useBottomInset() + SPACING.lg;
  return (
    <FlashList
      data={rows}
      renderItem={({ item }) => <GalleryRow row={item} today={today} />}
      keyExtractor={(row) => row.key}
      getItemType={(row) => (row.headingDate ? 'firstOfDay' : 'continuation')}
      // A photo that syncs while the list is at its top must come into view.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
      ListHeaderComponent={GalleryNotice}
      contentContainerStyle={{ paddingHorizontal: SPACING.screen, paddingBottom }}
    />
  );
}

function GalleryNotice(): ReactElement | null {
  const isTokenRejected = usePhotoState((state) => state.serverAccess === 'tokenRejected');
  const uploadNotice = useUploadNotice();
  if (!isTokenRejected && !uploadNotice) return null;
  return (
    <View style={styles.notice}>
      {uploadNotice ? <Notice {...uploadNotice} /> : <AccountBanner />}
    </View>
  );
}

function GalleryRow({ row, today }: { row: PhotoRow; today: LocalDate }): ReactElement {
  const gridRow = <PhotoGridRow photos={row.photos} />;
  if (!row.headingDate) return <View style={styles.continuationRow}>{gridRow}</View>;
  return (
    <View style={styles.firstRow}>
      <Section title={formatRelativeDate(row.headingDate, today)}>{gridRow}</Section>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingTop: SPACING.lg },
  firstRow: { paddingTop: SPACING.lg },
  continuationRow: { paddingTop: PHOTO_GAP },
});
