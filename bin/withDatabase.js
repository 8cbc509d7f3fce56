import { openDatabase } from '../server/db/database.js';

export const withDatabase = async (config, work, options) => {
  const db = await openDatabase(config, options);
  try {
    return await work(db);
  } finally {
    await db.close();
  }
};
