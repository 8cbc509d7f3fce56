import { openDatabase } from '../server/db/database.js';

export const withDatabase = async (config, work) => {
  const db = await openDatabase(config);
  try {
    return await work(db);
  } finally {
    await db.close();
  }
};
