import { act, screen, waitFor } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { createTestOrg } from '../../../test/createTestOrg';
import { buildSurvey } from '../../../test/factories';
import {
  chooseOption,
  enterText,
  pressButton,
  pressByRole,
  renderSurvey,
} from '../../../test/renderApp';
import { CULVERT_TEMPLATE } from '../../../test/sampleTemplate';

const openSurvey = async ({
  template,
  role = 'technician',
  ...overrides
} = {}) => {
  const org = createTestOrg({ template });
  const survey = buildSurvey({
    project: org.project,
    template: org.template,
    author: org.technician,
    ...overrides,
  });
  return { org, survey, device: await renderSurvey(org, org[role], survey) };
};

const findSurveyRow = () => screen.findByRole('button', { name: /SV-JM-01/ });

const reconnectDevice = async device => {
  await act(async () => device.network.setOnline(false));
  await act(async () => device.network.setOnline(true));
};

test('shows a range error as soon as a number exceeds max', async () => {
  await openSurvey();

  await enterText('Slope', '140');

  expect(screen.getByText('Slope must be between 0 and 100')).toBeOnTheScreen();
});

test('keeps a decimal comma as typed', async () => {
  await openSurvey();

  await enterText('Slope', '1,');

  expect(screen.getByLabelText('Slope')).toHaveDisplayValue('1,');
});

test('shows the chosen option of a choice field', async () => {
  await openSurvey();

  await chooseOption('Landform', 'Terrace');

  expect(screen.getByLabelText('Landform')).toHaveTextContent(/Terrace/);
});

test('a keystroke re-renders no other input', async () => {
  await openSurvey();
  const renderInput = jest.spyOn(TextInput.prototype, 'render');

  await enterText('Slope', '3');

  expect(
    new Set(renderInput.mock.contexts.map(input => input.props['aria-label'])),
  ).toEqual(new Set(['Slope']));
  renderInput.mockRestore();
});

test('saves a value typed while storage was full once there is room', async () => {
  const { org, device } = await openSurvey();
  device.faults.isStorageFull = true;
  await enterText('Site', 'South bank');
  await screen.findByText(/Storage full, not saved/);

  device.faults.isStorageFull = false;
  await pressButton('Retry');
  await reconnectDevice(device);

  await waitFor(() =>
    expect(org.server.store.listRecords('survey')[0].values.site).toBe(
      'South bank',
    ),
  );
});

test('an open survey shows an edit pulled from the author’s other phone', async () => {
  const { org, survey, device } = await openSurvey();
  org.addRecords({
    ...survey,
    values: { site: 'East ditch' },
    updatedAt: new Date().toISOString(),
  });

  await reconnectDevice(device);

  expect(await screen.findByDisplayValue('East ditch')).toBeOnTheScreen();
});

test('opening a survey whose results are stale writes nothing', async () => {
  await openSurvey({
    template: CULVERT_TEMPLATE,
    values: { totalSpan: { value: 99 } },
  });

  await pressButton('Back');

  expect(await findSurveyRow()).not.toHaveTextContent(/Local/);
});

test('Submit opens the section of the first error', async () => {
  await openSurvey({ template: CULVERT_TEMPLATE, values: { road: 'Elm' } });

  await pressButton('Submit');

  expect(await screen.findByText('Condition is required')).toBeOnTheScreen();
});

test('lists the survey as submitted after confirmation', async () => {
  await openSurvey();

  await pressButton('Submit');
  await pressButton('Submit survey');

  await waitFor(async () =>
    expect(await findSurveyRow()).toHaveTextContent(/Submitted/),
  );
});

test('a returned survey lists the manager’s comment', async () => {
  await openSurvey({ role: 'manager', status: 'submitted' });

  await pressButton('Return');
  await enterText('Comment', 'Add the slope');
  await pressButton('Return survey');

  expect(await screen.findByText('“Add the slope”')).toBeOnTheScreen();
});

test('deleting a table row recalculates the total', async () => {
  await openSurvey({
    template: CULVERT_TEMPLATE,
    values: {
      barrels: [
        { id: '1', span: 2 },
        { id: '2', span: 5 },
      ],
    },
  });
  await pressByRole('tab', /^Barrels/);
  await pressButton('Barrel 1');

  await pressButton('Delete barrel');
  await pressButton('Delete');

  expect(await screen.findByText('5 ft')).toBeOnTheScreen();
});

test('an unknown field type asks for an update', async () => {
  await openSurvey({
    template: { fields: [{ key: 'scan', label: 'Scan', type: 'lidar' }] },
  });

  expect(screen.getByText(/Tussock needs an update/)).toBeOnTheScreen();
});

test('a render error shows the recovery screen, which leads back to the projects', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const malformedField = {
    key: 'items',
    label: 'Items',
    type: 'checklist',
    visibleWhen: { field: 'site', equals: 'x' },
  };
  await openSurvey({
    template: {
      fields: [{ key: 'site', label: 'Site', type: 'text' }, malformedField],
    },
  });
  await enterText('Site', 'x');

  await pressButton('Start again');

  expect(
    await screen.findByRole('heading', { name: 'Projects' }),
  ).toBeOnTheScreen();
  logError.mockRestore();
});
