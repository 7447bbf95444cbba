import { useIsFocused } from '@react-navigation/native';
import { type QueryKey, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { type Request, request } from './request';

/** Reads from the server each time that the screen comes into view. */
export function useServerQuery<Result>(
  queryKey: QueryKey,
  read: Request<Result>,
): UseQueryResult<Result> {
  return useQuery({ queryKey, queryFn: () => request(read), subscribed: useIsFocused() });
}
