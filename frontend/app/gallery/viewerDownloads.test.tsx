import { deleteAccountOnServer, revokeTokenOnServer } from '@dev/testing/apiRoutes';
import { setAppState } from '@dev/testing/appState';
import { silenceWarnings } from '@dev/testing/authScreens';
import { refuseRequest } from '@dev/testing/photoHarness';
import { createPhotoServer } from '@dev/testing/photoServer';
import { advanceTime, launchApp, pressButton } from '@dev/testing/renderApp';
import { createSignedInPhone } from '@dev/testing/testPhone';
import { act, screen } from '@testing-library/react-native';

import { getPhotoPath } from '@/services/photos/photoPaths';

let phone;
let server;
let photoId;

beforeEach(async () => {
  server = createPhotoServer();
  phone = await createSignedInPhone({ api: server });
  photoId = server.addPhoto();
  await launchApp(phone);
  await pressButton('Gallery');
});

const openViewer = () => pressButton(/^Photo.*Uploaded$/);
const hasOriginal = () => phone.files.hasFile(getPhotoPath(phone.userId, photoId, 'original'));

async function syncPhotos() {
  act(() => setAppState('active'));
  await advanceTime();
}

describe('offline', () => {
  beforeEach(async () => {
    act(() => phone.device.setState({ isOnline: false }));
    await openViewer();
  });

  it('explains the missing original', () => {
    expect(screen.getByText(/will download when you’re online/)).toBeOnTheScreen();
  });

  it('does not share the thumbnail instead', async () => {
    await pressButton('Share photo');

    expect(phone.adapters.sharing.shareFile).not.toHaveBeenCalled();
    expect(screen.getByText(/can’t be shared/)).toBeOnTheScreen();
  });

  it('downloads the original when the phone is back online', async () => {
    act(() => phone.device.setState({ isOnline: true }));
    await advanceTime();

    expect(await hasOriginal()).toBe(true);
  });
});

describe('after a failed download', () => {
  let restoreRoute;

  beforeEach(async () => {
    restoreRoute = server.intercept(`GET /photos/${photoId}`, refuseRequest);
    await openViewer();
  });

  it('says that the photo did not download', () => {
    expect(screen.getByText('The full-size photo didn’t download.')).toBeOnTheScreen();
  });

  it('downloads it on request', async () => {
    restoreRoute();

    await pressButton('Try again');

    expect(await hasOriginal()).toBe(true);
  });
});

describe('on a full disk', () => {
  beforeEach(async () => {
    silenceWarnings();
    jest.spyOn(phone.files, 'writeBytes').mockRejectedValue(new Error('No space left on device'));
    await openViewer();
  });

  it('asks for free space', () => {
    expect(screen.getByText(/Free up some space/)).toBeOnTheScreen();
  });

  it('downloads the photo on request', async () => {
    phone.files.writeBytes.mockRestore();

    await pressButton('Try again');

    expect(await hasOriginal()).toBe(true);
  });
});

it('leads to a sign-in when the token is rejected', async () => {
  await revokeTokenOnServer(phone);
  await openViewer();

  await pressButton('Sign in');

  expect(screen.getByText('Welcome back')).toBeOnTheScreen();
});

it('says that the original is gone when the account was deleted', async () => {
  await deleteAccountOnServer(phone);

  await openViewer();

  expect(screen.getByText('The full-size photo was deleted with the account.')).toBeOnTheScreen();
});

it('does not share a photo that the user left while it was downloading', async () => {
  const release = server.hold(`GET /photos/${photoId}`);
  await openViewer();
  server.addPhoto({ takenAt: '2026-03-04T12:00:00Z' });
  await syncPhotos();
  await pressButton('Share photo');

  await pressButton('Next photo');
  release();
  await advanceTime();

  expect(phone.adapters.sharing.shareFile).not.toHaveBeenCalled();
});
