import { STAFF } from '../navigation/roles';

export { default as ar } from '../locales/ar/contracts.json';
export { default as en } from '../locales/en/contracts.json';

export default [
  {
    name: 'ContractForm',
    path: 'contracts/edit/:id?',
    roles: STAFF,
    load: () => import('./ContractFormScreen'),
  },
  {
    name: 'ContractHistory',
    path: 'contracts/:id/history',
    roles: STAFF,
    load: () => import('./HistoryScreen'),
  },
  {
    name: 'ServiceLineForm',
    path: 'contracts/:contractId/lines/edit/:id?',
    roles: STAFF,
    load: () => import('./LineFormScreen'),
  },
  {
    name: 'ExceptionForm',
    path: 'contracts/:contractId/exceptions/edit/:id?',
    roles: STAFF,
    load: () => import('./ExceptionFormScreen'),
  },
];
