import {createRoot} from 'react-dom/client';
import {AppRegistry} from 'react-native';

import {deviceStorage} from 'services/device/storage';
import {fonts} from 'theme/tokens';

import App from '../../App';
import {name as appName} from '../../app.json';
import {seedScene} from '../demo/scene';
import {createLocalBilling} from '../localBilling';
import Panel from './Panel';
import {createBrowserServices} from './services';
import {eraseIfAsked} from './startOver';
import {makeTouchPhoneLike} from './touch';

const query = new URLSearchParams(location.search);
const billing = createLocalBilling(deviceStorage);
const services = createBrowserServices(billing);

// The router clears the address, so the choice is kept for this tab's reloads.
sessionStorage.frame = query.get('frame') ?? sessionStorage.frame;
document.body.classList.toggle('framed', sessionStorage.frame !== '0');
makeTouchPhoneLike();

await eraseIfAsked();
await Promise.all([
  seedScene(deviceStorage, billing, Object.fromEntries(query)),
  ...Object.values(fonts).map(family => document.fonts.load(`1em ${family}`)),
]);

AppRegistry.registerComponent(appName, () => () => <App services={services} />);
AppRegistry.runApplication(appName, {rootTag: document.getElementById('app')});
createRoot(document.getElementById('panel') as HTMLElement).render(
  <Panel billing={billing} />,
);
