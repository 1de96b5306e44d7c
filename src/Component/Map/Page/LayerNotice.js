import { useDispatch } from 'react-redux';
import { Notice } from '../../../Control/Notice';
import { chooseImageryRange } from '../../../Domain/Map/imageryTiles';
import { mapEndpoints } from '../../../Redux/Endpoints/mapEndpoints';

/** Says why a layer that should be on the map is not. content is from useMapContent. */
export const LayerNotice = ({
  content: { pendingLayers, imagery },
  viewport,
}) => {
  const dispatch = useDispatch();
  const failures = pendingLayers.filter(({ error }) => error);
  if (failures.length > 0) {
    const [{ layer, error }] = failures;
    return (
      <Notice
        tone="warning"
        title={
          failures.length === 1
            ? `${layer.name} is not shown.`
            : `${failures.length} layers are not shown.`
        }
        message={error.message}
        actionLabel="Retry"
        onPress={() =>
          failures.forEach(failure =>
            dispatch(
              mapEndpoints.openLayer.initiate(failure.layer, {
                subscribe: false,
              }),
            ),
          )
        }
      />
    );
  }
  if (pendingLayers.length > 0) {
    return (
      <Notice
        icon="layers-outline"
        message={`Loading ${pendingLayers[0].layer.name}…`}
      />
    );
  }
  const distantImagery = imagery.find(
    ({ levels }) => !chooseImageryRange(levels, viewport),
  );
  return distantImagery ? (
    <Notice
      icon="magnify-plus-outline"
      message={`Zoom in to see ${distantImagery.name}`}
    />
  ) : null;
};
