import { useStore } from 'zustand';

import { useAppServices } from '@/contexts/ServicesContext';

/** Returns the id of the user whose records the app shows, or null after sign-out. */
export function useSignedInUserId(): string | null {
  const { auth } = useAppServices();
  return useStore(auth.store, (state) => (state.status === 'signedOut' ? null : state.user.id));
}
