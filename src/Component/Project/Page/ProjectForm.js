import { useRef, useState } from 'react';
import { Button } from '../../../Control/Button';
import { Card } from '../../../Control/Card';
import { Footer } from '../../../Control/Footer';
import { FormScrollView } from '../../../Control/FormScrollView';
import { SelectField } from '../../../Control/SelectField';
import { TextField } from '../../../Control/TextField';
import { DISCIPLINE_OPTIONS } from '../../../Domain/Project/disciplines';
import { STATE_OPTIONS } from '../../../Domain/Project/states';
import { validateProject } from '../../../Domain/Project/validateProject';
import { WETLAND_REGIONS } from '../../../Domain/Wetland/regions';
import { useCommand } from '../../../Hooks/useCommand';
import { useUser } from '../../../Hooks/useUser';
import { projectEndpoints } from '../../../Redux/Endpoints/projectEndpoints';
import { LeaveGuard } from '../../Shared/LeaveGuard';
import { MemberChecklist } from './MemberChecklist';
import { TemplateChecklist } from './TemplateChecklist';

const MAX_NAME_LENGTH = 200;
const NO_REGION = 'none';
const REGION_OPTIONS = [
  { value: NO_REGION, label: 'Not set' },
  ...WETLAND_REGIONS.map(region => ({
    value: region.number,
    label: region.name,
  })),
];
const BLANK_PROJECT = {
  name: '',
  client: '',
  discipline: null,
  state: null,
  wetlandRegion: null,
};

export const ProjectForm = ({ project, templates, onSaved }) => {
  const user = useUser();
  const scrollRef = useRef(null);
  const [saveProject, isSaving] = useCommand(
    project ? projectEndpoints.updateProject : projectEndpoints.createProject,
  );
  // Only changed keys are saved, so that another manager's edit of the rest survives.
  const [changes, setChanges] = useState({});
  const [wasSaveAttempted, setWasSaveAttempted] = useState(false);

  const suggestedIds = templates
    .filter(template => template.discipline === changes.discipline)
    .map(template => template.familyId);
  const fields = {
    ...(project ?? {
      ...BLANK_PROJECT,
      memberIds: [user.id],
      templateIds: suggestedIds,
    }),
    ...changes,
  };
  const errors = validateProject(fields);
  const shownErrors = wasSaveAttempted ? errors : {};
  const createSetter = key => value =>
    setChanges(current => ({ ...current, [key]: value }));

  const handleSave = () => {
    setWasSaveAttempted(true);
    if (Object.keys(errors).length > 0) {
      scrollRef.current.scrollTo({ y: 0 });
      return;
    }
    saveProject(project ? { id: project.id, ...changes } : fields, onSaved);
  };

  return (
    <>
      <FormScrollView ref={scrollRef}>
        <Card>
          <TextField
            isRequired
            label="Name"
            value={fields.name}
            error={shownErrors.name}
            maxLength={MAX_NAME_LENGTH}
            autoCapitalize="words"
            onChangeText={createSetter('name')}
          />
          <TextField
            label="Client"
            value={fields.client}
            maxLength={MAX_NAME_LENGTH}
            autoCapitalize="words"
            onChangeText={createSetter('client')}
          />
          <SelectField
            isRequired
            label="Discipline"
            options={DISCIPLINE_OPTIONS}
            value={fields.discipline}
            error={shownErrors.discipline}
            onChange={createSetter('discipline')}
          />
          <SelectField
            isRequired
            label="State"
            options={STATE_OPTIONS}
            value={fields.state}
            error={shownErrors.state}
            onChange={createSetter('state')}
          />
          <SelectField
            label="Wetland region"
            help="Sets plant ratings and the Corps data sheet."
            options={REGION_OPTIONS}
            value={fields.wetlandRegion ?? NO_REGION}
            onChange={value =>
              createSetter('wetlandRegion')(value === NO_REGION ? null : value)
            }
          />
        </Card>
        <MemberChecklist
          memberIds={fields.memberIds}
          onChange={createSetter('memberIds')}
        />
        <TemplateChecklist
          templates={templates}
          discipline={fields.discipline}
          templateIds={fields.templateIds}
          onChange={createSetter('templateIds')}
        />
      </FormScrollView>
      <Footer>
        <Button label="Save project" isBusy={isSaving} onPress={handleSave} />
      </Footer>
      <LeaveGuard isActive={Object.keys(changes).length > 0} />
    </>
  );
};
