import { defineResource } from './defineResource';

const beneficiaries = defineResource({
  type: 'beneficiary',
  path: '/beneficiaries',
});

export default beneficiaries;
