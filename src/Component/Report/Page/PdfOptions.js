import { Card } from '../../../Control/Card';
import { CheckRow } from '../../../Control/CheckRow';
import { FieldFrame } from '../../../Control/FieldFrame';
import { OptionButtons } from '../../../Control/OptionButtons';
import { SelectField } from '../../../Control/SelectField';
import { TextField } from '../../../Control/TextField';

const MAX_TITLE_LENGTH = 200;
const PHOTO_COUNT_OPTIONS = [2, 4, 6].map(value => ({
  value,
  label: String(value),
}));

/** onChange receives the changed keys of options. */
export const PdfOptions = ({ options, defaultTitle, profiles, onChange }) => (
  <Card>
    <TextField
      label="Title"
      value={options.title}
      placeholder={defaultTitle}
      maxLength={MAX_TITLE_LENGTH}
      autoCapitalize="words"
      onChangeText={title => onChange({ title })}
    />
    <SelectField
      label="Branding"
      options={profiles.map(profile => ({
        value: profile.id,
        label: profile.name,
      }))}
      value={options.brandingProfileId}
      onChange={brandingProfileId => onChange({ brandingProfileId })}
    />
    <FieldFrame label="Photos per page">
      <OptionButtons
        label="Photos per page"
        options={PHOTO_COUNT_OPTIONS}
        value={options.photosPerPage}
        onChange={photosPerPage => onChange({ photosPerPage })}
      />
    </FieldFrame>
    <CheckRow
      label="Site map"
      description="Points, boundaries and the project’s layers"
      isChecked={options.includesSiteMap}
      onChange={includesSiteMap => onChange({ includesSiteMap })}
    />
  </Card>
);
