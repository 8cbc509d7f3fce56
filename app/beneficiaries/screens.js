import recordScreens from '../records/recordScreens';

export default recordScreens(
  'Beneficiaries',
  'BeneficiaryForm',
  'beneficiaries',
  () => import('./beneficiaries'),
);
