import { expect } from '@playwright/test';
import { chooseFiles } from './chooseFiles';

export const LAYER_HOST = 'https://gis.example.com';

/** The Map tab, its layer list, and the map of a geometry field. */
export class ProjectMap {
  constructor(phone) {
    this.phone = phone;
    this.page = phone.page;
  }

  /** Answers every request to LAYER_HOST: from bodiesByPath, never for a null body, or else 404. */
  serveLayers(bodiesByPath) {
    return this.page.route(`${LAYER_HOST}/**`, route => {
      const body = bodiesByPath[new URL(route.request().url()).pathname];
      return body === null
        ? undefined
        : route.fulfill({
            status: body ? 200 : 404,
            headers: { 'Access-Control-Allow-Origin': '*' },
            body,
          });
    });
  }

  async openMap(project) {
    await this.phone.openProject(project.name);
    await this.phone.selectTab('Map');
    await expect(this.getSurface()).toBeVisible();
  }

  getSurface() {
    return this.phone.getByRole('group', 'Map');
  }

  getMarker(surveyName) {
    return this.phone.getByRole('button', new RegExp(`^${surveyName}, `));
  }

  getLayerCard(name) {
    return this.phone.getByRole('group', name);
  }

  async importLink(url) {
    await this.phone.pressButton('Import layer');
    await this.phone.enterText('Layer URL', url);
    await this.phone.pressButton('Import');
    await expect(this.phone.getTextBox('Layer URL')).toBeHidden();
  }

  /** rowName is the row of the import sheet that takes the file. */
  async importFile(rowName, name, content) {
    await this.phone.pressButton('Import layer');
    await chooseFiles(this.phone, new RegExp(`^${rowName}`), [
      { name, buffer: Buffer.from(content) },
    ]);
    await expect(this.page.getByRole('dialog')).toBeHidden();
  }

  async chooseLayerOption(name, option) {
    await this.phone.pressButton(`Options for ${name}`);
    await this.phone.pressButton(option);
  }

  /** Returns the center of locator's element on the page. */
  async locateCenter(locator) {
    const { x, y, width, height } = await locator.boundingBox();
    return { x: Math.round(x + width / 2), y: Math.round(y + height / 2) };
  }

  /** Presses the center of the map and moves by deltaX and deltaY, without releasing it. */
  async startDrag(deltaX, deltaY) {
    const { x, y } = await this.locateCenter(this.getSurface());
    await this.page.mouse.move(x, y);
    await this.page.mouse.down();
    await this.page.mouse.move(x + deltaX, y + deltaY, { steps: 20 });
  }

  /** Moves two fingers at the center of the map from startSpan to endSpan points apart. */
  async pinchMap(startSpan, endSpan) {
    const { x, y } = await this.locateCenter(this.getSurface());
    const devTools = await this.page.context().newCDPSession(this.page);
    const stepCount = 15;
    for (let step = 0; step <= stepCount; step += 1) {
      const span = startSpan + ((endSpan - startSpan) * step) / stepCount;
      await devTools.send('Input.dispatchTouchEvent', {
        type: step === 0 ? 'touchStart' : 'touchMove',
        touchPoints: [-1, 1].map((sign, id) => ({
          id,
          x,
          y: y + (sign * span) / 2,
        })),
      });
    }
    await devTools.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
    });
  }

  /** accuracyM must differ from the last one, because it shows when the new fix has arrived. */
  async moveReceiver([lon, lat], accuracyM) {
    await this.phone.setConditions({ lat, lon, accuracyM });
    await expect(this.phone.getByText(`±${accuracyM} m`)).toBeVisible();
  }

  async placeFlagAt(position, accuracyM) {
    await this.moveReceiver(position, accuracyM);
    await this.phone.pressButton('My position');
  }
}
