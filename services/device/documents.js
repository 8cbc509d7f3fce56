import {
  errorCodes,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';
import { contentTypeOf, safeFileName } from './fileNames';

/**
 * Lets the user choose a CSV, xlsx or GeoJSON file. Gives `{name, size, contentType,
 * body}`, where `body` is for `send`, or null if they chose none.
 */
export const pickDocument = async () => {
  let picked;
  try {
    // Unfiltered: phones know no type for GeoJSON and would grey it out.
    [picked] = await pick();
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) return null;
    throw error;
  }
  const name = picked.name ?? 'import';
  const [copy] = await keepLocalCopy({
    files: [{ uri: picked.uri, fileName: safeFileName(name) }],
    destination: 'cachesDirectory',
  });
  if (copy.status !== 'success') throw new Error(copy.copyError);
  const contentType = contentTypeOf(name);
  const file = await (await fetch(copy.localUri)).blob();
  // Android sends a blob's own type in place of the request's header.
  const body = file.slice(0, file.size, contentType);
  return { name, size: file.size, contentType, body };
};
