import { App } from '@/app/App';
import { runInBackground } from '@/services/logger';
import { useEffect, useState, type ReactElement } from 'react';

import { loadEnvironment, type DevEnvironment } from './environment';


declare global {
  /** The stand-ins, for the browser's console and for the browser tests. */
  var pouncerDev: DevEnvironment;
}

export function DevApp(): ReactElement | null {
  const [environment, setEnvironment] = useState<DevEnvironment | null>(null);

  useEffect(() => {
    async function startEnvironment(): Promise<void> {
      globalThis.pouncerDev = await loadEnvironment();
      setEnvironment(globalThis.pouncerDev);
    }
    runInBackground('Loading the stand-ins', startEnvironment());
  }, []);

  return environment && <App adapters={environment.adapters} />;
}
