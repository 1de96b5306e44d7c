import { QueryView } from '../../../Control/QueryView';
import { useMapRecords } from '../useMapContent';
import { ProjectMap } from './ProjectMap';

export const MapTab = ({ project }) => (
  <QueryView query={useMapRecords(project.id)}>
    {records => <ProjectMap project={project} records={records} />}
  </QueryView>
);
