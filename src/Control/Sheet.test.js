import { ThemeProvider } from '@rneui/themed';
import {
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { Modal } from 'react-native';
import {
  GestureDetector,
  NativeViewGestureHandler,
} from 'react-native-gesture-handler';
import { THEMES } from '../Themes/theme';
import { MenuSheet } from './MenuSheet';

// The library's Jest setup replaces its scroll views with ones that have no gesture handler.
jest.unmock(
  'react-native-gesture-handler/lib/module/components/GestureComponents',
);
jest.useFakeTimers();

const renderMenu = onPress =>
  render(
    <ThemeProvider theme={THEMES.light}>
      <MenuSheet items={[{ label: 'Share', onPress }]} onClose={jest.fn()} />
    </ThemeProvider>,
  );

test('calls an action only after the native modal has unmounted', async () => {
  const countModals = jest.fn(() => screen.UNSAFE_queryAllByType(Modal).length);
  renderMenu(countModals);

  fireEvent.press(screen.getByText('Share'));
  await waitFor(() => expect(countModals).toHaveBeenCalled());

  expect(countModals).toHaveReturnedWith(0);
});

test('lets its content scroll simultaneously with its pan gesture', () => {
  renderMenu();

  const { gesture } = screen.UNSAFE_getByType(GestureDetector).props;
  const { simultaneousHandlers } = screen.UNSAFE_getByType(
    NativeViewGestureHandler,
  ).props;

  expect(simultaneousHandlers.map(ref => ref.current)).toEqual([gesture]);
});
