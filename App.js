import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import './app/i18n';
import Shell from './app/navigation/Shell';
import { startServices } from './services/startServices';
import { createStore } from './services/store';

const App = ({ store: givenStore, initialUrl }) => {
  const [store] = useState(() => givenStore ?? createStore());
  useEffect(() => startServices(store), [store]);
  return (
    <Provider store={store}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <Shell initialUrl={initialUrl} />
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </Provider>
  );
};

export default App;
