export const canChangeServer = false;

export const allowsPlainHttp = () => window.location.protocol === 'http:';

export const defaultServerUrl = window.location.origin;

export const deviceLocale = () => navigator.language;

export const reloadApp = () => window.location.reload();
