import { useMemo, useState } from 'react';
import { Notice } from '../../../Control/Notice';
import { describeCrossing, findCrossings } from '../../../Domain/Map/boundary';
import { calculatePositionBounds } from '../../../Domain/Map/bounds';
import { locatePosition, unprojectPosition } from '../../../Domain/Map/camera';
import { findNearestSymbol } from '../../../Domain/Map/scene';
import { toPosition } from '../../../Domain/Position/fixes';
import {
  getCurrentFix,
  listGnssWarnings,
} from '../../../Domain/Position/status';
import { useGnss } from '../../../Hooks/useGnss';
import { GnssStatusSheet } from '../../Capture/Page/GnssStatusSheet';
import { useMapCamera } from '../useMapCamera';
import { useMapContent } from '../useMapContent';
import { BoundaryShape } from '../View/BoundaryShape';
import { Crosshair } from '../View/Crosshair';
import { MapControls } from '../View/MapControls';
import { MapView } from '../View/MapView';
import { Markers } from '../View/Markers';
import { BoundaryFooter } from './BoundaryFooter';
import { LayerNotice } from './LayerNotice';

// The padding is even, so that the map opens with the crosshair on the user's position.
const FIT_OPTIONS = {
  padding: { top: 88, right: 76, bottom: 88, left: 76 },
  maxZoom: 19,
};
// Eight decimals of a degree are about 1 mm.
const COORDINATE_DECIMALS = 8;

const toCrosshairPosition = camera => {
  const { lat, lon } = unprojectPosition(camera);
  return {
    lat: Number(lat.toFixed(COORDINATE_DECIMALS)),
    lon: Number(lon.toFixed(COORDINATE_DECIMALS)),
    accuracyM: null,
    source: 'manual',
    datum: 'WGS84',
  };
};

/** Returns the bounds of the first flags or fix there are, so that later ones do not move the map. */
const useStartBounds = (flags, fix) => {
  const [bounds, setBounds] = useState(() => calculatePositionBounds(flags));
  if (!bounds && fix) {
    setBounds(calculatePositionBounds([fix]));
  }
  return bounds;
};

/** The map and the footer on which editor's flags are placed, over the project's other surveys. */
export const BoundaryMap = ({
  editor,
  records,
  surveyId,
  stateCode,
  isReadOnly,
}) => {
  const { boundary, flags, selectedIndex } = editor;
  const gnss = useGnss();
  const [isGnssSheetOpen, setIsGnssSheetOpen] = useState(false);
  const markers = useMemo(
    () =>
      records.markers.filter(
        marker => marker.surveyId !== surveyId || !marker.boundary,
      ),
    [records.markers, surveyId],
  );
  const content = useMapContent({ markers, layers: records.layers }, stateCode);
  const map = useMapCamera(
    useStartBounds(flags, gnss.fix) ?? content.bounds,
    FIT_OPTIONS,
  );
  const hasCrossing = useMemo(
    () => boundary !== null && findCrossings(boundary).length > 0,
    [boundary],
  );
  const placeFlag =
    selectedIndex >= 0 ? editor.moveSelectedFlag : editor.addFlag;

  const placeAtFix = () => {
    const fix = getCurrentFix(gnss);
    if (fix) {
      placeFlag(toPosition(fix));
      map.centerPosition(fix);
    } else {
      setIsGnssSheetOpen(true);
    }
  };

  const selectFlag = flag => {
    editor.selectFlag(flag);
    if (flag) {
      map.centerPosition(flag);
    }
  };

  const handleTap = screenPoint => {
    const symbols = flags.map(flag => ({
      flag,
      ...locatePosition(map.viewport, flag),
    }));
    selectFlag(findNearestSymbol(symbols, screenPoint)?.flag);
  };

  const renderSymbols = ({ viewport, symbols }) => (
    <>
      <Markers symbols={symbols} />
      {boundary && (
        <BoundaryShape
          viewport={viewport}
          boundary={boundary}
          selectedIndex={selectedIndex}
          onActivateFlag={selectFlag}
        />
      )}
    </>
  );

  // A second warning would cover the crosshair on a small phone.
  const [warning] = [
    ...(isReadOnly ? [] : listGnssWarnings(gnss)),
    ...(hasCrossing ? [describeCrossing(editor.shape)] : []),
  ];
  const notice = (
    <>
      {warning && <Notice tone="warning" message={warning} />}
      <LayerNotice content={content} viewport={map.viewport} />
    </>
  );

  return (
    <>
      <MapView
        map={map}
        content={content}
        gnss={gnss}
        renderSymbols={renderSymbols}
        onTap={handleTap}
      >
        {!isReadOnly && <Crosshair />}
        <MapControls
          map={map}
          gnss={gnss}
          fitLabel={boundary ? 'Fit to flags' : 'Fit to project'}
          notice={notice}
          onFit={() =>
            map.fitBounds(calculatePositionBounds(flags) ?? content.bounds)
          }
        />
      </MapView>
      <BoundaryFooter
        editor={editor}
        isReadOnly={isReadOnly}
        onUseCrosshair={() => placeFlag(toCrosshairPosition(map.readCamera()))}
        onUseFix={placeAtFix}
      />
      {isGnssSheetOpen && (
        <GnssStatusSheet
          gnss={gnss}
          onClose={() => setIsGnssSheetOpen(false)}
        />
      )}
    </>
  );
};
