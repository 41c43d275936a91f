import { registerRootComponent } from 'expo';
import App from '../mobile/App';
import DevelopmentFrame from './panel/DevelopmentFrame';
import SingleTabGuard from './panel/SingleTabGuard';
import { createBrowserServices } from './standIns/createBrowserServices';

const services = createBrowserServices();
// Playwright drives the stand-ins through this reference.
window.roadlarkServices = services;

registerRootComponent(() => (
  <DevelopmentFrame services={services}>
    <SingleTabGuard>
      <App services={services} />
    </SingleTabGuard>
  </DevelopmentFrame>
));
