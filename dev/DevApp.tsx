import { App } from '@/app/App';
import { runInBackground } from '@/services/logger';
import { useEffect, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { loadEnvironment, type DevEnvironment } from './environment';
import { ControlPanel } from './panel/ControlPanel';
import { PanelLayout } from './panel/PanelLayout';
import { createSampleDataLoaders, type SampleDataLoaders } from './sampleData';

export type DevTools = DevEnvironment & SampleDataLoaders;

declare global {
  /** The stand-ins, for the browser's console and for the browser tests. */
  var pouncerDev: DevTools;
}

const IS_PANEL_HIDDEN = Platform.OS === 'web' && location.search.includes('panel=hidden');

export function DevApp(): ReactElement | null {
  const [tools, setTools] = useState<DevTools | null>(null);
  const [isAppRunning, setIsAppRunning] = useState(true);

  useEffect(() => {
    async function loadTools(): Promise<void> {
      const environment = await loadEnvironment();
      globalThis.pouncerDev = {
        ...environment,
        ...createSampleDataLoaders(environment.adapters, setIsAppRunning),
      };
      setTools(globalThis.pouncerDev);
    }
    runInBackground('Loading the stand-ins', loadTools());
  }, []);

  if (!tools) return null;
  const app = isAppRunning ? <App adapters={tools.adapters} /> : null;
  if (IS_PANEL_HIDDEN) return app;
  return <PanelLayout panel={<ControlPanel tools={tools} />}>{app}</PanelLayout>;
}
