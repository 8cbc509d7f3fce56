import { MAX_IMPORT_BYTES } from '../../domain/schemas/imports';
import { contentTypeOf, DOCUMENT_EXTENSIONS } from './fileNames';

const chooseFile = () =>
  new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = DOCUMENT_EXTENSIONS.map(extension => `.${extension}`).join();
    input.oncancel = () => resolve(null);
    input.onchange = () => resolve(input.files[0]);
    input.click();
  });

export const pickDocument = async () => {
  const file = await chooseFile();
  if (!file) return null;
  const { name, size } = file;
  const contentType = contentTypeOf(name);
  // A copy, since a browser stops sending a file that is saved again after it was chosen.
  const bytes = await file.slice(0, MAX_IMPORT_BYTES + 1).arrayBuffer();
  return {
    name,
    size,
    contentType,
    body: new Blob([bytes], { type: contentType }),
  };
};
