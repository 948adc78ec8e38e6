import { setAppState } from '@dev/testing/appState';
import { openDrive } from '@dev/testing/driveApp';
import { pressShutter } from '@dev/testing/driveGestures';
import { createPairedPhone } from '@dev/testing/pairedPhone';
import {
  FEED_ROUTE,
  MINUTE_MS,
  refuseRequest,
  storePhoto,
  UPLOAD_ROUTE,
} from '@dev/testing/photoHarness';
import { createPhotoServer } from '@dev/testing/photoServer';
import { advanceTime, launchApp, pressButton, pressTab } from '@dev/testing/renderApp';
import { act, screen } from '@testing-library/react-native';

import { createPhotoRepository } from '@/services/database/photoRepository';

jest.mock('expo-camera', () => jest.requireActual('@dev/testing/camera'));

const DAY_MS = 24 * 60 * MINUTE_MS;

let phone;
let server;

beforeEach(async () => {
  server = createPhotoServer();
  phone = await createPairedPhone({ api: server });
});

async function openGallery() {
  await launchApp(phone);
  await pressButton('Gallery');
}

async function setOnline(isOnline) {
  act(() => phone.device.setState({ isOnline }));
  await advanceTime();
}

const refuseOverQuota = () => Response.json({ code: 'quota_exceeded' }, { status: 413 });
const getTile = (name) => screen.getByRole('button', { name });

describe('from the shutter', () => {
  it('acceptance check 8: the photo is pending in Gallery, then uploaded when online', async () => {
    await openDrive(phone);
    await setOnline(false);
    await pressShutter();
    await pressButton('Gallery');
    expect(getTile(/^Photo of Mochi.*Waiting to upload$/)).toBeOnTheScreen();

    await setOnline(true);

    expect(getTile(/^Photo of Mochi.*Uploaded$/)).toBeOnTheScreen();
    expect(server.getPhotoIds()).toHaveLength(1);
  });

  it('acceptance check 9: offline, Stats opens and the photo stays pending with no popup', async () => {
    phone.device.setState({ isOnline: false });
    await openDrive(phone);
    await pressShutter();
    await pressButton('Close');

    await pressTab('Stats');
    await advanceTime(2 * MINUTE_MS);

    expect(screen.getByRole('heading', { name: 'Stats' })).toBeOnTheScreen();
    expect(screen.queryByLabelText('Close dialog')).toBeNull();
    expect(screen.queryByText(/Couldn’t|couldn’t/)).toBeNull();
    expect(
      await createPhotoRepository(phone.database, phone.userId).getLatestPhoto(),
    ).toMatchObject({ uploadState: 'pending' });
  });
});

describe('grid', () => {
  it('groups the photos by day, newest first', async () => {
    await storePhoto(phone, { takenAt: Date.now() - DAY_MS });
    await storePhoto(phone);

    await openGallery();

    const headings = screen.getAllByRole('heading', { name: /^(Today|Yesterday)$/ });
    expect(headings.map(({ props }) => props.children)).toEqual(['Today', 'Yesterday']);
  });

  it('shows a photo from another phone on a return to the foreground', async () => {
    await openGallery();
    server.addPhoto();

    act(() => setAppState('active'));
    await advanceTime();

    expect(getTile(/^Photo, .*Uploaded$/)).toBeOnTheScreen();
  });

  it('downloads a missing thumbnail when the phone is back online', async () => {
    const id = server.addPhoto();
    await launchApp(phone);
    await setOnline(false);
    await pressButton('Gallery');

    await setOnline(true);

    expect([...phone.files.contents.keys()]).toEqual([expect.stringContaining(`thumbnails/${id}`)]);
  });

  it('resolves a stored photo in a changed app container', async () => {
    const { localPath } = await storePhoto(phone);
    phone.files.getDisplayUri = (path) => `file:///new-container/${path}`;

    await openGallery();

    expect(screen.UNSAFE_getByProps({ source: `file:///new-container/${localPath}` })).toBeTruthy();
  });
});

describe('notices', () => {
  it('counts the photos that wait for the network', async () => {
    phone.device.setState({ isOnline: false });
    await storePhoto(phone);
    await storePhoto(phone);

    await openGallery();

    expect(screen.getByText('2 photos will upload when you’re online.')).toBeOnTheScreen();
  });

  it('uploads the failed photos on Retry all', async () => {
    await storePhoto(phone, { uploadState: 'failed' });
    await storePhoto(phone, { uploadState: 'failed' });
    await openGallery();

    await pressButton('Retry all');

    expect(screen.getAllByRole('button', { name: /Uploaded$/ })).toHaveLength(2);
  });

  it('offers Retry all before the next automatic retry', async () => {
    const restoreRoute = server.intercept(UPLOAD_ROUTE, refuseRequest);
    await storePhoto(phone);
    await openGallery();
    restoreRoute();

    await pressButton('Retry all');

    expect(getTile(/Uploaded$/)).toBeOnTheScreen();
  });

  it('says that the storage of the account is full', async () => {
    server.intercept(UPLOAD_ROUTE, refuseOverQuota);
    await storePhoto(phone);

    await openGallery();

    expect(screen.getByText('Your photo storage is full')).toBeOnTheScreen();
  });

  it('drops the storage notice once the photo is uploaded', async () => {
    const restoreRoute = server.intercept(UPLOAD_ROUTE, refuseOverQuota);
    await storePhoto(phone);
    await openGallery();
    restoreRoute();

    await pressButton('Retry all');

    expect(screen.queryByText('Your photo storage is full')).toBeNull();
  });

  it('offers a sign-in when the token is rejected', async () => {
    server.intercept(UPLOAD_ROUTE, () => Response.json({ code: 'invalid_token' }, { status: 401 }));
    await storePhoto(phone);

    await openGallery();

    expect(screen.getByRole('button', { name: 'Sign in again' })).toBeOnTheScreen();
  });
});

describe('with no photos', () => {
  it('leads to Drive', async () => {
    await openGallery();

    await pressButton('Drive and take photos');

    expect(screen.getByLabelText('Take photo')).toBeOnTheScreen();
  });

  it('shows no empty state until the feed has answered', async () => {
    server.hold(FEED_ROUTE);

    await openGallery();

    expect(screen.queryByText('No photos yet')).toBeNull();
  });

  it('says that the feed could not be read', async () => {
    server.intercept(FEED_ROUTE, refuseRequest);

    await openGallery();

    expect(screen.getByText(/couldn’t check for photos/)).toBeOnTheScreen();
  });

  it('reads a failed feed again on request', async () => {
    server.addPhoto();
    const restoreRoute = server.intercept(FEED_ROUTE, refuseRequest);
    await openGallery();
    restoreRoute();

    await pressButton('Try again');

    expect(getTile(/Uploaded$/)).toBeOnTheScreen();
  });
});
