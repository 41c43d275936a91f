import { configure, fireEvent, render, screen } from '@testing-library/react-native';
import initSqlJs from 'sql.js';
import { createFakePhoneServices } from '../../test/fakes/phoneServices';
import App from '../App';

configure({ asyncUtilTimeout: 10_000 });

/** Renders the whole app on fake services and fake timers, taps "Try demo" and returns the services. */
export async function renderDemoApp(serviceOverrides) {
  // SQLite compiles in real time, which the fake timeout of the first query would not wait for.
  await initSqlJs();
  jest.useFakeTimers();
  const services = createFakePhoneServices(serviceOverrides);
  render(<App services={services} />);
  fireEvent.press(await screen.findByRole('button', { name: 'Try demo' }));
  await screen.findByText('What would you like to know?');
  return services;
}
