import { useNavigation } from '@react-navigation/native';
import { Banner } from '../../../Control/Notice';
import { useScreenQuery } from '../../../Hooks/useScreenQuery';
import { plantListEndpoints } from '../../../Redux/Endpoints/plantListEndpoints';

/** Asks an admin to import the full plant list while the organization has only the starter list. */
export const PlantListPrompt = () => {
  const navigation = useNavigation();
  const { data: status } = useScreenQuery(
    plantListEndpoints.getPlantListStatus,
  );
  return status?.needsImport ? (
    <Banner
      icon="sprout-outline"
      message="Crews have only the starter plant list."
      actionLabel="Import"
      onPress={() => navigation.navigate('PlantList')}
    />
  ) : null;
};
