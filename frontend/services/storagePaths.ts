// Android's backup rules include `pets/` and exclude `photos/`, so the user id is the second segment.

export function getPetPhotoDirectory(userId: string): string {
  return `pets/${userId}`;
}

export function getGalleryDirectory(userId: string): string {
  return `photos/${userId}`;
}
