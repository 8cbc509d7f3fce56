export { afterTest } from './cleanups';
export { eventually, launchServices, preparePhone } from './launch';
export { faults, network, serverUrl } from './network';
export { anonymous, newOrganisation } from './organisation';
export { phone } from './phone';
