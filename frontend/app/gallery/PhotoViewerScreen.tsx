import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';

import { PhotoViewer } from './PhotoViewer';

import type { RootScreenProps } from '@/app/navigation/routes';
import { QueryView } from '@/components/QueryView';
import { BackButton } from '@/components/ui/BackButton';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { useDayPhotos, usePhotoPages } from '@/hooks/usePhotos';
import type { LocalDate, Photo } from '@/lib/models';

export function PhotoViewerScreen({ route }: RootScreenProps<'PhotoViewer'>): ReactElement {
  const { photoId, date } = route.params;
  return date ? <DayViewer photoId={photoId} date={date} /> : <GalleryViewer photoId={photoId} />;
}

function DayViewer({ photoId, date }: { photoId: string; date: LocalDate }): ReactElement {
  return <ViewerLoader query={useDayPhotos(date)} photoId={photoId} />;
}

function GalleryViewer({ photoId }: { photoId: string }): ReactElement {
  const { query, loadNextPage } = usePhotoPages();
  return <ViewerLoader query={query} photoId={photoId} onEndReached={loadNextPage} />;
}

interface ViewerLoaderProps {
  query: Pick<UseQueryResult<Photo[]>, 'data' | 'isError' | 'refetch'>;
  photoId: string;
  onEndReached?: () => void;
}

/** Closes the screen when the last photo is deleted, on this phone or on another. */
function ViewerLoader({ query, photoId, onEndReached }: ViewerLoaderProps): ReactElement {
  const navigation = useNavigation();
  const isEmpty = query.data?.length === 0;
  useEffect(() => {
    if (isEmpty) navigation.goBack();
  }, [isEmpty, navigation]);

  if (query.data?.length) {
    return <PhotoViewer photos={query.data} initialPhotoId={photoId} onEndReached={onEndReached} />;
  }
  return (
    <ScrollScreen title="Photo" headerLeft={<BackButton />}>
      <QueryView query={query}>{() => null}</QueryView>
    </ScrollScreen>
  );
}
