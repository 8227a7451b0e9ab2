import type { ReactElement } from 'react';
import { AppRegistry } from 'react-native';
import appJson from '../app.json';
import { App } from './App';
import type { DeviceServices } from './device/DeviceServices';

export function registerApp(deviceServices: DeviceServices, apiUrl: string): void {
  function Root(): ReactElement {
    return <App deviceServices={deviceServices} apiUrl={apiUrl} />;
  }
  AppRegistry.registerComponent(appJson.name, () => Root);
}
