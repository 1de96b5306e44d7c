import { SheetButton } from '../../../Control/ConfirmSheet';
import { Sheet } from '../../../Control/Sheet';
import { GnssReadout, SourceBadge } from './GnssReadout';

/** The GNSS panel without a Record button. gnss is the result of useGnss. */
export const GnssStatusSheet = ({ gnss, onClose }) => (
  <Sheet
    title="Position"
    titleAccessory={<SourceBadge fix={gnss.fix} />}
    onClose={onClose}
  >
    <GnssReadout gnss={gnss} />
    <SheetButton label="Done" variant="tonal" />
  </Sheet>
);
