import { expect } from '@playwright/test';

/** A wetland plot's species field in the open survey, with its picker and entry screens. */
export class SpeciesField {
  constructor(phone) {
    this.phone = phone;
  }

  /** The picker's result or the form's row for a scientific name. */
  getRow(name) {
    return this.phone.getByRole('button', new RegExp(`^${name}`));
  }

  /** label is "Dominance test" or "Prevalence index". */
  getResultTile(label) {
    return this.phone.getByRole('button', new RegExp(`^${label}`));
  }

  /** stratum is a label such as "Herb" or "Sapling/shrub". */
  async openPicker(stratum) {
    const button = this.phone.getByRole(
      'button',
      `Add species, ${stratum} stratum`,
    );
    await this.phone.scrollTo(button);
    await button.click();
  }

  enterQuery(query) {
    return this.phone.enterText('Search by name or code', query);
  }

  /** species is [{ name, coverPct }]. One that the plant list lacks also needs a rating. */
  async addSpecies(stratum, species) {
    const { phone } = this;
    await this.openPicker(stratum);
    for (const [index, { name, coverPct, rating }] of species.entries()) {
      await this.enterQuery(name);
      if (rating) {
        await phone.pressButton(`Add “${name}”`);
        await phone.getByRole('radio', rating).click();
      } else {
        await this.getRow(name).first().click();
      }
      await phone.enterText('Absolute cover', String(coverPct));
      await phone.pressButton(
        index < species.length - 1 ? 'Add and pick another' : 'Add and finish',
      );
      await expect(phone.page.getByRole('dialog')).toHaveCount(0);
    }
    await expect(phone.getByRole('button', 'Survey menu')).toBeVisible();
  }

  async overrideRating(name, { rating, remark }) {
    const { phone } = this;
    await this.getRow(name).first().click();
    await phone.pressButton(/^Rating/);
    await phone.getByRole('radio', rating).click();
    await phone.enterText('Remark', remark);
    await phone.pressButton('Save rating');
    await phone.pressButton('Done');
  }
}
