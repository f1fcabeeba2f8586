import './setUpRenderer';
import { AppRegistry } from 'react-native';
import App from '../../App';
import { rootNavigation } from '../../src/navigation/rootNavigation';
import { deviceStore } from './deviceStore';
import { startLiveReload } from './liveReload';
import { createPreviewServices } from './services/createPreviewServices';

async function main(): Promise<void> {
  // A phone has its fonts before the first layout.
  await Promise.all([...document.fonts].map(font => font.load()));
  const services = await createPreviewServices();
  AppRegistry.registerComponent('Dawuro', () => App);
  AppRegistry.runApplication('Dawuro', {
    initialProps: { services },
    rootTag: document.getElementById('root'),
  });
}

window.previewDevice = deviceStore;
window.previewNavigation = rootNavigation;
if (__DEV__) startLiveReload();
main();
