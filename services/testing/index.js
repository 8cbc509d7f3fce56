export { afterTest } from './cleanups';
export { eventually, launchServices, preparePhone, startStore } from './launch';
export { faults, network, serverUrl } from './network';
export { anonymous, backUpServer, newOrganisation } from './organisation';
export { phone } from './phone';
