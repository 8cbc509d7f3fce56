import './noEval';
import { AppRegistry } from 'react-native';
import { enableScreens } from 'react-native-screens';
import App from '../App';
import i18next from '../app/i18n';

// Hides the tabs that are not in front from the keyboard and screen readers.
enableScreens();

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
