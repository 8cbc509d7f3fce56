// A phone's navigators hide a covered screen and keep its layout.
export { Fragment as HiddenWhenCovered } from 'react';
export const STACK_COVERING = {};
