import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useAppServices } from '@/contexts/ServicesContext';
import { getUser, type AuthState, type SocialProvider, type User } from '@/lib/auth';

/** Returns the id of the user whose records the app shows, or null after sign-out. */
export function useSignedInUserId(): string | null {
  const { auth } = useAppServices();
  return useStore(auth.store, (state) => getUser(state)?.id ?? null);
}

/** Returns the user whose records the app shows. Throws on a signed-out screen. */
export function useUser(): User {
  const { auth } = useAppServices();
  const user = useStore(auth.store, getUser);
  if (!user) throw new Error('useUser requires an auth status other than signedOut');
  return user;
}

export function useAuthStatus(): AuthState['status'] {
  const { auth } = useAppServices();
  return useStore(auth.store, (state) => state.status);
}

interface SocialProvidersState {
  /** The server's list, else the cached list, else null. */
  providers: SocialProvider[] | null;
  isFetching: boolean;
  refetchProviders(): void;
}

export function useSocialProviders(): SocialProvidersState {
  const { auth } = useAppServices();
  const cached = useQuery({ queryKey: ['providers', 'cached'], queryFn: auth.loadCachedProviders });
  const fetched = useQuery({ queryKey: ['providers', 'fetched'], queryFn: auth.fetchProviders });
  return {
    providers: fetched.data ?? cached.data ?? null,
    isFetching: cached.isFetching || fetched.isFetching,
    refetchProviders: () => void fetched.refetch(),
  };
}
