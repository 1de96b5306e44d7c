import { configure } from '@testing-library/react-native';

// A screen's modules load, and on a cold cache compile, when it first opens.
configure({ asyncUtilTimeout: 10000 });
