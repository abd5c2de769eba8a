import { KymoApp } from '../../App/App';
import { launch } from '../../App/Launch';
import { webPorts } from '../../App/Platform/Adapters.web';
import { mount } from '../../web/mount';

mount(<KymoApp kymo={launch(webPorts)} />);
