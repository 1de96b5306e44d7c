import { screen, within } from '@testing-library/react-native';
import { loadBuiltInTemplate } from '../../../test/builtInTemplates';
import { createTestOrg } from '../../../test/createTestOrg';
import { buildSurvey } from '../../../test/factories';
import {
  enterText,
  pressButton,
  pressByRole,
  renderSurvey,
} from '../../../test/renderApp';
import { buildListedEntry } from '../../../test/speciesFactories';

const ARID_WEST = 3;

/** Opens a plot of Juncus balticus (FACW) and Bromus hordeaceus (FACU), each at 40% cover. */
const openPlot = async (wetlandRegion = ARID_WEST) => {
  const org = createTestOrg({
    template: loadBuiltInTemplate('wetlandVegetation'),
    project: { wetlandRegion },
  });
  const species = ['Juncus balticus', 'Bromus hordeaceus'].map(scientificName =>
    buildListedEntry({ scientificName, region: ARID_WEST }),
  );
  await renderSurvey(
    org,
    org.technician,
    buildSurvey({
      project: org.project,
      template: org.template,
      author: org.technician,
      values: { species },
    }),
  );
  await pressByRole('tab', /^Vegetation/);
};

const findButton = name => screen.findByRole('button', { name });

test('warns and calculates nothing without a region', async () => {
  await openPlot(null);

  expect(screen.getByText(/no wetland test runs/)).toBeOnTheScreen();
  expect(screen.getAllByText('Not calculated')).toHaveLength(2);
});

test('recalculates as a cover is typed', async () => {
  await openPlot();

  await enterText('Cover of Bromus hordeaceus', '2,5');

  expect(await findButton(/^Dominance test/)).toHaveTextContent(
    /Passes, 1 of 1/,
  );
});

test('requires a rating for a species outside the plant list', async () => {
  await openPlot();
  await pressButton('Add species, Herb stratum');
  await enterText('Search by name or code', ' carex  barbarae');
  await pressButton('Add “Carex barbarae”');
  await pressButton('25%');

  await pressButton('Add and finish');

  expect(screen.getByText('Choose a rating')).toBeOnTheScreen();
});

test('requires a remark for a rating override', async () => {
  await openPlot();
  await pressButton(/^Bromus hordeaceus/);
  await pressButton(/Rating/);
  await pressByRole('radio', 'FAC');

  await pressButton('Save rating');

  expect(screen.getByText('An override needs a remark')).toBeOnTheScreen();
});

test('moves an entry to another stratum', async () => {
  await openPlot();
  await pressButton(/^Bromus hordeaceus/);
  await pressButton(/Stratum/);

  await pressButton(/Tree stratum/);
  await screen.findByText('SV-JM-01 · Tree stratum');
  await pressButton('Done');

  const treeCard = within(await screen.findByLabelText('Tree stratum'));
  expect(treeCard.getByText('Bromus hordeaceus')).toBeOnTheScreen();
});

test('Undo restores a removed entry with its cover', async () => {
  await openPlot();
  await pressButton(/^Bromus hordeaceus/);
  await pressButton('Remove species');
  await screen.findByText('Passes, 1 of 1');

  await pressButton('Undo');

  expect(
    await screen.findByLabelText('Cover of Bromus hordeaceus'),
  ).toHaveDisplayValue('40');
});
