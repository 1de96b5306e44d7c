import { expect, test } from '../fixtures';
import { TemplateBuilder } from '../pages/TemplateBuilder';
import { captureScreen } from './captureScreen';

const openLibrary = async (openPhone, user) => {
  const phone = await openPhone(user);
  const builder = new TemplateBuilder(phone);
  await builder.openLibrary();
  return { phone, builder };
};

test('form library', async ({ org, openPhone }) => {
  const { phone, builder } = await openLibrary(openPhone, org.technician);
  await expect(builder.getRow('Aquatic resource')).toBeVisible();
  await captureScreen(phone, 'library');
  await phone.enterText('Search forms', 'asbestos');
  await captureScreen(phone, 'library-no-results');
  await builder.openPreview('CRAM riverine');
  await expect(phone.getTextBox('Assessment area name')).toBeVisible();
  await captureScreen(phone, 'library-preview');
  await phone.selectTab('Buffer');
  await phone.getByRole('radio', 'B').first().click();
  await captureScreen(phone, 'library-preview-worksheet');
  await phone.selectTab('Biotic');
  await phone.getByRole('checkbox', /^Short/).click();
  await captureScreen(phone, 'library-preview-layers');
  await phone.selectTab('Stressors');
  await phone.getByRole('radio', 'Significant').first().click();
  await captureScreen(phone, 'library-preview-matrix');
});

test('building a form', async ({ org, openPhone }) => {
  const { phone, builder } = await openLibrary(openPhone, org.admin);
  await builder.startBlank('Culvert inspection');
  await expect(phone.getByText('No fields yet')).toBeVisible();
  await captureScreen(phone, 'builder-empty');
  await phone.pressButton('Add field');
  await captureScreen(phone, 'builder-types');
  await phone.pressButton('Choice');
  await phone.enterText('Label', 'Condition');
  await builder.pasteOptions(['Good', 'Fair', 'Poor']);
  await captureScreen(phone, 'builder-choice');
  await phone.pressButton('Done');

  await builder.addField('Repeating table', 'Barrels');
  await builder.addField('Number', 'Span', 'Add column');
  await phone.enterText('Unit', 'ft');
  await phone.enterText('Minimum', '12');
  await phone.enterText('Maximum', '4');
  await captureScreen(phone, 'builder-number-error');
  await phone.enterText('Maximum', '40');
  await phone.pressButton('Done');
  await captureScreen(phone, 'builder-table');
  await phone.pressButton('Add condition');
  await phone.chooseOption('Answer', 'Poor');
  await captureScreen(phone, 'builder-show-when');
  await phone
    .getByRole('checkbox', 'Confidential location')
    .scrollIntoViewIfNeeded();
  await captureScreen(phone, 'builder-placement');
  await phone.pressButton('Done');

  await builder.addField('Calculation', 'Total span');
  await phone.chooseOption('Formula', 'Total, mean or count of a column');
  await phone.chooseOption('Column', 'Barrels: Span');
  await phone.chooseOption('Operation', 'Always “Total”');
  await captureScreen(phone, 'builder-formula');
  await phone.pressButton('Done');
  await phone.selectTab('Preview');
  await phone.chooseOption('Condition', 'Poor');
  await captureScreen(phone, 'builder-preview');
  await phone.selectTab('Fields');
  await builder.getRow('Barrels').click();
  await phone.pressButton('Field menu');
  await phone.pressButton('Delete field');
  await expect(phone.getByRole('button', 'Delete')).toBeVisible();
  await captureScreen(phone, 'builder-delete');
  await phone.pressButton('Delete');
  await phone.pressButton('Save form');
  await captureScreen(phone, 'builder-problems');
});

test('adapting a form', async ({ org, openPhone }) => {
  const { phone, builder } = await openLibrary(openPhone, org.admin);
  await phone.setConditions({ isOffline: true });
  await phone.pressButton('New form');
  await captureScreen(phone, 'library-new');
  await phone.pressButton(/^Duplicate a form/);
  await phone.pressButton('SWPPP inspection');
  await phone.selectTab('Schedule');
  await captureScreen(phone, 'builder-fields');
  await phone.pressButton('Reorder Fields');
  await captureScreen(phone, 'builder-reorder');
  await phone.pressButton('Section settings');
  await captureScreen(phone, 'builder-section');
  await phone.pressButton('Done');
  await phone.selectTab('Details');
  await phone.enterText('Name', 'Oregon 1200-C inspection');
  await captureScreen(phone, 'builder-details');
  await builder.saveForm();
  await builder.getRow('Oregon 1200-C inspection').click();
  await phone.pressButton('Form menu');
  await phone.pressButton('Versions');
  await expect(phone.getByText('Shown')).toBeVisible();
  await captureScreen(phone, 'library-versions');
  await phone.pressButton(/^New version/);
  await phone.pressButton('Edit form');
  await phone.selectTab('Details');
  await phone.setConditions({ isStorageFull: true });
  await phone.enterText('Name prefix', 'OR');
  await captureScreen(phone, 'builder-storage-full');
  await phone.setConditions({ isStorageFull: false });
  await phone.pressButton(/Retry$/);
  await expect(phone.getByText('Retry')).toBeHidden();
  await phone.pressButton('Back');
  await expect(phone.getByRole('button', 'Resume edit')).toBeVisible();
  await captureScreen(phone, 'library-preview-custom');
  await phone.pressButton('Back');
  await expect(phone.getByText('Unfinished edits')).toBeVisible();
  await captureScreen(phone, 'library-custom');
});
