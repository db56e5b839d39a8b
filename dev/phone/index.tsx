import 'react-native-get-random-values';

import {AppRegistry} from 'react-native';

import {createDeviceServices} from 'services/device';

import App from '../../App';
import {name} from '../../app.json';
import {createLocalBilling} from '../localBilling';

const device = createDeviceServices();
const services = {...device, billing: createLocalBilling(device.storage)};

AppRegistry.registerComponent(name, () => () => <App services={services} />);
