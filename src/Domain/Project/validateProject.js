/** Returns an error message for each invalid key of the project editor's fields. */
export const validateProject = ({ name, discipline, state }) => ({
  ...(name.trim() === '' && { name: 'Name is required' }),
  ...(!discipline && { discipline: 'Discipline is required' }),
  ...(!state && { state: 'State is required' }),
});
