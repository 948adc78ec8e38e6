import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { LocalDate } from '@/lib/models';

export type TabRoutes = {
  Home: undefined;
  Diary: undefined;
  Stats: undefined;
  Settings: undefined;
};

export type RootRoutes = {
  PetSetup: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Pets: undefined;
  /** Without `petId`, the screen adds a pet. */
  PetEdit: { petId?: string };
  PairRobot: undefined;
  Robot: undefined;
  PlaySetup: undefined;
  PlayRunning: undefined;
  Drive: undefined;
  DiaryEntry: { entryId: string };
  Gallery: undefined;
  /** With `date`, swiping stays within that day's photos. */
  PhotoViewer: { photoId: string; date?: LocalDate };
  Appearance: undefined;
  Backup: undefined;
  Help: undefined;
  SignInAgain: undefined;
};

export type RootScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<
  RootRoutes,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging needs an interface
    interface RootParamList extends RootRoutes {}
  }
}
