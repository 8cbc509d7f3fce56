// The refresh token is an HttpOnly cookie and the access token stays in memory,
// so a page has nothing to store: it starts empty-handed and refreshes.
export const usesCookie = true;

export const readTokens = async () => ({});

export const saveTokens = async () => {};

export const clearTokens = async () => {};
