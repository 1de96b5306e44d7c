import {
  act,
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import { PanGestureHandler } from 'react-native-gesture-handler';
import { createTestOrg } from '../../../test/createTestOrg';
import { buildSurvey } from '../../../test/factories';
import {
  buildFeature,
  buildFlags,
  buildGeoJson,
  buildRectangle,
} from '../../../test/layerFixtures';
import {
  enterText,
  pressButton,
  pressByRole,
  renderProject,
  renderSurvey,
} from '../../../test/renderApp';
import { buildBoundary } from '../../Domain/Map/boundary';
import { createId } from '../../Utils/ids';

const RING = buildRectangle(-121.4, 38.5, -121.399, 38.501);

const layOutMap = async () => {
  const view = await screen.findByTestId('map');
  await act(async () =>
    fireEvent(view, 'layout', {
      nativeEvent: { layout: { width: 390, height: 700 } },
    }),
  );
};

test('disables the swipe-back gesture only while the Map tab is selected', async () => {
  const isSwipeBackEnabled = () =>
    screen.UNSAFE_getAllByType(PanGestureHandler).at(-1).props.enabled;
  const org = createTestOrg();
  await renderProject(org, org.technician);

  await pressByRole('tab', 'Map');
  await layOutMap();
  expect(isSwipeBackEnabled()).toBe(false);

  await pressByRole('tab', 'Surveys');
  expect(isSwipeBackEnabled()).toBe(true);
});

describe('layer list', () => {
  const renderLayers = async (org, user) => {
    const device = await renderProject(org, user);
    await pressByRole('tab', 'Map');
    await layOutMap();
    await pressButton('Layers');
    return device;
  };

  const renderImportedLayer = async () => {
    const org = createTestOrg();
    const device = await renderLayers(org, org.technician);
    device.documentPicker.nextFile = {
      name: 'Marsh.geojson',
      content: buildGeoJson([buildFeature('Polygon', [RING])]),
    };
    await pressButton('Import layer');
    await pressButton(/Layer file/);
    await screen.findByText('Ready');
  };

  /** Shows the user of role the layer list, with a layer that the manager's phone left importing. */
  const renderUnfinishedLayer = async role => {
    const org = createTestOrg();
    org.addRecords({
      type: 'mapLayer',
      id: createId(),
      updatedAt: new Date().toISOString(),
      projectId: org.project.id,
      authorId: org.manager.id,
      kind: 'layer',
      name: 'Soils',
      url: 'https://gis.example.com/soils.geojson',
      status: 'importing',
      color: '#C8611A',
      properties: {},
    });
    await renderLayers(org, org[role]);
    return within(await screen.findByLabelText('Soils'));
  };

  const countOutlines = color =>
    within(screen.getByTestId('map')).UNSAFE_queryAllByProps({
      stroke: color,
    }).length;

  test('draws a layer in its chosen color', async () => {
    await renderImportedLayer();

    await pressButton('Options for Marsh');
    await pressButton(/Color and style/);
    await pressByRole('radio', 'Purple');
    await pressButton('Done');
    await pressButton('Back');

    await waitFor(() => expect(countOutlines('#9466D6')).toBe(1));
  });

  test('does not draw a hidden layer', async () => {
    await renderImportedLayer();
    await pressButton('Back');
    await waitFor(() => expect(countOutlines('#C8611A')).toBe(1));

    await pressButton('Layers');
    await pressByRole('switch', 'Show Marsh');
    await pressButton('Back');

    await waitFor(() => expect(countOutlines('#C8611A')).toBe(0));
  });

  test('shows the empty state after the last layer is deleted', async () => {
    await renderImportedLayer();

    await pressButton('Options for Marsh');
    await pressButton(/Delete/);
    await pressButton('Delete layer');

    expect(await screen.findByText('No layers yet')).toBeOnTheScreen();
  });

  test('shows an import that the app did not finish as failed', async () => {
    const card = await renderUnfinishedLayer('manager');

    expect(
      card.getByText('The import stopped before it finished.'),
    ).toBeOnTheScreen();
  });

  test('imports a layer again from a changed link', async () => {
    await renderUnfinishedLayer('manager');

    await pressButton('Options for Soils');
    await pressButton(/Change link/);
    await enterText('Layer URL', 'soils');
    await pressButton('Import');

    expect(
      await screen.findByText(/The link is not a web address/),
    ).toBeOnTheScreen();
  });

  test('offers a technician no Delete for a layer that another member added', async () => {
    await renderUnfinishedLayer('technician');

    await pressButton('Options for Soils');

    await screen.findByText('Rename');
    expect(screen.queryByText('Delete')).toBeNull();
  });
});

describe('boundary in a table row', () => {
  const renderBoundary = async () => {
    const columns = [{ key: 'edge', label: 'Edge', type: 'geometry' }];
    const org = createTestOrg({
      template: {
        fields: [{ key: 'pools', label: 'Pools', type: 'table', columns }],
      },
    });
    const values = {
      pools: [
        {
          id: 'row',
          edge: buildBoundary('polygon', buildFlags(RING.slice(0, 4))),
        },
      ],
    };
    const { project, template, technician: author } = org;
    await renderSurvey(
      org,
      author,
      buildSurvey({ project, template, author, values }),
    );
    await pressButton(/2.393 acres/);
    await pressButton(/Edit flags/);
    await layOutMap();
  };

  const selectFlag = number =>
    act(async () =>
      fireEvent(screen.getByLabelText(`Flag ${number}`), 'accessibilityAction'),
    );

  test('halves the acreage when a corner flag is deleted', async () => {
    await renderBoundary();

    await selectFlag(2);
    await pressButton('Delete flag');

    expect(screen.getByText('1.196 acres')).toBeOnTheScreen();
  });

  test('restores every flag with Undo', async () => {
    await renderBoundary();
    await pressButton('Boundary menu');
    await pressButton(/Delete all flags/);
    await screen.findByText('Add flag 1 at');

    await pressButton('Undo');

    expect(screen.getByText('2.393 acres')).toBeOnTheScreen();
  });

  test('adds no flag on top of the one before it', async () => {
    await renderBoundary();
    await selectFlag(2);
    await pressButton('Add after it');

    await pressButton('Crosshair');

    expect(await screen.findByText('Flag 2 is already here')).toBeOnTheScreen();
  });
});
