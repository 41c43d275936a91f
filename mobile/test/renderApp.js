import { configure, fireEvent, render, screen } from '@testing-library/react-native';
import { createFakePhoneServices } from '../../test/fakes/phoneServices';
import App from '../App';

configure({ asyncUtilTimeout: 10_000 });

/** Renders the whole app on fake services and fake timers, taps "Try demo" and returns the services. */
export async function renderDemoApp(serviceOverrides) {
  jest.useFakeTimers();
  const services = createFakePhoneServices(serviceOverrides);
  render(<App services={services} />);
  fireEvent.press(await screen.findByRole('button', { name: 'Try demo' }));
  await screen.findByText('What would you like to know?');
  return services;
}
