/** The plain fields of the open survey or table row. Each method first scrolls down to its field. */
export class SurveyForm {
  constructor(phone) {
    this.phone = phone;
  }

  async pressControl(locator) {
    await this.phone.scrollTo(locator);
    await locator.click();
  }

  /** Chooses answer for the yes-or-no or button field named question. */
  answerQuestion(question, answer) {
    return this.pressControl(
      this.phone
        .getByRole('radiogroup', question)
        .getByRole('radio', { name: answer, exact: true }),
    );
  }

  toggleCheckbox(name) {
    return this.pressControl(this.phone.getByRole('checkbox', name));
  }

  async enterTexts(textsByLabel) {
    for (const [label, text] of Object.entries(textsByLabel)) {
      await this.phone.scrollTo(this.phone.getTextBox(label));
      await this.phone.enterText(label, text);
    }
  }

  /** value is YYYY-MM-DD for a date field, or HH:mm for a time field. */
  async pickDateOrTime(label, value) {
    const { phone } = this;
    await this.pressControl(phone.getByRole('button', new RegExp(`^${label}`)));
    const sheet = phone.page.getByRole('dialog');
    await sheet.getByLabel('Picker value').fill(value);
    await sheet.getByRole('button', { name: 'Done' }).click();
    await sheet.waitFor({ state: 'hidden' });
  }
}
