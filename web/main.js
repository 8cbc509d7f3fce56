import './noEval';
import { AppRegistry } from 'react-native';
import App from '../App';
// Part of the first script: most starts are at Home, and its pieces would load one by one.
import '../app/home/HomeScreen';
import i18next from '../app/i18n';
import { preloadScreenAt } from '../app/navigation/screenParts';

preloadScreenAt(window.location.pathname.replace(/^\/app\/?/, ''));

i18next.on('languageChanged', language => {
  document.documentElement.lang = language;
});

// A link that differs only in its secret does not load the page by itself.
window.addEventListener('hashchange', () => {
  if (window.location.hash) window.location.reload();
});

AppRegistry.registerComponent('WasteOps', () => App);
AppRegistry.runApplication('WasteOps', {
  rootTag: document.getElementById('root'),
});
