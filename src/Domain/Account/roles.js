export const ROLE_LABELS = {
  technician: 'Field technician',
  manager: 'Project manager',
  admin: 'Admin',
};

export const canManage = user =>
  user.role === 'manager' || user.role === 'admin';

export const isAdmin = user => user.role === 'admin';
