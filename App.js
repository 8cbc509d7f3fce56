import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import './app/i18n';
import Shell from './app/navigation/Shell';
import { startServices } from './services/startServices';
import { createStore } from './services/store';

// The services outlive the screens. Android takes those down when the app is swiped
// away or the text size changes, and a shift must go on.
let running;
const startOnce = () => {
  if (!running) {
    running = createStore();
    startServices(running);
  }
  return running;
};

const App = ({ store = startOnce(), initialUrl }) => (
  <Provider store={store}>
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <Shell initialUrl={initialUrl} />
    </SafeAreaProvider>
  </Provider>
);

export default App;
