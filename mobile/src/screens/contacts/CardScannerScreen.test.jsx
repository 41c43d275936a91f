import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeCameraServices } from '../../../../test/fakes/cameraServices';
import { renderDemoApp } from '../../../test/renderApp';

async function pressButton(name) {
  const button = await screen.findByRole('button', { name, disabled: false });
  await act(async () => fireEvent.press(button));
}

async function openScanner(cameraFields) {
  const services = await renderDemoApp();
  Object.assign(services.camera, cameraFields);
  fireEvent.press(screen.getByRole('tab', { name: 'Dashboard' }));
  await pressButton('Scan card');
  return services;
}

it('opens the form with Retry and deletes the photo while the recognition model is missing', async () => {
  const textBlocks = ['Ilka Roos\nEinkäuferin', 'Talwerk AG\nMobil 0171 3920042'];
  const { camera } = await openScanner({ isModelDownloaded: false, textBlocks });
  fireEvent.press(await screen.findByRole('switch', { name: 'Torch' }));
  expect(camera.viewProps.enableTorch).toBe(true);
  await pressButton('Take photo');
  await screen.findByText(/The card could not be read/);
  expect(camera.photoUris.size).toBe(0);

  fireEvent.changeText(screen.getByLabelText('Role'), 'Head of Purchasing');
  camera.isModelDownloaded = true;
  await pressButton('Try again');
  await pressButton('Take photo');
  await screen.findByDisplayValue('Ilka Roos');
  expect(screen.getByLabelText('Phone')).toHaveDisplayValue('+49 171 3920042');
  expect(screen.getByLabelText('Role')).toHaveDisplayValue('Head of Purchasing');
  expect(screen.getByRole('button', { name: 'Einkäuferin' })).toBeOnTheScreen();
  expect(camera.photoUris.size).toBe(0);
});

it('keeps typed text when the user returns from the settings with camera access', async () => {
  const { camera, appState } = await openScanner({ permission: { isGranted: false, wasAsked: true } });
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Ilka Roos');
  camera.permission = { isGranted: true, wasAsked: true };
  await act(async () => appState.emit('active'));
  expect(screen.queryByRole('button', { name: 'Open settings' })).toBeNull();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Ilka Roos');
});

it('deletes the photos of an interrupted scan at launch', async () => {
  const services = createFakeCameraServices();
  ['Camera', 'ImageManipulator'].forEach(services.camera.writePhoto);
  await renderDemoApp(services);
  expect(services.camera.photoUris.size).toBe(0);
});
