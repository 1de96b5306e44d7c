import { useRef, useState } from 'react';
import { Button } from '../../../Control/Button';
import { Sheet, useCloseSheet } from '../../../Control/Sheet';
import { toPoint } from '../../../Domain/Position/fixes';
import { getCurrentFix } from '../../../Domain/Position/status';
import { useGnss } from '../../../Hooks/useGnss';
import { CoordinateForm } from './CoordinateForm';
import { GnssReadout, SourceBadge } from './GnssReadout';
import { LocationDeniedNotice } from './PermissionNotice';
import { RecordControls } from './RecordControls';

const PointEntry = ({
  gnss,
  isManual,
  onChangeIsManual,
  onSave,
  ...draftProps
}) => {
  const closeSheet = useCloseSheet();
  const isSavedRef = useRef(false);
  const isDenied = gnss.status === 'denied';

  // The buttons stay pressable while the sheet slides away.
  const saveFix = fix => {
    if (!isSavedRef.current) {
      isSavedRef.current = true;
      onSave(toPoint(fix));
    }
    closeSheet();
  };

  return isManual ? (
    <>
      {isDenied && <LocationDeniedNotice />}
      <CoordinateForm {...draftProps} onSave={saveFix} />
      {!isDenied && (
        <Button
          variant="text"
          label="Use my position"
          onPress={() => onChangeIsManual(false)}
        />
      )}
    </>
  ) : (
    <>
      <GnssReadout gnss={gnss} />
      <RecordControls
        currentFix={getCurrentFix(gnss)}
        onRecord={saveFix}
        onEnterManually={() => onChangeIsManual(true)}
      />
    </>
  );
};

/** The GNSS panel of a point field. Without the location permission it opens on manual entry. */
export const PointSheet = ({ title, onClose, ...entryProps }) => {
  const [prefersManual, setPrefersManual] = useState(false);
  const gnss = useGnss(!prefersManual);
  const isManual = prefersManual || gnss.status === 'denied';
  return (
    <Sheet
      title={title}
      titleAccessory={!isManual && <SourceBadge fix={gnss.fix} />}
      onClose={onClose}
    >
      <PointEntry
        {...entryProps}
        gnss={gnss}
        isManual={isManual}
        onChangeIsManual={setPrefersManual}
      />
    </Sheet>
  );
};
