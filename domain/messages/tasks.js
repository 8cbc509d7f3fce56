export default { en: {}, ar: {} };
