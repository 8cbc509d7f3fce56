/** The name of a task's site, unless its title has it already. */
const siteName = ({ site, title }) =>
  site?.name && !title.includes(site.name) && site.name;

export default siteName;
