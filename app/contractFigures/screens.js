import { STAFF } from '../navigation/roles';

export { default as ar } from '../locales/ar/contractFigures.json';
export { default as en } from '../locales/en/contractFigures.json';

export default [
  {
    name: 'Contracts',
    path: 'contracts',
    roles: STAFF,
    load: () => import('./ContractsScreen'),
  },
  {
    name: 'ContractDetail',
    path: 'contracts/:id',
    roles: STAFF,
    load: () => import('./ContractDetailScreen'),
  },
];
