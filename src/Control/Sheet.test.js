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

const renderMenu = (item, onClose = jest.fn()) =>
  render(
    <ThemeProvider theme={THEMES.light}>
      <MenuSheet items={[{ label: 'Share', ...item }]} onClose={onClose} />
    </ThemeProvider>,
  );

test('calls an action only after the native modal has unmounted', async () => {
  const countModals = jest.fn(() => screen.UNSAFE_queryAllByType(Modal).length);
  renderMenu({ onPress: countModals });

  fireEvent.press(screen.getByText('Share'));
  await waitFor(() => expect(countModals).toHaveBeenCalled());

  expect(countModals).toHaveReturnedWith(0);
});

test('closes and opens a screen without waiting for an animation', () => {
  const [onPress, onClose] = [jest.fn(), jest.fn()];
  renderMenu({ opensScreen: true, onPress }, onClose);

  fireEvent.press(screen.getByText('Share'));

  expect(onClose).toHaveBeenCalledTimes(1);
  expect(onPress).toHaveBeenCalledTimes(1);
});

test('lets its content scroll simultaneously with its pan gesture', () => {
  renderMenu();

  const { gesture } = screen.UNSAFE_getByType(GestureDetector).props;
  const { simultaneousHandlers } = screen.UNSAFE_getByType(
    NativeViewGestureHandler,
  ).props;

  expect(simultaneousHandlers.map(ref => ref.current)).toEqual([gesture]);
});
