import {
  screen,
  waitForElementToBeRemoved,
} from '@testing-library/react-native';
import { createTestOrg } from '../../../test/createTestOrg';
import {
  pressButton,
  pressByRole,
  renderProject,
} from '../../../test/renderApp';

/** Opens a queue of 45 surveys, which is more than a page. Only the oldest is the admin's. */
const openLongQueue = async () => {
  const org = createTestOrg();
  for (let index = 0; index < 45; index += 1) {
    org.addSurvey({
      author: index === 0 ? org.admin : org.technician,
      status: 'submitted',
      createdAt: new Date(Date.UTC(2026, 5, 1, 0, index)).toISOString(),
    });
  }
  await renderProject(org, org.manager);
  await pressByRole('tab', 'To review 45');
  return org;
};

test('Select all includes the surveys past the first page', async () => {
  await openLongQueue();

  await pressByRole('checkbox', 'Select all');

  expect(
    await screen.findByRole('button', { name: 'Approve 45 surveys' }),
  ).toBeOnTheScreen();
});

test('filters by an author whose only survey is past the first page', async () => {
  const org = await openLongQueue();
  await pressButton('Filter');
  await pressByRole('radio', org.admin.displayName);
  await pressButton('Show surveys');
  await waitForElementToBeRemoved(() => screen.queryByText('Filter surveys'));

  await pressByRole('checkbox', 'Select all');

  expect(
    await screen.findByRole('button', { name: 'Approve 1 survey' }),
  ).toBeOnTheScreen();
});
