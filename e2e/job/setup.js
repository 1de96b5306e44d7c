/** What a new firm does before its first field day. */

import { execFileSync } from 'child_process';
import { randomUUID } from 'crypto';
import { expect } from '@playwright/test';
import { PYTHON_PATH } from '../../dev/environment';
import { SERVER_ENV } from '../environment';

export const FIRM_NAME = 'Alder & Rush Environmental';

const createEmail = () => `${randomUUID().slice(0, 8)}@example.com`;

/** Runs the server's create-org command, and returns the admin's { email, password }. */
export const createFirm = () => {
  const admin = { email: createEmail(), password: randomUUID() };
  const options = [
    `--name=${FIRM_NAME}`,
    '--admin-name=Priya Raman',
    `--admin-email=${admin.email}`,
    `--password=${admin.password}`,
  ];
  execFileSync(PYTHON_PATH, ['-m', 'tussock', 'create-org', ...options], {
    env: SERVER_ENV,
  });
  return admin;
};

/** Starts and ends on the project list. Returns each one's { email, password }, a temporary one. */
export const addTechnicians = async (phone, names) => {
  const logins = [];
  await phone.pressButton('Settings');
  await phone.pressButton('Team');
  for (const name of names) {
    const email = createEmail();
    await phone.pressButton('Add member');
    await phone.enterText('Name', name);
    await phone.enterText('E-mail', email);
    await phone.pressButton('Add to team');
    const password = await phone.getByText(/^\w{4}-\w{4}-\w{4}$/).textContent();
    await phone.pressButton('Done');
    logins.push({ email, password });
  }
  await returnToProjectList(phone);
  return logins;
};

export const replaceTemporaryPassword = async (phone, temporaryPassword) => {
  const password = randomUUID();
  await phone.pressButton('Choose password');
  await phone.enterText('Temporary password', temporaryPassword);
  await phone.enterText('New password', password);
  await phone.enterText('New password again', password);
  await phone.pressButton('Save password');
  await expect(phone.getByText('Password changed')).toBeVisible();
};

/** Leaves a screen that was opened from Settings. */
export const returnToProjectList = async phone => {
  await phone.pressButton('Back');
  await expect(phone.getByRole('heading', 'Settings')).toBeVisible();
  await phone.pressButton('Back');
};

/** Creates a project with its discipline's forms, and ends on its Surveys tab. */
export const createProject = async (phone, project) => {
  await phone.pressButton('New project');
  await phone.enterText('Name', project.name);
  await phone.enterText('Client', project.client);
  await phone.chooseOption('Discipline', project.discipline);
  await phone.chooseOption('State', project.state);
  if (project.wetlandRegion) {
    await phone.chooseOption('Wetland region', project.wetlandRegion);
  }
  for (const name of project.memberNames) {
    await phone.getByRole('checkbox', new RegExp(`^${name}`)).click();
  }
  await phone.pressButton('Save project');
  await expect(phone.getByRole('button', 'Project menu')).toBeVisible();
};

/** Goes online and waits until every change and file is sent. Starts and ends in project. */
export const syncPhone = async (phone, project) => {
  await phone.setConditions({ isOffline: false });
  await phone.pressButton('Back');
  await phone.pressButton('Settings');
  await phone.pressButton(/^Sync details/);
  await expect(phone.getByRole('heading', 'Settings')).toBeHidden();
  await phone.pressButton('Sync now');
  await expect(phone.getByText('All your work is synced')).toBeVisible({
    timeout: 180000,
  });
  await returnToProjectList(phone);
  await phone.openProject(project.name);
};

/** Creates a firm with project and its one member, whose phone is then offline in the project. */
export const setUpSoloJob = async (openPhone, project) => {
  const officePhone = await openPhone(createFirm());
  const [login] = await addTechnicians(officePhone, project.memberNames);
  await createProject(officePhone, project);
  await syncPhone(officePhone, project);

  const fieldPhone = await openPhone(login);
  await replaceTemporaryPassword(fieldPhone, login.password);
  await fieldPhone.openProject(project.name);
  await fieldPhone.setConditions({ isOffline: true });
  return { officePhone, fieldPhone };
};
