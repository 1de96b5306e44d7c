import {
  brandingProfileTable,
  selectBrandingProfiles,
} from '../Database/brandingProfileTable';
import { addImage } from './ImageController';

export const listBrandingProfiles = ({ database, user }) =>
  selectBrandingProfiles(database, user.orgId);

/** Returns { mediaId, isDenied }. mediaId is null unless the user chose an image. */
export const pickLogo = async session => {
  const {
    files: [file],
    isDenied,
  } = await session.device.imagePicker.pickImages({ maxCount: 1 });
  const media = file && (await addImage(session, { kind: 'logo', file }));
  return { mediaId: media?.mediaId ?? null, isDenied };
};

/** Applies changes to the profile with id, or creates it. */
export const saveBrandingProfile = ({ database }, { id, ...changes }) =>
  database.transact(async transaction => {
    const [stored] = await brandingProfileTable.selectByIds(transaction, [id]);
    return brandingProfileTable.saveEdit(transaction, {
      ...stored,
      deleted: false,
      ...changes,
      id,
    });
  });
