import { act, render } from '@testing-library/react-native';
import { Alert } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { ask } from '@/store/messages';
import { MessageHost } from './MessageHost';

test("a phone asks questions in the system's alert, one at a time", async () => {
  const alert = jest.spyOn(Alert, 'alert').mockImplementation();
  const titles = ['Confirmed', 'Canceled', 'Dismissed'];
  const answers = titles.map((title) => ask({ title, message: '', confirmLabel: 'Remove' }));
  const press = (label) => act(alert.mock.lastCall[2].find(({ text }) => text === label).onPress);
  render(
    <SafeAreaInsetsContext value={{ top: 0 }}>
      <MessageHost />
    </SafeAreaInsetsContext>,
  );

  press('Remove');
  press('Cancel');
  act(alert.mock.lastCall[3].onDismiss);
  expect(alert.mock.calls.map(([title]) => title)).toEqual(titles);
  expect(await Promise.all(answers)).toEqual([true, false, false]);
});
