import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

import type { TableName } from '@/services/database/database';
import { logError } from '@/services/logger';

declare module '@tanstack/react-query' {
  interface Register {
    /** `tables` lists the tables that a query reads. A commit to one of them refetches it. */
    queryMeta: { tables: TableName[] };
  }
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({
      onError: (error, query) => logError(`Query ${query.queryHash}`, error),
    }),
    mutationCache: new MutationCache({ onError: (error) => logError('Mutation', error) }),
    defaultOptions: {
      // The data is local: it needs no network, and only a commit makes it stale.
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}

export function invalidateTables(client: QueryClient, changedTables: TableName[]): Promise<void> {
  return client.invalidateQueries({
    predicate: (query) => changedTables.some((table) => query.meta?.tables.includes(table)),
  });
}
