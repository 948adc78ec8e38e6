import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { PHOTO_MIME_TYPE } from '@/constants/photos';
import { useAdapters } from '@/contexts/AdaptersContext';
import { useUserServices } from '@/contexts/ServicesContext';
import { useShowSnackbar } from '@/contexts/SnackbarContext';
import type { LocalDate, Photo } from '@/lib/models';
import type { PhotoFile, PhotoVariant, UploadCounts } from '@/lib/photos';
import type { PhotoCursor, PhotoPage } from '@/services/database/photoRepository';
import type { PhotoState } from '@/stores/photoStore';

export function usePhotoState<Value>(selector: (state: PhotoState) => Value): Value {
  return useStore(useUserServices().photos.store, selector);
}

/** Returns the newest photo, or null while it loads and when there is none. */
export function useLatestPhoto(): Photo | null {
  const { photos } = useUserServices();
  const { data } = useQuery({
    queryKey: ['photos', 'latest'],
    queryFn: photos.getLatestPhoto,
    meta: { tables: ['photos'] },
  });
  return data ?? null;
}

export function useDayPhotos(date: LocalDate): UseQueryResult<Photo[]> {
  const { photos } = useUserServices();
  return useQuery({
    queryKey: ['photos', 'day', date],
    queryFn: () => photos.listDayPhotos(date),
    meta: { tables: ['photos'] },
  });
}

interface PhotoPages {
  query: UseInfiniteQueryResult<Photo[]>;
  loadNextPage(): void;
}

function flattenPages({ pages }: InfiniteData<PhotoPage>): Photo[] {
  return pages.flatMap((page) => page.photos);
}

/** Returns the loaded pages as one list, newest first. Gallery and the viewer share them. */
export function usePhotoPages(): PhotoPages {
  const { photos } = useUserServices();
  const query = useInfiniteQuery({
    queryKey: ['photos', 'pages'],
    queryFn: ({ pageParam }) => photos.listPhotoPage(pageParam),
    initialPageParam: null as PhotoCursor | null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
    // Each visit starts from one page, because a refetch reads all loaded pages.
    gcTime: 0,
    meta: { tables: ['photos'] },
  });

  // Fetching a page during a refetch would cancel it and keep stale pages, so the request waits.
  const [isPageRequested, setIsPageRequested] = useState(false);
  const { isFetching, hasNextPage, fetchNextPage } = query;
  useEffect(() => {
    if (!isPageRequested || isFetching || !hasNextPage) return;
    void fetchNextPage({ cancelRefetch: false }).then(() => setIsPageRequested(false));
  }, [isPageRequested, isFetching, hasNextPage, fetchNextPage]);

  return { query, loadNextPage: useCallback(() => setIsPageRequested(true), []) };
}

export function useUploadCounts(): UploadCounts | undefined {
  const { photos } = useUserServices();
  return useQuery({
    queryKey: ['photos', 'uploadCounts'],
    queryFn: photos.getUploadCounts,
    meta: { tables: ['photos'] },
  }).data;
}

export function useRetryUploads(): () => void {
  const { photos } = useUserServices();
  const showSnackbar = useShowSnackbar();
  const { mutate } = useMutation({
    mutationFn: photos.retryUploads,
    onError: () => showSnackbar('Couldn’t restart the uploads. Try again.'),
  });
  return () => mutate();
}

/** `sharePhoto` downloads the original if it is not on the phone, then opens the share sheet. */
export function useSharePhoto(): { sharePhoto(photoId: string): void; isPreparing: boolean } {
  const { photos } = useUserServices();
  const { sharing } = useAdapters();
  const showSnackbar = useShowSnackbar();
  const showFailure = (): void => showSnackbar('Couldn’t share the photo. Try again.');
  const download = useMutation({
    mutationFn: (photoId: string) => photos.loadPhotoFile(photoId, 'original'),
    onError: showFailure,
  });
  const share = useMutation({
    mutationFn: (path: string) => sharing.shareFile(path, PHOTO_MIME_TYPE),
    onError: showFailure,
  });

  function shareFile(file: PhotoFile): void {
    if (file.status === 'stored') share.mutate(file.path);
    else showSnackbar('The full-size photo isn’t on this phone, so it can’t be shared.');
  }

  return {
    // A callback passed to `mutate` is dropped on unmount, so no sheet opens over another screen.
    sharePhoto: (photoId) => download.mutate(photoId, { onSuccess: shareFile }),
    isPreparing: download.isPending,
  };
}

interface PhotoSource {
  /** `error` is a local failure, such as a full disk. */
  status: PhotoFile['status'] | 'loading' | 'error';
  /** Set exactly when `status` is `stored`. */
  uri: string | null;
  retry(): void;
}

/** Returns the photo's display URI, and downloads the file if it is not on the phone. */
export function usePhotoSource(photoId: string, variant: PhotoVariant): PhotoSource {
  const { photos } = useUserServices();
  const { files } = useAdapters();
  const { data, isError, isFetching, refetch } = useQuery({
    queryKey: ['photoFile', photoId, variant],
    queryFn: ({ signal }) => photos.loadPhotoFile(photoId, variant, signal),
    // Each mount checks that the file still exists.
    staleTime: 0,
  });

  const isUnreachable = data?.status === 'unreachable';
  useEffect(() => {
    if (!isUnreachable) return undefined;
    return photos.store.subscribe(({ serverAccess }) => {
      if (serverAccess === 'available') void refetch({ cancelRefetch: false });
    });
  }, [isUnreachable, photos, refetch]);

  const retry = (): void => void refetch();
  if (data?.status === 'stored') {
    return { status: 'stored', uri: files.getDisplayUri(data.path), retry };
  }
  if (isFetching) return { status: 'loading', uri: null, retry };
  return { status: isError ? 'error' : (data?.status ?? 'loading'), uri: null, retry };
}
