import { selectMembers } from '../Database/memberTable';

export const listMembers = ({ database }) => selectMembers(database);
