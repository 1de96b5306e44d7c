import uuid from 'react-native-uuid';

export const createId = () => uuid.v4();
