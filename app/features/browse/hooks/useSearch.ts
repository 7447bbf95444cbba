import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';
import { request } from '@/app/features/online/request';
import type { SearchPage, Search } from '@/services/firebase/browse';

const TYPING_PAUSE_MS = 300;

/** The public pieces that match, a page at a time. */
export function useSearch({
  title: typed,
  drum,
}: Search): UseInfiniteQueryResult<SearchPage['pieces']> {
  const [title] = useDebounce(typed, TYPING_PAUSE_MS);
  return useInfiniteQuery({
    queryKey: ['search', title, drum],
    queryFn: ({ pageParam }) =>
      request(({ searchPublicPieces }) => searchPublicPieces({ title, drum }, pageParam)),
    initialPageParam: null as SearchPage['next'],
    getNextPageParam: ({ next }) => next,
    select: ({ pages }) => pages.flatMap(({ pieces }) => pieces),
    subscribed: useIsFocused(),
  });
}
