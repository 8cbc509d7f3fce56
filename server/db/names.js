import { remembered } from '../remembered.js';

export const camelCase = remembered(name =>
  name.replace(/_([a-z])/g, (_, letter) => letter.toUpperCase()),
);

export const snakeCase = remembered(name =>
  name.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`),
);
