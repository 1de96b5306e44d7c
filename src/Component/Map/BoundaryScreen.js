import { useState } from 'react';
import { Header } from '../../Control/Header';
import { MenuSheet } from '../../Control/MenuSheet';
import { QueryView } from '../../Control/QueryView';
import { Screen } from '../../Control/Screen';
import { useFormSelector } from '../../Hooks/useOpenForm';
import { mapEndpoints } from '../../Redux/Endpoints/mapEndpoints';
import { formatCount, joinDetails } from '../../Utils/format';
import { SaveErrorBanner } from '../Survey/Page/SaveErrorBanner';
import { BoundaryMap } from './Page/BoundaryMap';
import { useBoundaryEditor } from './useBoundaryEditor';
import { useMapRecords } from './useMapContent';

const SHAPE_MENU_ITEMS = {
  polygon: { icon: 'vector-polygon', label: 'Change to an area' },
  line: { icon: 'vector-polyline', label: 'Change to a line' },
};

/** Records the geometry field at route.params.path, which allows shapes and starts as shape. */
export const BoundaryScreen = ({ navigation, route }) => {
  const { path, label, shapes, shape } = route.params;
  const { surveyId, surveyName, project, isReadOnly } = useFormSelector(
    form => ({
      surveyId: form.survey.id,
      surveyName: form.survey.name,
      project: form.context.project,
      isReadOnly: !form.isEditable,
    }),
  );
  const recordsQuery = useMapRecords(project.id, mapEndpoints.listMarkersOnce);
  const editor = useBoundaryEditor(path, shape);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const menuAction = {
    icon: 'dots-vertical',
    label: 'Boundary menu',
    onPress: () => setIsMenuOpen(true),
  };
  const menuItems = [
    ...shapes
      .filter(otherShape => otherShape !== editor.shape)
      .map(otherShape => ({
        ...SHAPE_MENU_ITEMS[otherShape],
        onPress: () => editor.changeShape(otherShape),
      })),
    {
      icon: 'trash-can-outline',
      label: 'Delete all flags',
      description: 'Undo brings them back until you leave the map',
      isDestructive: true,
      onPress: editor.deleteAllFlags,
    },
  ];

  return (
    <Screen>
      <Header
        title={label}
        subtitle={joinDetails(
          surveyName,
          formatCount(editor.flags.length, 'flag'),
        )}
        action={editor.boundary && !isReadOnly ? menuAction : null}
        onBack={navigation.goBack}
      />
      <SaveErrorBanner />
      <QueryView query={recordsQuery}>
        {records => (
          <BoundaryMap
            editor={editor}
            records={records}
            surveyId={surveyId}
            stateCode={project.state}
            isReadOnly={isReadOnly}
          />
        )}
      </QueryView>
      {isMenuOpen && (
        <MenuSheet
          title={label}
          items={menuItems}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </Screen>
  );
};
