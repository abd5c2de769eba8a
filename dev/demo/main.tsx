import { I18nextProvider } from 'react-i18next';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { KymoApp } from '../../App/App';
import { launch } from '../../App/Launch';
import { translator } from '../../App/Localization';
import { webPorts } from '../../App/Platform/Adapters.web';
import { loadAhead } from '../../web/ahead';
import { mount } from '../../web/mount';
import { ApparatusPanel } from './ApparatusPanel';
import { simulatedPorts } from './SimulatedPorts';

const kymo = launch({ ...webPorts, ...simulatedPorts() });

mount(
  <SafeAreaProvider>
    <KymoApp kymo={kymo} />
    <I18nextProvider i18n={translator}>
      <ApparatusPanel hub={kymo.services.hub} />
    </I18nextProvider>
  </SafeAreaProvider>,
);
loadAhead(kymo);
