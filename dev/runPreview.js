import { AppRegistry } from 'react-native';
import { App } from '../App';
import { name as appName } from '../app.json';
import { CONDITION_CONTROLS, getConditions, setConditions } from './conditions';
import { waitForStorage } from './standIns/sqlite';

const createControl = (name, value) => {
  const isSwitch = typeof value === 'boolean';
  const input = document.createElement('input');
  Object.assign(
    input,
    isSwitch
      ? { type: 'checkbox', checked: value }
      : { type: 'number', step: 'any', value },
  );
  input.onchange = () =>
    setConditions({ [name]: isSwitch ? input.checked : Number(input.value) });
  const label = document.createElement('label');
  label.append(CONDITION_CONTROLS[name].label, input);
  return label;
};

/** Shows the panel beside this same page in a phone-sized frame, which contains its modals too. */
const showFramedPreview = (root, panel) => {
  root.replaceWith(
    Object.assign(document.createElement('iframe'), {
      src: location.href,
      title: 'Tussock',
    }),
  );
  panel.append(
    ...Object.entries(getConditions()).map(([name, value]) =>
      createControl(name, value),
    ),
  );
};

export const runPreview = createDevice => {
  const root = document.getElementById('root');
  const panel = document.getElementById('panel');
  if (panel.checkVisibility()) {
    showFramedPreview(root, panel);
    return;
  }
  Object.assign(window, { setConditions, waitForStorage });
  const device = createDevice();
  const PreviewApp = () => <App device={device} />;
  AppRegistry.registerComponent(appName, () => PreviewApp);
  AppRegistry.runApplication(appName, { rootTag: root });
};
