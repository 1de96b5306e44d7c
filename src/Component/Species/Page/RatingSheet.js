import { useState } from 'react';
import { Button } from '../../../Control/Button';
import { Sheet, useCloseSheet } from '../../../Control/Sheet';
import { TextField } from '../../../Control/TextField';
import { isEmptyValue } from '../../../Domain/Form/values';
import {
  buildRatingChange,
  getListedStatus,
} from '../../../Domain/Species/ratings';
import { findRegion } from '../../../Domain/Wetland/regions';
import { RatingField } from './RatingField';

const RatingForm = ({ entry, region, onSave }) => {
  const closeSheet = useCloseSheet();
  const [status, setStatus] = useState(entry.indicatorStatus);
  const [remark, setRemark] = useState(entry.statusRemark ?? '');
  const [wasSaveAttempted, setWasSaveAttempted] = useState(false);
  const listedStatus = getListedStatus(entry);
  const isOverride = Boolean(listedStatus) && status !== listedStatus;
  const lacksRemark = isOverride && isEmptyValue(remark);

  const handleSave = () => {
    setWasSaveAttempted(true);
    if (status && !lacksRemark) {
      closeSheet(() =>
        onSave(buildRatingChange(entry, { status, remark, region })),
      );
    }
  };

  return (
    <>
      <RatingField
        value={status}
        help={`The plant list has ${listedStatus ?? 'no rating'} for ${
          findRegion(region).name
        }.`}
        isMissing={wasSaveAttempted && !status}
        onChange={setStatus}
      />
      {status !== listedStatus && (
        <TextField
          label="Remark"
          help="Say why. The report prints this with the vegetation."
          isRequired={isOverride}
          value={remark}
          error={
            wasSaveAttempted && lacksRemark && 'An override needs a remark'
          }
          onChangeText={setRemark}
        />
      )}
      <Button label="Save rating" onPress={handleSave} />
    </>
  );
};

/** Sets or overrides entry's rating. onSave receives the changed keys. */
export const RatingSheet = ({ onClose, ...formProps }) => (
  <Sheet title="Wetland indicator status" onClose={onClose}>
    <RatingForm {...formProps} />
  </Sheet>
);
