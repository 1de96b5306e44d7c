import { skipToken } from '@reduxjs/toolkit/query';
import { useDispatch, useSelector } from 'react-redux';
import { Banner } from '../../../Control/Notice';
import { templateEndpoints } from '../../../Redux/Endpoints/templateEndpoints';
import { selectDraftSaveError } from '../../../Redux/templateDraftSlice';
import { flushDraft } from '../../../Redux/templateDraftThunks';

export const AutosaveErrorBanner = () => {
  const dispatch = useDispatch();
  const error = useSelector(selectDraftSaveError);
  return (
    error && (
      <Banner
        tone="error"
        icon="content-save-alert-outline"
        title={`${error.message}.`}
        message="Keep the builder open until it saves."
        actionLabel="Retry"
        onPress={() => dispatch(flushDraft())}
      />
    )
  );
};

/** Warns that draft does not start from its form's latest version, as when another admin saved one. */
export const OutdatedBaseBanner = ({ draft }) => {
  const { data: versions } = templateEndpoints.listTemplateVersions.useQuery(
    draft.baseTemplateId ? draft.familyId : skipToken,
  );
  return (
    versions &&
    versions[0].id !== draft.baseTemplateId && (
      <Banner
        tone="warning"
        icon="history"
        title="There is a later version."
        message="Its changes are not in this edit. Saving keeps both and makes yours the current one."
      />
    )
  );
};
