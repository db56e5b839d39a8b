import 'react-native-get-random-values';

import {AppRegistry} from 'react-native';

import {createDeviceServices} from 'services/device';

import App from './App';
import {name} from './app.json';

const services = createDeviceServices();

AppRegistry.registerComponent(name, () => () => <App services={services} />);
