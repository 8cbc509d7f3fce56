import { STAFF } from '../navigation/roles';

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
