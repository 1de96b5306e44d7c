import { Badge } from '../../../Control/Badge';
import { OptionalIconTile } from '../../../Control/IconTile';
import { ListRow } from '../../../Control/ListRow';
import { getDiscipline } from '../../../Domain/Project/disciplines';
import { describeVersion, getDraftName } from '../../../Domain/Template/labels';
import { formatElapsedTime, joinDetails } from '../../../Utils/format';

const renderSyncBadge = ({ syncState, syncError }) => {
  if (syncError) {
    return <Badge tone="error" icon="alert-circle-outline" label="Refused" />;
  }
  return syncState === 'local' ? (
    <Badge tone="warning" icon="cellphone" label="Local" />
  ) : undefined;
};

export const TemplateRow = ({ template, onPress }) => {
  const discipline = getDiscipline(template.discipline);
  return (
    <ListRow
      leading={
        <OptionalIconTile
          icon={discipline.icon}
          tone={template.isRetired ? 'neutral' : 'success'}
        />
      }
      title={template.name}
      subtitle={
        template.builtIn
          ? template.description
          : joinDetails(describeVersion(template), discipline.label)
      }
      trailing={renderSyncBadge(template)}
      onPress={onPress}
    />
  );
};

export const DraftRow = ({ draft, onPress }) => (
  <ListRow
    leading={<OptionalIconTile icon="pencil-outline" tone="warning" />}
    title={getDraftName(draft)}
    subtitle={`Edited ${formatElapsedTime(draft.updatedAt)}`}
    onPress={onPress}
  />
);
