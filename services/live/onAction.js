import { addListener, isAnyOf } from '@reduxjs/toolkit';

/** Thunk: calls `effect(action)` after each of these actions. Gives a stop function. */
export const onAction = (actionCreators, effect) =>
  addListener({ matcher: isAnyOf(...actionCreators), effect });
