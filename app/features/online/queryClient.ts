import { QueryClient } from '@tanstack/react-query';
import { onReconnect } from '@/services/network';
import { showMessage } from '@/store/messages';
import { useSession } from '@/store/session';
import { reasonOf } from './request';

// A failure shows at once, with a way to retry, instead of waiting behind a spinner.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false },
    mutations: {
      networkMode: 'always',
      onError: (error) => showMessage(`That didn't go through. ${reasonOf(error)}`),
    },
  },
});

onReconnect(() => void queryClient.invalidateQueries());

// Two accounts on one device never see each other's data.
useSession.subscribe(({ userId }, before) => {
  if (userId !== before.userId) queryClient.clear();
});
