export const SURVEY_STATUSES = {
  draft: { label: 'Draft', tone: 'neutral' },
  submitted: { label: 'Submitted', tone: 'info' },
  returned: { label: 'Returned', tone: 'error' },
  approved: { label: 'Approved', tone: 'success', icon: 'lock-outline' },
};
