import { useIsFocused } from '@react-navigation/native';
import { type QueryKey, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { afterPaint } from '@/components/ui/afterPaint';
import { type Request, request } from './request';

/** Reads from the server each time that the screen comes into view. */
export function useServerQuery<Result>(
  queryKey: QueryKey,
  read: Request<Result>,
): UseQueryResult<Result> {
  const queryFn = (): Promise<Result> => afterPaint().then(() => request(read));
  return useQuery({ queryKey, queryFn, subscribed: useIsFocused() });
}
