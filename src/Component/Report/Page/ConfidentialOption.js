import { Card } from '../../../Control/Card';
import { CheckRow } from '../../../Control/CheckRow';
import { Notice } from '../../../Control/Notice';

export const ConfidentialOption = ({ isIncluded, onChange }) => (
  <Card>
    <CheckRow
      label="Include confidential locations"
      description="Coordinates, maps and photo positions of protected sites. Captions and remarks always appear as written."
      isChecked={isIncluded}
      onChange={onChange}
    />
    {isIncluded && (
      <Notice
        tone="warning"
        icon="shield-lock-outline"
        message="The file will be marked confidential. Send it only to people who may know these locations."
      />
    )}
  </Card>
);
