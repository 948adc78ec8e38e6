import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { AppState, Platform } from 'react-native';

import { useUserServices } from '@/contexts/ServicesContext';
import { useSetting } from '@/hooks/useSetting';
import { getMaxSpeed } from '@/lib/driveMixing';
import type { Unsubscribe } from '@/services/adapters/types';
import { DriveController } from '@/services/robot/drive/driveController';

/** Returns the screen's controller, and stops the robot whenever the user loses control of it. */
export function useDriveController(isLocked: boolean): DriveController {
  const { driveTransport } = useUserServices().robot;
  const [layout] = useSetting('controlLayout');
  const [speedLimitPct] = useSetting('speedLimitPct');
  const [controller] = useState(() => new DriveController(driveTransport));

  useEffect(() => controller.setLocked(isLocked), [controller, isLocked]);

  useEffect(() => {
    controller.setMaxSpeed(getMaxSpeed(layout, speedLimitPct));
    return () => controller.stop();
  }, [controller, layout, speedLimitPct]);

  useFocusEffect(
    useCallback(() => {
      driveTransport.setHighPriority(true);
      const unsubscribe = subscribeToAppBlur(() => controller.stop());
      return () => {
        unsubscribe();
        driveTransport.setHighPriority(false);
      };
    }, [controller, driveTransport]),
  );

  return controller;
}

/** Android's notification shade emits only `blur`, an event that iOS does not support. */
function subscribeToAppBlur(listener: () => void): Unsubscribe {
  const subscriptions = [
    AppState.addEventListener('change', (state) => {
      if (state !== 'active') listener();
    }),
  ];
  if (Platform.OS === 'android') subscriptions.push(AppState.addEventListener('blur', listener));
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
