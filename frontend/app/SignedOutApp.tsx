import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { AuthNavigator } from './auth/AuthNavigator';
import { ThemedNavigationContainer } from './navigation/ThemedNavigationContainer';

import { ThemeProvider } from '@/components/ui/ThemeProvider';
import { createQueryClient } from '@/composition/queryClient';

export function SignedOutApp(): ReactElement {
  const [queryClient] = useState(createQueryClient);
  return (
    <QueryClientProvider client={queryClient}>
      <ThemeProvider>
        <ThemedNavigationContainer>
          <AuthNavigator />
        </ThemedNavigationContainer>
      </ThemeProvider>
    </QueryClientProvider>
  );
}
