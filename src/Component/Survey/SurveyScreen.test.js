import { screen } from '@testing-library/react-native';
import { createTestOrg } from '../../../test/createTestOrg';
import { buildSurvey } from '../../../test/factories';
import {
  chooseOption,
  enterText,
  pressButton,
  renderSurvey,
} from '../../../test/renderApp';

const openDraft = overrides => {
  const org = createTestOrg();
  return renderSurvey(
    org,
    org.technician,
    buildSurvey({
      project: org.project,
      template: org.template,
      author: org.technician,
      ...overrides,
    }),
  );
};

test('shows a range error as soon as a number exceeds max', async () => {
  await openDraft();

  await enterText('Slope', '140');

  expect(screen.getByText('Slope must be between 0 and 100')).toBeOnTheScreen();
});

test('shows the chosen option of a choice field', async () => {
  await openDraft();

  await chooseOption('Landform', 'Terrace');

  expect(screen.getByLabelText('Landform')).toHaveTextContent(/Terrace/);
});

test('lists the survey as submitted after confirmation', async () => {
  await openDraft();

  await pressButton('Submit');
  await pressButton('Submit survey');

  expect(
    await screen.findByRole('button', { name: /SV-JM-01.*Submitted/ }),
  ).toBeOnTheScreen();
});
