export const toWarning = message => ({ severity: 'warning', message });
