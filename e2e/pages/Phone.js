import { expect } from '@playwright/test';

const SCROLL_STEP_PX = 600;

/** One phone running the preview: the gestures and the navigation that every test shares. */
export class Phone {
  constructor(page) {
    this.page = page;
  }

  /** Roles match only the screen on top. A string name must match exactly. */
  getByRole(role, name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  getByText(text) {
    return this.page
      .getByText(text, { exact: true })
      .and(this.page.locator(':visible:not([aria-hidden="true"] *)'));
  }

  getTextBox(label) {
    return this.getByRole('textbox', label);
  }

  /** Scrolls down until a virtualized list has rendered locator. */
  async scrollTo(locator) {
    const { width, height } = this.page.viewportSize();
    await expect(async () => {
      if ((await locator.count()) === 0) {
        await this.page.mouse.move(width / 2, height / 2);
        await this.page.mouse.wheel(0, SCROLL_STEP_PX);
      }
      expect(await locator.count()).toBeGreaterThan(0);
    }).toPass({ intervals: [100], timeout: 20000 });
    await locator.first().scrollIntoViewIfNeeded();
  }

  pressButton(name) {
    return this.getByRole('button', name).click();
  }

  /** Selects a tab or chip by the start of its label, which may end in a count or a state. */
  selectTab(label) {
    return this.getByRole('tab', new RegExp(`^${label}`)).click();
  }

  enterText(label, text) {
    return this.getTextBox(label).fill(text);
  }

  async chooseOption(label, optionLabel) {
    await this.page.getByLabel(label, { exact: true }).last().click();
    const dialog = this.page.getByRole('dialog').last();
    await expect(dialog.getByLabel(`${label} flatlist`)).toBeVisible();
    const searchBox = dialog.getByPlaceholder('Search');
    if (await searchBox.isVisible()) {
      await searchBox.fill(optionLabel);
    }
    await dialog.getByLabel(optionLabel, { exact: true }).click();
  }

  /** Sets keys of dev/conditions.js, such as isOffline. They survive a relaunch. */
  setConditions(changes) {
    return this.page.evaluate(
      conditions => window.setConditions(conditions),
      changes,
    );
  }

  async submitCredentials({ email, password }) {
    await this.enterText('E-mail', email);
    await this.page.getByLabel('Password', { exact: true }).fill(password);
    await this.pressButton('Sign in');
  }

  /** Signs in and waits for the first sync. */
  async signIn(user, waitOptions) {
    await this.submitCredentials(user);
    await expect(this.getByText('Synced just now')).toBeVisible(waitOptions);
  }

  /** Kills the app and starts it again. */
  async relaunch() {
    await this.page.evaluate(() => window.waitForStorage());
    await this.page.reload();
  }

  openProject(name) {
    return this.pressButton(new RegExp(name));
  }

  getSurveyRow(name) {
    return this.getByRole('button', new RegExp(`^${name}`));
  }

  async openSurvey(name) {
    await this.getSurveyRow(name).click();
    await expect(this.getByRole('button', 'Survey menu')).toBeVisible();
  }

  async startSurvey(templateName) {
    await this.pressButton('New survey');
    await this.pressButton(templateName);
    await expect(this.getByRole('button', 'Survey menu')).toBeVisible();
  }

  async submitSurvey() {
    await this.pressButton('Submit');
    await this.pressButton(/^Submit (survey|anyway)$/);
    await expect(this.getByRole('button', 'Project menu')).toBeVisible();
  }

  async approveSurvey() {
    await this.pressButton('Approve');
    await this.pressButton('Approve survey');
    await expect(this.getByRole('button', 'Project menu')).toBeVisible();
  }
}
