import { SURVEY_STATUSES } from '../../../Domain/Survey/statuses';
import { useColors } from '../../../Themes/theme';
import { formatCount } from '../../../Utils/format';
import { MapSymbol } from './MapSymbol';

const SIZES = { marker: 19, selected: 27, cluster: 34, largeCluster: 44 };

// A draft's badge text is too near the green of an approved survey to tell two dots apart.
const STATUS_COLORS = {
  draft: 'inputBorder',
  submitted: 'infoText',
  returned: 'errorText',
  approved: 'successText',
};

export const getStatusColor = (colors, status) => colors[STATUS_COLORS[status]];

const abbreviateCount = count =>
  count < 1000 ? String(count) : `${Number((count / 1000).toPrecision(2))}k`;

/** A scene's symbols: survey markers in the color of their status, and clusters with their count. */
export const Markers = ({ symbols, selectedId, onActivate }) => {
  const colors = useColors();

  const describeSymbol = ({ marker, count }) =>
    marker
      ? {
          size: marker.id === selectedId ? SIZES.selected : SIZES.marker,
          color: getStatusColor(colors, marker.status),
          isSquare: Boolean(marker.boundary),
          label: `${marker.name}, ${SURVEY_STATUSES[marker.status].label}`,
        }
      : {
          size: count < 100 ? SIZES.cluster : SIZES.largeCluster,
          color: colors.text,
          text: abbreviateCount(count),
          textColor: 'surface',
          label: formatCount(count, 'point'),
        };

  return symbols.map(symbol => (
    <MapSymbol
      key={symbol.key}
      point={symbol}
      {...describeSymbol(symbol)}
      onActivate={onActivate && (() => onActivate(symbol))}
    />
  ));
};
