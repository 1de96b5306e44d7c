import { runPreview } from './runPreview';
import { createPreviewDevice } from './standIns/createPreviewDevice';

runPreview(() =>
  createPreviewDevice({ serverUrl: document.body.dataset.apiUrl }),
);
