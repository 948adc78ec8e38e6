import { setAppState } from '@dev/testing/appState';
import { mockCamera } from '@dev/testing/camera';
import { getSpeedChanges, openDrive } from '@dev/testing/driveApp';
import { holdControl, pressShutter } from '@dev/testing/driveGestures';
import { createPairedPhone } from '@dev/testing/pairedPhone';
import { advanceTime, pressButton, pressControl } from '@dev/testing/renderApp';
import { buildPet } from '@dev/testing/testDatabase';
import { act, screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';

import { createPhotoRepository } from '@/services/database/photoRepository';

jest.mock('expo-camera', () => jest.requireActual('@dev/testing/camera'));

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

afterEach(() => jest.restoreAllMocks());

/** Opens Drive offline, so that a photo stays pending. */
async function openDriveWith(deviceState = {}, phoneOptions = {}) {
  const phone = await createPairedPhone(phoneOptions);
  phone.device.setState({ isOnline: false, ...deviceState });
  return openDrive(phone);
}

async function listPhotos(phone) {
  const page = await createPhotoRepository(phone.database, phone.userId).listPhotoPage(null);
  return page.photos;
}

const queryPreview = () => screen.queryByTestId('cameraPreview', { includeHiddenElements: true });
const silenceWarnings = () => jest.spyOn(console, 'warn').mockImplementation(() => {});

describe('shutter', () => {
  it('records a pending photo with the pet on the chip', async () => {
    const pets = [buildPet({ id: 'mochi', name: 'Mochi' }), buildPet({ id: 'rex', name: 'Rex' })];
    const phone = await openDriveWith({}, { pets });
    await pressButton('Photos of Mochi');
    await pressControl('radio', 'Rex');

    await pressShutter();

    expect(await listPhotos(phone)).toMatchObject([{ petId: 'rex', uploadState: 'pending' }]);
  });

  it('does not interrupt driving', async () => {
    const phone = await openDriveWith();
    await holdControl('joystick');

    await pressShutter();
    await advanceTime(200);

    expect(screen.getByText('Photo saved')).toBeOnTheScreen();
    expect(getSpeedChanges(phone)).toEqual(['100/100']);
  });

  it.each([{ isInRange: false }, { batteryPct: 4 }, { hasFault: true }])(
    'works while the controls are locked by %j',
    async (conditions) => {
      const phone = await openDriveWith();
      act(() => phone.robot.update(conditions));
      await advanceTime(3_000);

      await pressShutter();

      expect(await listPhotos(phone)).toHaveLength(1);
    },
  );

  it('ignores a press during a capture', async () => {
    await openDriveWith();
    mockCamera.takePictureAsync.mockReturnValueOnce(new Promise(() => {}));

    await pressShutter();
    await pressShutter();

    expect(mockCamera.takePictureAsync).toHaveBeenCalledTimes(1);
  });

  it('does not capture before the camera is ready', async () => {
    mockCamera.startup = 'pending';
    await openDriveWith();

    await pressShutter();

    expect(mockCamera.takePictureAsync).not.toHaveBeenCalled();
    expect(screen.getByText(/The camera is starting/)).toBeOnTheScreen();
  });

  it('reports a failed capture, and records nothing', async () => {
    silenceWarnings();
    const phone = await openDriveWith();
    mockCamera.takePictureAsync.mockRejectedValueOnce(new Error('Image could not be captured'));

    await pressShutter();

    expect(screen.getByText(/Couldn’t take the photo/)).toBeOnTheScreen();
    expect(await listPhotos(phone)).toEqual([]);
  });

  it('captures again after a failed capture', async () => {
    silenceWarnings();
    const phone = await openDriveWith();
    mockCamera.takePictureAsync.mockRejectedValueOnce(new Error('Image could not be captured'));
    await pressShutter();

    await pressShutter();

    expect(await listPhotos(phone)).toHaveLength(1);
  });

  it('reports a full disk, and records nothing', async () => {
    silenceWarnings();
    const phone = await openDriveWith();
    jest.spyOn(phone.files, 'importFile').mockRejectedValue(new Error('No space left on device'));

    await pressShutter();

    expect(screen.getByText(/Couldn’t save the photo/)).toBeOnTheScreen();
    expect(await listPhotos(phone)).toEqual([]);
  });
});

it('keeps the screen awake', async () => {
  jest.mocked(useKeepAwake).mockClear();

  await openDriveWith();

  expect(useKeepAwake).toHaveBeenCalled();
});

describe('preview', () => {
  it('unmounts under Gallery', async () => {
    await openDriveWith();
    expect(queryPreview()).not.toBeNull();

    await pressButton('Gallery');

    expect(queryPreview()).toBeNull();
  });

  it('stays mounted under Gallery until a capture has finished', async () => {
    let finishCapture;
    mockCamera.takePictureAsync.mockReturnValueOnce(
      new Promise((resolve) => (finishCapture = resolve)),
    );
    await openDriveWith();
    await pressShutter();

    await pressButton('Gallery');
    expect(queryPreview()).not.toBeNull();

    finishCapture({ uri: 'file:///cache/Camera/1.jpg' });
    await advanceTime();
    expect(queryPreview()).toBeNull();
  });

  it('stays mounted after Close until a capture has finished', async () => {
    let finishCapture;
    mockCamera.takePictureAsync.mockReturnValueOnce(
      new Promise((resolve) => (finishCapture = resolve)),
    );
    await openDriveWith();
    await pressShutter();

    await pressButton('Close');
    expect(queryPreview()).not.toBeNull();

    finishCapture({ uri: 'file:///cache/Camera/1.jpg' });
    await advanceTime();
    expect(queryPreview()).toBeNull();
  });

  it('unmounts on a second Close during a capture that never settles', async () => {
    mockCamera.takePictureAsync.mockReturnValueOnce(new Promise(() => {}));
    await openDriveWith();
    await pressShutter();

    await pressButton('Close');
    await pressButton('Close');

    expect(queryPreview()).toBeNull();
  });

  it('restarts a camera that failed to start on a shutter press', async () => {
    silenceWarnings();
    mockCamera.startup = 'error';
    await openDriveWith();
    mockCamera.startup = 'ready';

    await pressShutter();

    expect(queryPreview()).not.toBeNull();
  });

  it('explains a camera that fails to start', async () => {
    silenceWarnings();
    mockCamera.startup = 'error';

    await openDriveWith();

    expect(screen.getByRole('heading', { name: 'The camera isn’t available' })).toBeOnTheScreen();
  });
});

describe('permissions', () => {
  it('requests both on opening, so that the first photo reaches the library', async () => {
    const phone = await openDriveWith({
      cameraPermission: 'undetermined',
      photoLibraryPermission: 'undetermined',
    });

    await pressShutter();

    expect(phone.device.getState().photoLibraryPaths).toHaveLength(1);
  });

  it('keeps the photo in the app when the library is denied', async () => {
    const phone = await openDriveWith({ photoLibraryPermission: 'denied' });

    await pressShutter();

    expect(await listPhotos(phone)).toHaveLength(1);
    expect(phone.device.getState().photoLibraryPaths).toEqual([]);
  });

  it('does not request the library while a control is held', async () => {
    const phone = await createPairedPhone();
    const { permission } = phone.adapters.photoLibrary;
    jest
      .spyOn(permission, 'getStatus')
      .mockImplementationOnce(
        () => new Promise((resolve) => setTimeout(resolve, 500, 'undetermined')),
      );
    jest.spyOn(permission, 'request');
    await openDrive(phone);

    await holdControl('joystick');
    await advanceTime(500);

    expect(permission.request).not.toHaveBeenCalled();
  });

  it('drives when the camera is denied', async () => {
    const phone = await openDriveWith({ cameraPermission: 'denied' });

    await holdControl('joystick');
    await advanceTime();

    expect(screen.getByRole('heading', { name: 'The camera is off' })).toBeOnTheScreen();
    expect(phone.robot.getMotorSpeeds()).toEqual({ left: 100, right: 100 });
  });

  it('offers the system settings from the shutter when the camera is denied', async () => {
    const phone = await openDriveWith({ cameraPermission: 'denied' });

    await pressShutter();
    await pressButton('Open settings');

    expect(phone.device.getState().systemSettingsOpenCount).toBe(1);
  });

  it('shows no prompt from the shutter while a control is held', async () => {
    const phone = await openDriveWith({ cameraPermission: 'denied' });
    await holdControl('joystick');

    await pressShutter();

    expect(screen.queryByRole('button', { name: 'Open settings' })).toBeNull();
    expect(getSpeedChanges(phone)).toEqual(['100/100']);
  });

  it('starts the preview on a return from the system settings', async () => {
    const phone = await openDriveWith({ cameraPermission: 'denied' });

    act(() => setAppState('background'));
    phone.device.setState({ cameraPermission: 'granted' });
    act(() => setAppState('active'));
    await advanceTime();

    expect(queryPreview()).not.toBeNull();
  });
});
