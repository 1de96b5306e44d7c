import { useState } from 'react';
import { Badge } from '../../../Control/Badge';
import { RowCard } from '../../../Control/Card';
import { CheckRow } from '../../../Control/CheckRow';
import { AddRow } from '../../../Control/ListRow';
import { SectionLabel } from '../../../Control/SectionLabel';
import { getDiscipline } from '../../../Domain/Project/disciplines';
import { setIncluded } from '../../../Utils/collections';

/** Lists the discipline's forms and the chosen ones, and the rest of the library on request. */
export const TemplateChecklist = ({
  templates,
  discipline,
  templateIds,
  onChange,
}) => {
  const [isExpanded, setIsExpanded] = useState(false);
  const isSuggested = template => template.discipline === discipline;
  const isChosen = template => templateIds.includes(template.familyId);
  const listedTemplates = [
    ...templates.filter(isSuggested),
    ...templates.filter(
      template => !isSuggested(template) && (isExpanded || isChosen(template)),
    ),
  ];
  return (
    <>
      <SectionLabel>Forms</SectionLabel>
      <RowCard>
        {listedTemplates.map(template => (
          <CheckRow
            key={template.familyId}
            isInset
            label={template.name}
            description={getDiscipline(template.discipline).label}
            isChecked={isChosen(template)}
            trailing={
              isSuggested(template) && (
                <Badge tone="success" label="Suggested" />
              )
            }
            onChange={isChecked =>
              onChange(setIncluded(templateIds, template.familyId, isChecked))
            }
          />
        ))}
        {listedTemplates.length < templates.length && (
          <AddRow label="Show all forms" onPress={() => setIsExpanded(true)} />
        )}
      </RowCard>
    </>
  );
};
