const DOCUMENT_TYPES = {
  csv: 'text/csv',
  tsv: 'text/csv',
  txt: 'text/csv',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  geojson: 'application/geo+json',
  json: 'application/geo+json',
};

export const DOCUMENT_EXTENSIONS = Object.keys(DOCUMENT_TYPES);

/** Goes by the extension, since devices disagree about the types of these files. */
export const contentTypeOf = name =>
  DOCUMENT_TYPES[name.split('.').pop().toLowerCase()] ??
  'application/octet-stream';

/** Names hold users' text, such as the contract number `2027/14`. */
export const safeFileName = name => name.replace(/[\s/\\:*?"<>|#%]+/g, '-');
