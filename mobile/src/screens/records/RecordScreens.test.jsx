import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderDemoApp } from '../../../test/renderApp';

async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

const typeText = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

it('files an offer from the form and hands its text to the share sheet', async () => {
  const shareText = jest.fn(async () => {});
  await renderDemoApp({ sharing: { shareText } });
  fireEvent.press(await screen.findByRole('tab', { name: 'Dashboard' }));
  await pressButton('Records');
  await pressButton('New record');
  await typeText('Customer', 'Tarnwick Garage');
  fireEvent.press(screen.getByRole('radio', { name: 'Offer' }));
  await pressButton('Add item');
  await typeText('Description', 'Oil filter');
  await typeText('Quantity', '20');
  await typeText('Unit price', '7.50');
  await pressButton('Save');
  fireEvent.press(await screen.findByTestId('record-row'));
  await pressButton('Share as text');

  expect(shareText).toHaveBeenCalledWith({
    title: 'Offer for Tarnwick Garage',
    text: expect.stringContaining('1. Oil filter (20 × €7.50): €150.00\n\nNet total: €150.00'),
  });
});
