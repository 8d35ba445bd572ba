import {AppRegistry} from 'react-native';
import App from './App';
import {name as appName} from './app.json';
import {createDevices} from './src/services';

const devices = createDevices();

const Root = () => <App devices={devices} />;

AppRegistry.registerComponent(appName, () => Root);
