import { test as base, expect } from '@playwright/test';
import { buildProject, buildTemplate } from '../test/factories';
import { connectAs, startTeamFactory } from '../test/realServer';
import { API_URL, SERVER_ENV } from './environment';
import { Phone } from './pages/Phone';

// Chromium logs each failed request, and react-native-svg passes a native-only prop to the DOM.
// A simulated error reaches the crash reporter, whose stand-in is the console.
const IGNORED_CONSOLE_PATTERN =
  /Failed to load resource|collapsable|simulated (disk I\/O|render) error/;

const createOrg = async team => {
  const adminApi = await connectAs(API_URL, team.admin);

  /** Adds a project of the whole team, with the built-in libraryKeys or else a custom template. */
  const addProject = async ({
    libraryKeys,
    template: templateOverrides,
    ...projectOverrides
  } = {}) => {
    const library = libraryKeys && (await adminApi.listRecords('template'));
    const templates = libraryKeys?.map(key =>
      library.find(template => template.libraryKey === key),
    ) ?? [buildTemplate(templateOverrides)];
    const project = buildProject({
      memberIds: Object.values(team).map(user => user.id),
      templateIds: templates.map(template => template.familyId),
      ...projectOverrides,
    });
    await adminApi.pushRecords(
      libraryKeys ? [project] : [...templates, project],
    );
    return { project, templates, template: templates[0] };
  };

  return { ...team, addProject, connectAs: user => connectAs(API_URL, user) };
};

export const test = base.extend({
  teamFactory: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, provide) => {
      const teamFactory = startTeamFactory(SERVER_ENV);
      await provide(teamFactory);
      teamFactory.stop();
    },
    { scope: 'worker' },
  ],

  /** A new organization on the real server. */
  org: async ({ teamFactory }, provide) =>
    provide(await createOrg(await teamFactory.createTeam())),

  /** openPhone(user) starts a new phone and signs user in. A console error fails the test. */
  openPhone: async ({ browser }, provide) => {
    const contexts = [];
    const consoleErrors = [];
    await provide(async (user, contextOptions) => {
      const context = await browser.newContext(contextOptions);
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', error => consoleErrors.push(error.stack));
      page.on(
        'console',
        message =>
          message.type() === 'error' && consoleErrors.push(message.text()),
      );
      await page.goto('/');
      const phone = new Phone(page);
      if (user) {
        await phone.signIn(user);
      }
      return phone;
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(
      consoleErrors.filter(text => !IGNORED_CONSOLE_PATTERN.test(text)),
    ).toEqual([]);
  },
});

export { expect };
