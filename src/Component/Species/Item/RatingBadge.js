import { Badge } from '../../../Control/Badge';
import { isHydrophyticStatus } from '../../../Domain/Species/indicatorStatuses';

export const getStatusLabel = status =>
  status === 'UNKNOWN' ? 'Unknown' : status;

/** A wetland indicator status: blue if hydrophytic, otherwise gray. Without one, nothing. */
export const RatingBadge = ({ status }) =>
  status ? (
    <Badge
      label={getStatusLabel(status)}
      tone={isHydrophyticStatus(status) ? 'info' : 'neutral'}
    />
  ) : null;
