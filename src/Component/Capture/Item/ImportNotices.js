import { Notice } from '../../../Control/Notice';
import { LibraryDeniedNotice } from '../Page/PermissionNotice';

/** Takes the result of useLibraryImport. */
export const ImportNotices = ({ errors, isDenied }) => (
  <>
    {errors.length > 0 && <Notice tone="error" message={errors.join('\n')} />}
    {isDenied && <LibraryDeniedNotice />}
  </>
);
