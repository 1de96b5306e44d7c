import { useNavigation } from '@react-navigation/native';
import { Badge } from '../../../Control/Badge';
import { ListRow } from '../../../Control/ListRow';
import { isAdmin } from '../../../Domain/Account/roles';
import { describePlantList } from '../../../Domain/Species/plantLists';
import { useScreenQuery } from '../../../Hooks/useScreenQuery';
import { useUser } from '../../../Hooks/useUser';
import { plantListEndpoints } from '../../../Redux/Endpoints/plantListEndpoints';

export const PlantListRow = () => {
  const navigation = useNavigation();
  const user = useUser();
  const { data: status } = useScreenQuery(
    plantListEndpoints.getPlantListStatus,
  );
  return (
    <ListRow
      icon="sprout-outline"
      title="Plant list"
      subtitle={status?.plantLists.map(describePlantList).join('\n')}
      trailing={
        status?.needsImport && isAdmin(user) ? (
          <Badge tone="warning" label="Import" />
        ) : undefined
      }
      onPress={() => navigation.navigate('PlantList')}
    />
  );
};
