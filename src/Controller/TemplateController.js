import {
  selectLatestTemplates,
  templateTable,
} from '../Database/templateTable';
import { UserError } from '../Utils/errors';

/** Returns a summary of the latest version of each template. */
export const listTemplates = ({ database }) => selectLatestTemplates(database);

export const requireTemplate = async (executor, templateId) => {
  const template = await templateTable.findRecord(executor, templateId);
  if (!template) {
    throw new UserError(
      'This form has not reached this phone yet. Sync, then try again.',
    );
  }
  return template;
};
