import { defineResource } from './defineResource';

const ingestKeys = defineResource({ type: 'ingest_key', path: '/ingest-keys' });

export default ingestKeys;
