import recordScreens from '../records/recordScreens';

export { default as ar } from '../locales/ar/beneficiaries.json';
export { default as en } from '../locales/en/beneficiaries.json';

export default recordScreens(
  'Beneficiaries',
  'BeneficiaryForm',
  'beneficiaries',
  () => import('./beneficiaries'),
);
