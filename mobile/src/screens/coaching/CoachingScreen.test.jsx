import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderDemoApp } from '../../../test/renderApp';

async function pressControl(label) {
  const control = await screen.findByLabelText(label);
  await act(async () => {
    fireEvent.press(control);
  });
}

beforeEach(async () => {
  await renderDemoApp();
  await pressControl('Coaching');
});

it('scores a typed roleplay', async () => {
  await pressControl('Roleplay');
  await pressControl('Upset customer');
  await pressControl('Type');
  await pressControl('Allow: Audio and transcript');
  fireEvent.changeText(await screen.findByPlaceholderText('Your reply'), "I'm sorry. What went wrong?");
  await pressControl('Send');
  expect(await screen.findByText(/nine days late/)).toBeOnTheScreen();
  await pressControl('Finish');
  expect(await screen.findAllByTestId('roleplay-tip')).toHaveLength(3);
});

it('does not start live coaching when the call-audio consent is declined', async () => {
  await pressControl('Live coaching');
  await pressControl(/I have told the other party/);
  await pressControl('Start');
  await pressControl('Allow: Audio and transcript');
  await pressControl('Decline: Call audio');
  expect(screen.queryByTestId('live-status')).toBeNull();

  await pressControl('Start');
  await pressControl('Allow: Call audio');
  expect(await screen.findByTestId('live-status')).toBeOnTheScreen();
});
