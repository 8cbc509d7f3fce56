import { pathOf, phone } from '../phone';

const read = path => {
  if (!phone.files.has(pathOf(path))) throw new Error(`ENOENT: ${path}`);
  return Buffer.from(phone.files.get(pathOf(path)));
};

const download = async ({ fromUrl, toFile, headers, begin }) => {
  const response = await fetch(fromUrl, { headers });
  const content = Buffer.from(await response.arrayBuffer());
  if (response.ok) {
    begin?.({ headers: Object.fromEntries(response.headers) });
    phone.files.set(toFile, content);
  }
  return { statusCode: response.status };
};

const RNFS = {
  CachesDirectoryPath: '/cache',
  DocumentDirectoryPath: '/documents',
  mkdir: async () => {},
  exists: async path => phone.files.has(pathOf(path)),
  writeFile: async (path, content, encoding = 'utf8') => {
    phone.files.set(pathOf(path), Buffer.from(content, encoding));
  },
  moveFile: async (from, to) => {
    await RNFS.writeFile(to, read(from));
    await RNFS.unlink(from);
  },
  unlink: async path => {
    const doomed = [...phone.files.keys()].filter(file =>
      `${file}/`.startsWith(`${pathOf(path)}/`),
    );
    if (doomed.length === 0) throw new Error(`ENOENT: ${path}`);
    doomed.forEach(file => phone.files.delete(file));
  },
  downloadFile: options => ({ jobId: 1, promise: download(options) }),
  stopDownload: () => {},
};

export default RNFS;
