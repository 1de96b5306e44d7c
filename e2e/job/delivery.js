/** What the office does with synced surveys. */

import { expect } from '@playwright/test';
import { readPdf } from '../../test/readPdf';
import { Reports } from '../pages/Reports';
import { saveDeliverable } from './output';
import { syncPhone } from './setup';

export const approveAllSurveys = async phone => {
  await phone.selectTab('To review');
  await phone.getByRole('checkbox', 'Select all').click();
  await phone.pressButton(/^Approve \d+ survey/);
  await phone.pressButton('Approve');
  await expect(phone.getByRole('tab', /^Approved \d/)).toBeVisible();
  await expect(phone.getByRole('tab', /^To review \d/)).toBeHidden();
};

const shareDeliverable = async phone => {
  const file = await new Reports(phone).shareFile();
  await saveDeliverable(file);
  return file;
};

/** From the report options, shares a PDF and returns { name, text, pages }. Ends on the list. */
export const deliverReport = async phone => {
  await phone.pressButton('Make report');
  const { name, bytes } = await shareDeliverable(phone);
  await phone.pressButton('Back');
  return { name, ...(await readPdf(bytes)) };
};

/** From the report options, shares an export and returns its bytes. Ends on the options. */
export const deliverExport = async (phone, formatLabel) => {
  await phone.getByRole('radio', 'Data export').click();
  await phone.getByRole('radio', new RegExp(`^${formatLabel}`)).click();
  await phone.pressButton('Make export');
  const { bytes } = await shareDeliverable(phone);
  await phone.pressButton('Choose another format');
  return bytes;
};

/** Syncs and approves fieldPhone's surveys, and opens their report options on officePhone. */
export const prepareReport = async ({ officePhone, fieldPhone }, project) => {
  await syncPhone(fieldPhone, project);
  await syncPhone(officePhone, project);
  await approveAllSurveys(officePhone);
  await syncPhone(officePhone, project);
  const reports = new Reports(officePhone);
  await reports.openList();
  await reports.chooseSurveys('Select all approved');
};
