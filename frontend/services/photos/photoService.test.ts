import { createPhotoHarness } from '@dev/testing/photoHarness';

import { deleteUser } from '@/services/database/userRepository';

let harness;

beforeEach(async () => {
  jest.useFakeTimers();
  harness = await createPhotoHarness();
});

afterEach(() => harness.photos.dispose());

it('stores a path that is relative to the document directory', async () => {
  const { id } = await harness.takePhoto();

  expect(await harness.getPhoto(id)).toMatchObject({
    localPath: `photos/${harness.userId}/originals/${id}.jpg`,
  });
});

it('copies the photo to the library when the permission is granted', async () => {
  const { localPath } = await harness.takePhoto();

  expect(harness.device.getState().photoLibraryPaths).toEqual([localPath]);
});

it.each(['undetermined', 'denied'])(
  'neither prompts nor copies when it is %s',
  async (photoLibraryPermission) => {
    harness.device.setState({ photoLibraryPermission });

    await harness.takePhoto();

    expect(harness.device.getState()).toMatchObject({
      photoLibraryPermission,
      photoLibraryPaths: [],
    });
  },
);

it('saves the photo when its pet was deleted during the capture', async () => {
  const { id } = await harness.photos.savePhoto({
    sourceUri: 'camera',
    petId: crypto.randomUUID(),
  });

  expect(await harness.getPhoto(id)).toMatchObject({ petId: null });
});

it('leaves no record when the file cannot be stored', async () => {
  jest.spyOn(harness.files, 'importFile').mockRejectedValue(new Error('No space left on device'));

  await expect(harness.takePhoto()).rejects.toThrow('No space left');

  expect(await harness.listPhotoIds()).toEqual([]);
});

it('leaves no file when the record cannot be stored', async () => {
  await deleteUser(harness.database, harness.userId);

  await expect(harness.takePhoto()).rejects.toThrow('FOREIGN KEY');

  expect(harness.files.contents.size).toBe(0);
});
