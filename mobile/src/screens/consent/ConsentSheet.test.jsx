import { fireEvent, screen } from '@testing-library/react-native';
import { renderDemoApp } from '../../../test/renderApp';

function listAccessibleAncestors(element) {
  const ancestors = [];
  for (let node = element.parent; node; node = node.parent) {
    if (typeof node.type === 'string' && node.props.accessible) ancestors.push(node.type);
  }
  return ancestors;
}

async function openConsentSheet() {
  await renderDemoApp();
  fireEvent.changeText(screen.getByLabelText('Message'), 'Revenue by region?');
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
  return screen.findAllByRole('button', { name: /^(Allow|Decline): / });
}

it('lets a screen reader reach Allow and Decline of all four categories', async () => {
  const buttons = await openConsentSheet();
  expect(buttons).toHaveLength(8);
  expect(buttons.flatMap(listAccessibleAncestors)).toEqual([]);
});

it('answers with a table after Allow', async () => {
  await openConsentSheet();
  fireEvent.press(screen.getByRole('button', { name: 'Allow: Sales data excerpts' }));
  expect(await screen.findByText('Demo data')).toBeOnTheScreen();
  expect(screen.getByLabelText('Bar chart: Revenue')).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
});

it.each(['Decline: Sales data excerpts', 'Close'])('keeps the typed text and sends nothing after %s', async (name) => {
  await openConsentSheet();
  fireEvent.press(screen.getByRole('button', { name }));
  expect(await screen.findByText(/^Nothing was sent/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Revenue by region?');
  expect(screen.queryByTestId('user-message')).toBeNull();
});
