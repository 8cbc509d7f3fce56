import { STAFF } from '../navigation/roles';

/** The two `screens.js` entries of a module whose default export came from `defineRecord`. */
const recordScreens = (listName, formName, path, load) => {
  const screen = (name, screenPath, part) => ({
    name,
    path: screenPath,
    roles: STAFF,
    load: async () => ({ default: (await load()).default[part] }),
  });
  return [
    screen(listName, path, 'List'),
    screen(formName, `${path}/edit/:id?`, 'Form'),
  ];
};

export default recordScreens;
