import { createFakeApiAdapter } from './fakeApi';
import { runPreview } from './runPreview';
import { createPreviewDevice } from './standIns/createPreviewDevice';

runPreview(() =>
  createPreviewDevice({
    serverUrl: 'https://fake-api.invalid',
    httpAdapter: createFakeApiAdapter(),
  }),
);
