import { screen } from '@testing-library/react-native';
import { createTestOrg } from '../../../test/createTestOrg';
import {
  chooseOption,
  enterText,
  pressButton,
  pressByRole,
  renderApp,
} from '../../../test/renderApp';

const openLibrary = async device => {
  const view = await renderApp(device);
  await pressButton('Settings');
  await pressButton('Form library');
  return view;
};

const openBuilder = async () => {
  const org = createTestOrg();
  const device = await org.createPhone(org.admin);
  const view = await openLibrary(device);
  await pressButton(/Site visit/);
  await pressButton('Edit form');
  return { device, view };
};

test('a technician can try a form but not change it', async () => {
  const org = createTestOrg();
  await openLibrary(await org.createPhone(org.technician));

  await pressButton(/Site visit/);
  await enterText('Slope', '140');

  expect(
    await screen.findByText('Slope must be between 0 and 100'),
  ).toBeTruthy();
  expect(
    screen.queryByRole('button', { name: /Edit form|Duplicate/ }),
  ).toBeNull();
});

test('an unfinished edit survives a relaunch', async () => {
  const { device, view } = await openBuilder();
  await pressButton(/Slope/);
  await enterText('Label', 'Bank slope');

  view.unmount();
  await openLibrary(device);
  await pressButton(/Edited just now/);

  expect(
    await screen.findByRole('button', { name: /Bank slope/ }),
  ).toBeTruthy();
});

test('a minimum above the maximum is shown on its field and blocks saving', async () => {
  await openBuilder();
  await pressButton(/Slope/);
  await enterText('Minimum', '150');
  await pressButton('Done');

  await pressButton('Save form');

  expect(await screen.findByText(/to fix before saving/)).toBeTruthy();
  expect(screen.getByRole('button', { name: /Slope/ })).toHaveTextContent(
    /The minimum is above the maximum/,
  );
});

test('the preview follows a show-when rule that has not been saved', async () => {
  await openBuilder();
  await pressButton(/Slope/);
  await pressButton('Add condition');
  await chooseOption('Comparison', 'is answered');
  await pressButton('Done');
  await pressByRole('tab', 'Preview');
  await screen.findByLabelText('Site');
  expect(screen.queryByLabelText('Slope')).toBeNull();

  await enterText('Site', 'North bank');

  expect(await screen.findByLabelText('Slope')).toBeTruthy();
});
