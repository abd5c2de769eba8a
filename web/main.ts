import { createElement } from 'react';

import { KymoApp } from '../App/App';
import { launch } from '../App/Launch';
import { webPorts } from '../App/Platform/Adapters.web';
import { loadAhead } from './ahead';
import { mount } from './mount';
import { keepForOffline } from './offline';

const kymo = launch(webPorts);
mount(createElement(KymoApp, { kymo }));
loadAhead(kymo);
keepForOffline(kymo);
