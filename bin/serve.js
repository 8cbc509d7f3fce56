import { createSetupLink } from '../server/accounts/organisations.js';
import { startServer } from '../server/startServer.js';
import { stopOnSignal } from './stopOnSignal.js';

export default async config => {
  const server = await startServer(config);
  stopOnSignal(server.close);
  const setupLink = await createSetupLink(server.services);
  console.log(`Waste Ops is at ${server.url}/app/`);
  if (setupLink)
    console.log(`Set up your organisation within an hour: ${setupLink}`);
};
