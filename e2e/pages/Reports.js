import fs from 'fs/promises';
import { expect } from '@playwright/test';
import { readPdf } from '../../test/readPdf';

const BUILD_TIMEOUT_MS = 60000;
const SYNC_WARNING = /will be left out|not reached the server/;

/** The report screens of the open project. */
export class Reports {
  constructor(phone) {
    this.phone = phone;
  }

  async openList() {
    await this.phone.pressButton('Project menu');
    await this.phone.pressButton(/^Reports/);
  }

  /** Each label is a survey's name, "Select all approved" or "Select all shown". */
  async chooseSurveys(...labels) {
    await this.phone.pressButton('New report');
    for (const label of labels) {
      await this.phone.getByRole('checkbox', label).click();
    }
    await this.phone.pressButton(/^Continue with/);
  }

  waitUntilReady() {
    return expect(this.phone.getByRole('button', 'Share')).toBeVisible({
      timeout: BUILD_TIMEOUT_MS,
    });
  }

  /** Shares the finished report or export, and returns its { name, bytes }. */
  async shareFile() {
    await this.waitUntilReady();
    const downloadPromise = this.phone.page.waitForEvent('download');
    await this.phone.pressButton('Share');
    const download = await downloadPromise;
    return {
      name: download.suggestedFilename(),
      bytes: await fs.readFile(await download.path()),
    };
  }

  /** Makes a report with the default options, and returns readPdf's result for the shared file. */
  async makeReport(...labels) {
    await this.openList();
    await this.chooseSurveys(...labels);
    await this.phone.getTextBox('Title').waitFor();
    await expect(this.phone.getByText(SYNC_WARNING)).toBeHidden();
    await this.phone.pressButton('Make report');
    return readPdf((await this.shareFile()).bytes);
  }
}
