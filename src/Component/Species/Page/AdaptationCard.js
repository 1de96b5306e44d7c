import { useState } from 'react';
import { RowCard } from '../../../Control/Card';
import { CheckRow } from '../../../Control/CheckRow';
import { ListRow } from '../../../Control/ListRow';
import { PromptSheet } from '../../../Control/PromptSheet';

/** Records a FACU species' morphological adaptations. onChange receives the remark, or null. */
export const AdaptationCard = ({ remark, isEditable, onChange }) => {
  const [isEditing, setIsEditing] = useState(false);
  if (!isEditable && !remark) {
    return null;
  }
  return (
    <>
      <RowCard>
        {isEditable && (
          <CheckRow
            isInset
            label="Morphological adaptations"
            description="Seen on more than half of its individuals here, and not in nearby upland. If the other tests fail, they run again with this species as FAC."
            isChecked={Boolean(remark)}
            onChange={isChecked =>
              isChecked ? setIsEditing(true) : onChange(null)
            }
          />
        )}
        {Boolean(remark) && (
          <ListRow
            icon="text-box-outline"
            title="Adaptations observed"
            subtitle={remark}
            onPress={isEditable ? () => setIsEditing(true) : undefined}
          />
        )}
      </RowCard>
      {isEditing && (
        <PromptSheet
          multiline
          title="Morphological adaptations"
          label="Remark"
          help="Name them, such as buttressed trunks or shallow roots, and the share of individuals that have them."
          initialValue={remark ?? ''}
          confirmLabel="Save adaptations"
          onConfirm={onChange}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
};
