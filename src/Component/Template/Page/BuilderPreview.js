import { useMemo } from 'react';
import { EmptyState } from '../../../Control/EmptyState';
import { Banner } from '../../../Control/Notice';
import { listSectionFields } from '../../../Domain/Template/editSections';
import { toPreviewTemplate } from '../../../Domain/Template/previewForm';
import { formatCount } from '../../../Utils/format';
import { useDraft } from '../useDraft';
import { FormPreview } from './FormPreview';

/** The draft as the crew will see it, opened at section. */
export const BuilderPreview = ({ section }) => {
  const { draft, issues } = useDraft();
  const template = useMemo(
    () => toPreviewTemplate(draft, issues),
    [draft, issues],
  );
  const omittedCount = draft.fields.length - template.fields.length;
  return (
    <>
      {omittedCount > 0 && (
        <Banner
          tone="warning"
          message={`The preview leaves out ${formatCount(
            omittedCount,
            'field',
          )} with a problem.`}
        />
      )}
      {template.fields.length > 0 ? (
        <FormPreview
          template={template}
          initialFieldKey={listSectionFields(template, section.key)[0]?.key}
        />
      ) : (
        <EmptyState
          icon="eye-outline"
          title="Nothing to preview"
          message="Add a field, then try the form here as the crew will see it."
        />
      )}
    </>
  );
};
