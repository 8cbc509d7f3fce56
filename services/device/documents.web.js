import { contentTypeOf, DOCUMENT_EXTENSIONS } from './fileNames';

export const pickDocument = () =>
  new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = DOCUMENT_EXTENSIONS.map(extension => `.${extension}`).join();
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const [file] = input.files;
      const { name, size } = file;
      const contentType = contentTypeOf(name);
      resolve({
        name,
        size,
        contentType,
        body: file.slice(0, size, contentType),
      });
    };
    input.click();
  });
