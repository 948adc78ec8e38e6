import { useAdapters } from '@/contexts/AdaptersContext';
import { runInBackground } from '@/services/logger';

/** Returns a function that opens this app's page in the system settings. */
export function useOpenSystemSettings(): () => void {
  const adapters = useAdapters();
  return () => runInBackground('Opening the system settings', adapters.openSystemSettings());
}
