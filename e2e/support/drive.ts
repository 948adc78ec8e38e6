import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { expect, type Page } from '@playwright/test';

import { getButton, getText } from './app';

import type { DeviceState } from '@dev/standIns/device';

interface Touch {
  id: number;
  x: number;
  y: number;
}

interface Thumb {
  moveBy(deltaX: number, deltaY: number): Promise<void>;
  lift(): Promise<void>;
}

interface Touchscreen {
  /** Puts another thumb on the centre of the control named `label`. */
  press(label: string): Promise<Thumb>;
  /** Cancels every touch, as the system does for an incoming call. */
  cancel(): Promise<void>;
}

/** Starts on Home, with a paired robot. */
export async function openDrive(page: Page): Promise<void> {
  await getButton(page, 'Drive').click();
  await expect(getText(page, /^Connected · /)).toBeVisible();
}

export async function waitForPreview(page: Page): Promise<void> {
  await expect(page.locator('video')).toHaveJSProperty('readyState', 4);
}

export async function updateDevice(page: Page, state: Partial<DeviceState>): Promise<void> {
  await page.evaluate(`pouncerDev.device.setState(${JSON.stringify(state)})`);
}

/** Playwright's own touchscreen only taps, with one finger. */
export async function createTouchscreen(page: Page): Promise<Touchscreen> {
  const client = await page.context().newCDPSession(page);
  let nextTouchId = 0;

  async function dispatchTouches(
    type: 'touchStart' | 'touchMove' | 'touchEnd' | 'touchCancel',
    touchPoints: Touch[],
  ): Promise<void> {
    await client.send('Input.dispatchTouchEvent', { type, touchPoints });
  }

  return {
    async press(label) {
      const box = await getButton(page, label).boundingBox();
      if (!box) throw new Error(`The control "${label}" is not visible`);
      const touch = { id: nextTouchId++, x: box.x + box.width / 2, y: box.y + box.height / 2 };
      await dispatchTouches('touchStart', [touch]);
      return {
        moveBy(deltaX, deltaY) {
          touch.x += deltaX;
          touch.y += deltaY;
          return dispatchTouches('touchMove', [touch]);
        },
        lift: () => dispatchTouches('touchEnd', [touch]),
      };
    },
    cancel: () => dispatchTouches('touchCancel', []),
  };
}

/** Replaces Chromium's green test pattern with a drawn room, until the page reloads. */
export async function installRoomCamera(page: Page): Promise<void> {
  const svg = await readFile(path.join(__dirname, 'room.svg'), 'utf8');
  await page.evaluate(
    async (imageUri) => {
      const image = new Image();
      image.src = imageUri;
      await image.decode();
      const canvas = document.createElement('canvas');
      Object.assign(canvas, { width: image.width, height: image.height });
      // A canvas stream has a frame only when the canvas is drawn on.
      setInterval(() => canvas.getContext('2d')?.drawImage(image, 0, 0), 200);
      navigator.mediaDevices.getUserMedia = async () => {
        const stream = canvas.captureStream();
        for (const track of stream.getTracks()) {
          const settings = { ...track.getSettings(), facingMode: 'environment' };
          track.getSettings = () => settings;
        }
        return stream;
      };
    },
    `data:image/svg+xml,${encodeURIComponent(svg)}`,
  );
}
