import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Loading } from '@/components/ui/Loading';
import { isOffline } from '@/services/firebase/errors';
import { reasonOf } from './request';

interface Props {
  /** Completes "Loading …". */
  subject: string;
  queries: (Pick<UseQueryResult, 'error' | 'isFetching'> & { refetch: () => unknown })[];
}

/** Stands in for server data that is on its way, or that could not be had. */
export function Unloaded({ subject, queries }: Props): ReactElement {
  const error = queries.find((query) => query.error && !query.isFetching)?.error;
  if (!error) return <Loading label={`Loading ${subject}`} />;
  return (
    <EmptyState
      icon={isOffline(error) ? 'cloud-off-outline' : 'alert-circle-outline'}
      title={isOffline(error) ? 'Offline' : `Couldn't load ${subject}`}
      message={reasonOf(error)}
    >
      <Button label="Retry" onPress={() => queries.forEach(({ refetch }) => refetch())} />
    </EmptyState>
  );
}
