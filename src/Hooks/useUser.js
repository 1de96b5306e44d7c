import { useSelector } from 'react-redux';
import { selectUser } from '../Redux/sessionSlice';

/** Returns the signed-in user: { id, orgId, email, role, displayName }. */
export const useUser = () => useSelector(selectUser);
