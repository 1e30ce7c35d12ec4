import {createRoot} from 'react-dom/client';
import {App} from '../../App';
import {ControlPanel} from './ControlPanel';
import {ignoreClicksAfterDrag} from './mouseAsTouch';
import {storeSampleRide} from './sampleRide';
import {createSimulator} from './simulator';

const simulator = createSimulator();
// Browser tests, benchmarks and screenshots drive the stand-ins through this.
window.simulator = simulator;

const mountApp = () => {
  const root = createRoot(document.getElementById('app'));
  root.render(<App devices={simulator.devices} />);
  return root;
};

ignoreClicksAfterDrag();
let appRoot = mountApp();

const restartApp = async prepareStorage => {
  appRoot.unmount();
  await prepareStorage?.(simulator);
  appRoot = mountApp();
};

if (window.frameElement) {
  createRoot(window.parent.document.getElementById('panel')).render(
    <ControlPanel
      simulator={simulator}
      onRideSample={() => restartApp(storeSampleRide)}
      onRestart={() => restartApp()}
      onErase={() => restartApp(simulator.eraseData)}
      onRotate={() => window.frameElement.classList.toggle('landscape')}
    />,
  );
}
