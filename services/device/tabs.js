// A phone runs one copy of the app, which owns everything and has nobody to tell.
export const whileOwner = (name, start) => start();

export const joinOtherTabs = () => ({ tell: () => {}, leave: () => {} });
