export const ROLE_LABELS = {
  technician: 'Field technician',
  manager: 'Project manager',
  admin: 'Admin',
};

export const ROLE_DESCRIPTIONS = {
  technician: 'Fills in and submits surveys in their projects',
  manager: 'Also creates projects, reviews surveys and makes reports',
  admin: 'Also sees every project and manages forms, branding and the team',
};

export const canManage = user =>
  user.role === 'manager' || user.role === 'admin';

export const isAdmin = user => user.role === 'admin';

/** record is a document or a map layer. */
export const canDeleteFile = (user, record) =>
  canManage(user) || record.authorId === user.id;
