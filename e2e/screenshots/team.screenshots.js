import { expect, test } from '../fixtures';
import { captureScreen } from './captureScreen';

test('team and passwords', async ({ org, openPhone }) => {
  const email = `noa.${org.admin.email}`;
  const phone = await openPhone(org.admin);
  await phone.pressButton('Settings');
  await phone.pressButton('Team');
  await phone.pressButton('Add member');
  await phone.pressButton('Add to team');
  await captureScreen(phone, 'member-new-errors');
  await phone.enterText('Name', 'Noa Kealoha-Featherstonehaugh');
  await phone.enterText('E-mail', email);
  await phone.pressButton('Add to team');
  const password = await phone.getByText(/^\w{4}-\w{4}-\w{4}$/).textContent();
  await captureScreen(phone, 'member-temporary-password');
  await phone.pressButton('Done');
  await phone.pressButton(/^Sam Okafor/);
  await phone.getByRole('button', 'Deactivate').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'member-edit');
  await phone.pressButton('Deactivate');
  await captureScreen(phone, 'member-deactivate');
  await phone.pressButton('Deactivate member');
  await expect(phone.getByRole('button', 'Reactivate')).toBeVisible();
  await phone.pressButton('Close');
  await captureScreen(phone, 'team');
  await phone.setConditions({ isOffline: true });
  await phone.pressButton(/^Priya Raman/);
  await captureScreen(phone, 'member-only-admin-offline');

  const memberPhone = await openPhone({ email, password });
  await captureScreen(memberPhone, 'password-prompt');
  await memberPhone.pressButton('Choose password');
  await memberPhone.enterText('Temporary password', password);
  await memberPhone.enterText('New password', 'sedges');
  await memberPhone.pressButton('Save password');
  await captureScreen(memberPhone, 'password-change-errors');
});
