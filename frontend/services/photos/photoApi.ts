import { PHOTO_TRANSFER_TIMEOUT_MS, THUMBNAIL_TIMEOUT_MS } from '@/constants/photos';
import type { Photo } from '@/lib/models';
import type { PhotoVariant } from '@/lib/photos';
import { rejectOnAbort, subscribeToAbort } from '@/services/abortSignal';
import { sendRequest, type ApiClient, type ApiSchemas } from '@/services/api/client';

/** Each method rejects with an `ApiError`. */
export interface PhotoApi {
  /** Resolves to the photo's remote URL. Idempotent for one `photo.id`. */
  uploadPhoto(photo: Pick<Photo, 'id' | 'petId' | 'takenAt'>, file: Blob): Promise<string>;
  downloadPhoto(photoId: string, variant: PhotoVariant): Promise<Uint8Array>;
  deletePhoto(photoId: string): Promise<void>;
  readFeed(sinceRevision: number): Promise<ApiSchemas['PhotoFeed']>;
}

const DOWNLOADS = {
  original: { path: '/photos/{id}', timeoutMs: PHOTO_TRANSFER_TIMEOUT_MS },
  thumbnail: { path: '/photos/{id}/thumbnail', timeoutMs: THUMBNAIL_TIMEOUT_MS },
} as const;

/** `disposalSignal` aborts the requests in flight, and all later ones. */
export function createPhotoApi(client: ApiClient, disposalSignal: AbortSignal): PhotoApi {
  // Expo's `AbortSignal.any` would leave one listener on `disposalSignal` for each request.
  const send: typeof sendRequest = (request, timeoutMs) =>
    sendRequest((timeoutSignal) => {
      const controller = new AbortController();
      const subscriptions = [timeoutSignal, disposalSignal].map((signal) =>
        subscribeToAbort(signal, () => controller.abort()),
      );
      // Android resolves an aborted read of the body with the bytes received so far.
      return rejectOnAbort(request(controller.signal), controller.signal).finally(() =>
        subscriptions.forEach((unsubscribe) => unsubscribe()),
      );
    }, timeoutMs);

  return {
    async uploadPhoto({ id, petId, takenAt }, file) {
      const body = { id, petId, takenAt: new Date(takenAt).toISOString(), file };
      const { remoteUrl } = await send(
        (signal) => client.POST('/photos', { body, bodySerializer: toFormData, signal }),
        PHOTO_TRANSFER_TIMEOUT_MS,
      );
      return remoteUrl;
    },
    async downloadPhoto(id, variant) {
      const { path, timeoutMs } = DOWNLOADS[variant];
      const buffer = await send(async (signal) => {
        const result = await client.GET(path, {
          params: { path: { id } },
          parseAs: 'arrayBuffer',
          signal,
        });
        if (result.data) assertCompleteBody(result.data, result.response);
        return result;
      }, timeoutMs);
      return new Uint8Array(buffer);
    },
    async deletePhoto(id) {
      await send((signal) => client.DELETE('/photos/{id}', { params: { path: { id } }, signal }));
    },
    readFeed: (sinceRevision) =>
      send((signal) => client.GET('/photos', { params: { query: { sinceRevision } }, signal })),
  };
}

/** On Android, expo/fetch resolves with a partial body when the connection drops. */
function assertCompleteBody({ byteLength }: ArrayBuffer, { headers }: Response): void {
  const contentLength = Number(headers.get('Content-Length'));
  if (byteLength < contentLength) {
    throw new RangeError(`body must have ${contentLength} bytes, got ${byteLength}`);
  }
}

function toFormData(fields: ApiSchemas['PhotoUpload']): FormData {
  const formData = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (value) formData.append(name, value);
  }
  return formData;
}
