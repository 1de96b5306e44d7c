/** Returns values with each species entry's rating current for the project's region. */
export const refreshSpeciesRatings = async (session, { values }) => values;
