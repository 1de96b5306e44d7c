import { expect } from '@playwright/test';
import { chooseFiles } from './chooseFiles';

/** The photo field with this label, in the open survey. */
export class PhotoField {
  constructor(phone, label) {
    this.phone = phone;
    this.label = label;
    this.card = phone.getByRole('group', label);
  }

  async openCamera() {
    const button = this.phone.getByRole('button', `Camera: ${this.label}`);
    await this.phone.scrollTo(button);
    await button.click();
  }

  async takePhotos(count = 1) {
    await this.openCamera();
    for (let index = 0; index < count; index += 1) {
      await this.phone.pressButton('Take photo');
    }
    await this.phone.pressButton('Done');
    await expect(this.card).toBeVisible();
  }

  /** files is [{ name, buffer }]. */
  addFromLibrary(files) {
    return chooseFiles(this.phone, `Library: ${this.label}`, files);
  }

  /** photoNumber counts from 1, and direction is a compass point such as 'NE'. */
  async describePhoto(photoNumber, caption, direction) {
    await this.phone.pressButton(`Edit photo ${photoNumber}`);
    await this.phone.enterText('Caption', caption);
    await this.phone.getByRole('radio', direction).click();
    await this.phone.pressButton('Done');
    await expect(this.phone.getTextBox('Caption')).toBeHidden();
  }

  /** name is the caption, or "Photo 1" for the first photo without one. */
  openPhoto(name) {
    return this.card.getByText(name, { exact: true }).click();
  }
}
