import { SafeAreaProvider } from 'react-native-safe-area-context';

import { KymoApp } from '../../App/App';
import { launch } from '../../App/Launch';
import { WordsProvider } from '../../App/Helpers/useWords';
import { webPorts } from '../../App/Platform/Adapters.web';
import { loadAhead } from '../../web/ahead';
import { mount } from '../../web/mount';
import { ApparatusPanel } from './ApparatusPanel';
import { simulatedPorts } from './SimulatedPorts';

const kymo = launch({ ...webPorts, ...simulatedPorts() });

mount(
  <SafeAreaProvider>
    <KymoApp kymo={kymo} />
    <WordsProvider>
      <ApparatusPanel hub={kymo.services.hub} />
    </WordsProvider>
  </SafeAreaProvider>,
);
loadAhead(kymo);
