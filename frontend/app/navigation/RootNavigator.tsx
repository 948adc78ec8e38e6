import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { TabNavigator } from './TabNavigator';
import type { RootRoutes } from './routes';

import { SignInAgainScreen } from '@/app/auth/SignInAgainScreen';
import { BackupScreen } from '@/app/backup/BackupScreen';
import { DiaryEntryScreen } from '@/app/diary/DiaryEntryScreen';
import { DriveScreen } from '@/app/drive/DriveScreen';
import { GalleryScreen } from '@/app/gallery/GalleryScreen';
import { PhotoViewerScreen } from '@/app/gallery/PhotoViewerScreen';
import { PairRobotScreen } from '@/app/pairing/PairRobotScreen';
import { RobotScreen } from '@/app/pairing/RobotScreen';
import { PetEditScreen } from '@/app/pets/PetEditScreen';
import { PetSetupScreen } from '@/app/pets/PetSetupScreen';
import { PetsScreen } from '@/app/pets/PetsScreen';
import { PlayRunningScreen } from '@/app/play/PlayRunningScreen';
import { PlaySetupScreen } from '@/app/play/PlaySetupScreen';
import { AppearanceScreen } from '@/app/settings/AppearanceScreen';
import { HelpScreen } from '@/app/settings/HelpScreen';
import { useSettingsSaveNotice } from '@/app/settings/useSettingsSaveNotice';
import { usePets } from '@/hooks/usePets';

const Stack = createNativeStackNavigator<RootRoutes>();

/** The screens of a signed-in user. A user with no pet sees only Pet setup. */
export function RootNavigator(): ReactElement {
  useSettingsSaveNotice();
  const hasPets = usePets().length > 0;
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {hasPets ? (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="Pets" component={PetsScreen} />
          <Stack.Screen name="PetEdit" component={PetEditScreen} />
          <Stack.Screen name="PairRobot" component={PairRobotScreen} />
          <Stack.Screen name="Robot" component={RobotScreen} />
          <Stack.Screen name="PlaySetup" component={PlaySetupScreen} />
          <Stack.Screen
            name="PlayRunning"
            component={PlayRunningScreen}
            options={{ animation: 'slide_from_bottom' }}
          />
          {/* iOS 26 swipes back from anywhere on the screen, which would capture the steering. */}
          <Stack.Screen
            name="Drive"
            component={DriveScreen}
            options={{ animation: 'fade', gestureEnabled: false }}
          />
          <Stack.Screen name="DiaryEntry" component={DiaryEntryScreen} />
          <Stack.Screen name="Gallery" component={GalleryScreen} />
          <Stack.Screen
            name="PhotoViewer"
            component={PhotoViewerScreen}
            options={{ animation: 'fade', gestureEnabled: false }}
          />
          <Stack.Screen name="Appearance" component={AppearanceScreen} />
          <Stack.Screen name="Backup" component={BackupScreen} />
          <Stack.Screen name="Help" component={HelpScreen} />
        </>
      ) : (
        <Stack.Screen name="PetSetup" component={PetSetupScreen} />
      )}
      <Stack.Screen name="SignInAgain" component={SignInAgainScreen} />
    </Stack.Navigator>
  );
}
