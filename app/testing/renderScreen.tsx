import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import { PaperProvider } from 'react-native-paper';
import { LIGHT_THEME } from '@/theme/paperTheme';

/** A screen on its own, with the theme and an empty cache. */
export function renderScreen(screen) {
  render(
    <PaperProvider theme={LIGHT_THEME}>
      <QueryClientProvider
        client={new QueryClient({ defaultOptions: { queries: { retry: false } } })}
      >
        {screen}
      </QueryClientProvider>
    </PaperProvider>,
  );
}
