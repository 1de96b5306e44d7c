import { expect } from '@playwright/test';

/** The form library and the template builder on a Phone. */
export class TemplateBuilder {
  constructor(phone) {
    this.phone = phone;
  }

  async openLibrary() {
    await this.phone.pressButton('Settings');
    await this.phone.pressButton('Form library');
  }

  /** Returns the row of a form or field whose title is exactly title. */
  getRow(title) {
    return this.phone.page
      .getByRole('button')
      .filter({ has: this.phone.page.getByText(title, { exact: true }) });
  }

  async openPreview(templateName) {
    await this.phone.enterText('Search forms', templateName);
    await this.getRow(templateName).click();
  }

  async startBlank(name) {
    await this.phone.pressButton('New form');
    await this.phone.pressButton(/^Start blank/);
    await this.phone.enterText('Name', name);
    await this.phone.pressButton('Start building');
  }

  /** Adds a field, or a column with addLabel "Add column", and leaves its editor open. */
  async addField(typeLabel, label, addLabel = 'Add field') {
    await this.phone.pressButton(addLabel);
    await this.phone.pressButton(typeLabel);
    await expect(
      this.phone.getByRole('heading', 'Untitled field'),
    ).toBeVisible();
    await this.phone.enterText('Label', label);
  }

  async pasteOptions(labels) {
    await this.phone.pressButton('Paste a list');
    await this.phone.enterText('Options', labels.join('\n'));
    await this.phone.pressButton('Add to the list');
    await expect(this.phone.getTextBox('Option 1')).toBeVisible();
  }

  async deleteField(label) {
    await this.getRow(label).click();
    await this.phone.pressButton('Field menu');
    await this.phone.pressButton('Delete field');
    await this.phone.pressButton('Delete');
  }

  async saveForm() {
    await this.phone.pressButton('Save form');
    await expect(this.phone.getByRole('heading', 'Form library')).toBeVisible();
  }
}
