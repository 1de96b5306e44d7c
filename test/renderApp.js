import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../App';

/** Launches the whole app on device. Launching it again on the same device is a relaunch. */
export const renderApp = async device => {
  const view = render(<App device={device} />);
  await act(async () => {});
  return view;
};

export const pressByRole = async (role, name) => {
  const element = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(element));
};

export const pressButton = name => pressByRole('button', name);

export const enterText = async (label, text) => {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
};

export const chooseOption = async (label, optionLabel) => {
  fireEvent.press(await screen.findByLabelText(label));
  const option = await screen.findByLabelText(optionLabel);
  await act(async () => fireEvent.press(option));
};

/** Launches the app as user on a new phone, opens the org's project, and returns the phone. */
export const renderProject = async (org, user) => {
  const device = await org.createPhone(user);
  await renderApp(device);
  await pressButton(new RegExp(org.project.name));
  return device;
};

/** Adds survey to the org, opens it as user, and returns the phone. */
export const renderSurvey = async (org, user, survey) => {
  org.addRecords(survey);
  const device = await renderProject(org, user);
  await pressButton(new RegExp(survey.name));
  await screen.findByRole('button', { name: 'Survey menu' });
  return device;
};
