import { expect } from '@playwright/test';

/** The point field with this label, in the open survey. */
export class PointField {
  constructor(phone, label) {
    this.phone = phone;
    this.label = label;
  }

  async openPanel() {
    const button = this.phone.getByRole('button', `Add point: ${this.label}`);
    await this.phone.scrollTo(button);
    await button.click();
  }

  /** Records the simulated position, which conditions such as { lat, lon } may change first. */
  async recordPoint(conditions = {}) {
    await this.phone.setConditions(conditions);
    await this.openPanel();
    await this.confirmWith('Record point');
  }

  /** Types a point. The panel opens on manual entry by itself if location is denied. */
  async enterCoordinates(lat, lon) {
    await this.openPanel();
    const manualButton = this.phone.getByRole('button', 'Enter coordinates');
    await expect(async () => {
      if (await manualButton.isVisible()) {
        await manualButton.click({ timeout: 2000 });
      }
      await expect(this.phone.getTextBox('Latitude')).toBeVisible({
        timeout: 2000,
      });
    }).toPass();
    await this.phone.enterText('Latitude', lat);
    await this.phone.enterText('Longitude', lon);
    await this.confirmWith('Save point');
  }

  async confirmWith(buttonName) {
    await this.phone.pressButton(buttonName);
    await expect(this.phone.getByRole('button', 'Dismiss')).toBeHidden();
  }
}
