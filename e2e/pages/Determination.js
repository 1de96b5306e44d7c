import { pickColor } from './MunsellPicker';
import { SurveyForm } from './SurveyForm';

/** The open wetland determination. */
export class Determination extends SurveyForm {
  /** Adds a layer under the last one. */
  async addLayer({ bottomIn, texture, color, concentration }) {
    const { phone } = this;
    await phone.pressButton('Add layer');
    await phone.enterText('Bottom depth', String(bottomIn));
    await phone.chooseOption('Texture', texture);
    await pickColor(phone, 'Matrix color', color);
    if (concentration) {
      await phone.enterText('Matrix percent', String(100 - concentration.pct));
      await phone.pressButton('Add redox feature');
      await pickColor(phone, 'Redox color', concentration.color);
      await phone.enterText('Redox percent', String(concentration.pct));
      await phone.chooseOption('Type', 'Concentration');
      await this.answerQuestion('Location', 'Matrix');
      await phone.pressButton('Done');
    }
    await phone.pressButton('Done');
  }

  getConclusion() {
    return this.phone.getByText(/^Conclusion: /);
  }
}
