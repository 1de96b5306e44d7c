import { useState } from 'react';
import { OptionalIconTile } from '../../../Control/IconTile';
import { AddRow } from '../../../Control/ListRow';
import { SheetRow } from '../../../Control/MenuSheet';
import { Sheet } from '../../../Control/Sheet';
import { getDiscipline } from '../../../Domain/Project/disciplines';
import { useScreenQuery } from '../../../Hooks/useScreenQuery';
import { templateEndpoints } from '../../../Redux/Endpoints/templateEndpoints';

/** Offers the project's forms, and the whole library for a find that the manager did not foresee. */
export const TemplatePickerSheet = ({ project, onSelect, onClose }) => {
  const { data: templates } = useScreenQuery(templateEndpoints.listTemplates);
  const [isExpanded, setIsExpanded] = useState(
    project.templateIds.length === 0,
  );
  if (!templates) {
    return null;
  }
  const isInProject = template =>
    project.templateIds.includes(template.familyId);
  const listedTemplates = [
    ...templates.filter(isInProject),
    ...templates.filter(template => isExpanded && !isInProject(template)),
  ];
  return (
    <Sheet hasRows title="Choose a form" onClose={onClose}>
      {listedTemplates.map(template => (
        <SheetRow
          key={template.id}
          opensScreen
          aria-label={template.name}
          leading={
            <OptionalIconTile icon={getDiscipline(template.discipline).icon} />
          }
          title={template.name}
          subtitle={template.description}
          onPress={() => onSelect(template)}
        />
      ))}
      {listedTemplates.length < templates.length && (
        <AddRow label="Show all forms" onPress={() => setIsExpanded(true)} />
      )}
    </Sheet>
  );
};
