import './Platform/Polyfills.native';

import type { ReactElement } from 'react';
import { AppRegistry } from 'react-native';

import { KymoApp } from './App';
import { APP_NAME } from './Config/Identity';
import { launch } from './Launch';
import { nativePorts } from './Platform/Adapters.native';

// Made once, so that a run goes on when Android recreates the activity.
const kymo = launch(nativePorts);

function Main(): ReactElement {
  return <KymoApp kymo={kymo} />;
}

AppRegistry.registerComponent(APP_NAME, () => Main);
