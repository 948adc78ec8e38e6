import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';

import { RobotArt } from './art/RobotArt';
import { Button } from './ui/Button';
import { EmptyState } from './ui/EmptyState';
import { LoadingState } from './ui/LoadingState';

interface Props<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'isError'> & { refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** Renders a query's data, or its loading or error state. */
export function QueryView<Data>({ query, children }: Props<Data>): ReactElement {
  if (query.data !== undefined) return <>{children(query.data)}</>;
  if (!query.isError) return <LoadingState />;
  return (
    <EmptyState
      illustration={<RobotArt size={120} face="worried" />}
      title="This didn’t load"
      message="Nothing is lost. Try again, and restart the app if it keeps happening."
    >
      <Button label="Try again" variant="text" onPress={() => query.refetch()} />
    </EmptyState>
  );
}
