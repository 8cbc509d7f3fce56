const remembered = convert => {
  const known = new Map();
  return name => known.get(name) ?? known.set(name, convert(name)).get(name);
};

export const camelCase = remembered(name =>
  name.replace(/_([a-z])/g, (_, letter) => letter.toUpperCase()),
);

export const snakeCase = remembered(name =>
  name.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`),
);
