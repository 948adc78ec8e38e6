import { setAppState } from '@dev/testing/appState';
import { storePhoto } from '@dev/testing/photoHarness';
import { createPhotoServer } from '@dev/testing/photoServer';
import { createPlayRecorder } from '@dev/testing/playHistory';
import {
  advanceTime,
  launchApp,
  pressButton,
  pressControl,
  pressTab,
} from '@dev/testing/renderApp';
import { buildPet } from '@dev/testing/testDatabase';
import { createSignedInPhone } from '@dev/testing/testPhone';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Gallery } from 'react-native-zoom-toolkit';

import { GALLERY_PAGE_SIZE } from '@/constants/photos';
import { createPhotoRepository } from '@/services/database/photoRepository';

const DAY_MS = 24 * 60 * 60_000;
const TILE_NAME = /^Photo.*(Uploaded|upload)$/;

let phone;
let server;

beforeEach(async () => {
  server = createPhotoServer();
  phone = await createSignedInPhone({
    api: server,
    pets: [buildPet(), buildPet({ name: 'Biscuit' })],
  });
});

afterEach(() => jest.restoreAllMocks());

const storeDaysAgo = (dayCount) =>
  storePhoto(phone, { takenAt: Date.now() - dayCount * DAY_MS, petId: phone.pets[0].id });
const getPhoto = (id) => createPhotoRepository(phone.database, phone.userId).getPhoto(id);
const queryHeading = (name) => screen.queryByRole('heading', { name });

async function pressTile(index = 0) {
  fireEvent.press(screen.getAllByRole('button', { name: TILE_NAME })[index]);
  await advanceTime();
}

async function openViewer(tileIndex = 0) {
  await launchApp(phone);
  await pressButton('Gallery');
  await pressTile(tileIndex);
}

async function syncPhotos() {
  act(() => setAppState('active'));
  await advanceTime();
}

async function confirmDeletion() {
  await pressButton('Delete photo');
  await pressButton('Delete');
}

describe('position', () => {
  let photos;

  beforeEach(async () => {
    photos = [await storeDaysAgo(0), await storeDaysAgo(1)];
  });

  it('opens on the pressed photo', async () => {
    await openViewer(1);

    expect(queryHeading('Yesterday')).toBeOnTheScreen();
  });

  it('moves to the next photo', async () => {
    await openViewer();

    await pressButton('Next photo');

    expect(queryHeading('Yesterday')).toBeOnTheScreen();
  });

  it('stays on its photo when a newer one syncs', async () => {
    await openViewer(1);
    server.addPhoto();

    await syncPhotos();

    expect(queryHeading('Yesterday')).toBeOnTheScreen();
  });

  it('moves to the neighbour after a deletion', async () => {
    await openViewer(1);

    await confirmDeletion();

    expect(queryHeading('Today')).toBeOnTheScreen();
    expect(server.getPhotoIds()).toEqual([photos[0].id]);
  });

  it('closes the confirmation when another phone deletes its photo', async () => {
    await openViewer();
    await pressButton('Delete photo');
    server.deletePhoto(photos[0].id);

    await syncPhotos();

    expect(screen.queryByText('Delete this photo?')).toBeNull();
  });

  it('closes only the viewer when a pull is reported on several frames', async () => {
    await openViewer();
    const { onVerticalPull } = screen.UNSAFE_getByType(Gallery).props;

    for (const translateY of [250, 300]) onVerticalPull({ translateY });
    await advanceTime();

    expect(queryHeading('Gallery')).toBeOnTheScreen();
  });

  it('stays within the day when opened from a diary entry', async () => {
    await (
      await createPlayRecorder(phone)
    )(Date.now());
    await launchApp(phone);
    await pressTab('Diary');
    await pressButton(/Calm|Happy|Excited/);

    await pressTile();

    expect(screen.getByRole('button', { name: 'Share photo' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Next photo' })).toBeNull();
  });
});

it('loads the next page near the end of the first', async () => {
  for (let index = 0; index <= GALLERY_PAGE_SIZE; index++) {
    await storePhoto(phone, { uploadState: 'uploaded' });
  }
  await openViewer();

  act(() => screen.UNSAFE_getByType(Gallery).props.onIndexChange(GALLERY_PAGE_SIZE - 1));
  await advanceTime();

  expect(screen.getByRole('button', { name: 'Next photo' })).toBeOnTheScreen();
});

describe('a stored photo', () => {
  let photo;

  beforeEach(async () => {
    photo = await storeDaysAgo(0);
    await openViewer();
  });

  it('changes its pet', async () => {
    await pressButton('Mochi, change pet');
    await pressControl('radio', 'Biscuit');

    expect(screen.getByRole('button', { name: 'Biscuit, change pet' })).toBeOnTheScreen();
  });

  it('removes its pet', async () => {
    await pressButton('Mochi, change pet');
    await pressButton('No pet');

    expect(await getPhoto(photo.id)).toMatchObject({ petId: null });
  });

  it('shares its original', async () => {
    await pressButton('Share photo');

    expect(phone.adapters.sharing.shareFile).toHaveBeenCalledWith(photo.localPath, 'image/jpeg');
  });

  it('reports a failed share', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    phone.adapters.sharing.shareFile.mockRejectedValue(new Error('No activity found'));

    await pressButton('Share photo');

    expect(screen.getByText('Couldn’t share the photo. Try again.')).toBeOnTheScreen();
  });

  it('is kept when the deletion is cancelled', async () => {
    await pressButton('Delete photo');
    await pressButton('Cancel');

    expect(await getPhoto(photo.id)).not.toBeNull();
  });

  it('returns to Gallery after the deletion of the last photo', async () => {
    await confirmDeletion();

    expect(screen.getByText('No photos yet')).toBeOnTheScreen();
  });
});
