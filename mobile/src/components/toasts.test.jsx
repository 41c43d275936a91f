import { act, renderHook, screen, waitFor } from '@testing-library/react-native';
import Toast from 'react-native-toast-message';
import { renderDemoApp } from '../../test/renderApp';
import { hideToast, showToast } from './toasts';
import { useToastInset, useToastInsetLayout } from './useToastInset';

function mountView(layer, height) {
  const view = renderHook(() => useToastInsetLayout(layer));
  act(() => view.result.current({ nativeEvent: { layout: { height } } }));
  return view;
}

it('keeps a toast above stacked bars, or above the sheet that covers them', () => {
  const { result } = renderHook(useToastInset);
  mountView('bar', 80);
  mountView('bar', 60);
  const sheet = mountView('sheet', 300);
  expect(result.current).toBe(300);
  sheet.unmount();
  expect(result.current).toBe(140);
});

it('lets taps through until a toast has slid in', async () => {
  await renderDemoApp();
  act(() => showToast('Task added'));
  expect(screen.getByTestId('toast')).toHaveStyle({ pointerEvents: 'none' });
  await waitFor(() => expect(screen.getByTestId('toast')).toHaveStyle({ pointerEvents: 'auto' }));
});

it('hides a named toast, but not the one that replaced it', () => {
  const hideSpy = jest.spyOn(Toast, 'hide');
  showToast('Not saved yet', { id: 'invalidRecord' });
  hideToast('invalidRecord');
  expect(hideSpy).toHaveBeenCalledTimes(1);
  showToast('Report saved');
  hideToast('invalidRecord');
  expect(hideSpy).toHaveBeenCalledTimes(1);
});
