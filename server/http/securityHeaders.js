const tileSource = template =>
  template
    .match(/^https?:\/\/[^/]+/)[0]
    .replace(/\/\/[^.]*\{\w+\}[^.]*/, '//*');

/** Helmet's options for the browser app and the API reference. */
export const pageProtection = ({ mapTileUrl }) => ({
  contentSecurityPolicy: {
    directives: {
      imgSrc: [
        "'self'",
        'data:',
        'blob:',
        ...(mapTileUrl ? [tileSource(mapTileUrl)] : []),
      ],
      connectSrc: ["'self'", 'blob:', 'data:'],
      frameSrc: ["'self'", 'blob:'],
      fontSrc: ["'self'", 'data:'],
      upgradeInsecureRequests: null,
    },
  },
  // Tile servers ask to see which site is calling.
  referrerPolicy: { policy: 'strict-origin-when-cross-origin' },
});

// A reply of the API is never a page, and Helmet would work its headers out anew for each.
export const API_HEADERS = {
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'strict-transport-security': 'max-age=31536000; includeSubDomains',
  'x-content-type-options': 'nosniff',
};
