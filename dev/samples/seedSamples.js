import { connectAs } from '../../test/realServer';
import { buildSampleRecords } from './buildSampleRecords';

/** Pushes the sample projects through the API, as admin and technician, each { email, password }. */
export const seedSamples = async (apiUrl, { admin, technician }) => {
  const adminApi = await connectAs(apiUrl, admin);
  if ((await adminApi.listRecords('project')).length > 0) {
    return;
  }
  const technicianApi = await connectAs(apiUrl, technician);
  const { projects, fieldRecords, reviews } = buildSampleRecords({
    templates: await adminApi.listRecords('template'),
    technician: technicianApi.user,
    memberIds: (await adminApi.listRecords('member')).map(member => member.id),
  });
  await adminApi.pushRecords(projects);
  await technicianApi.pushRecords(fieldRecords);
  await adminApi.pushRecords(reviews);
};
