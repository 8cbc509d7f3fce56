import { readReply } from '../http/readReply';
import { safeFileName } from './fileNames';

const KEEP_MS = 60_000;
const photos = new Map();

export const downloadFile = async (url, { headers, signal }) =>
  readReply(await fetch(url, { headers, signal }), { file: true });

export const shareDownloaded = async (blob, { fileName }) => {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = safeFileName(fileName);
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), KEEP_MS);
};

export const printPage = ({ html }) =>
  new Promise(resolve => {
    const frame = document.createElement('iframe');
    // No script of the page's runs, whatever text it holds.
    frame.sandbox = 'allow-same-origin allow-modals';
    frame.style.cssText = 'position:fixed;width:0;height:0;border:0';
    frame.srcdoc = html;
    frame.onload = async () => {
      await frame.contentDocument.fonts.ready;
      frame.contentWindow.addEventListener('afterprint', () => frame.remove());
      frame.contentWindow.print();
      resolve();
    };
    document.body.append(frame);
  });

export const downloadedPhotoUri = async name => photos.get(name) ?? null;

export const downloadPhoto = async (url, init, name) => {
  const reply = await downloadFile(url, init);
  if (!reply.ok) return reply;
  photos.set(name, URL.createObjectURL(reply.data));
  return { ...reply, data: photos.get(name) };
};

export const forgetDownloads = async () => {
  photos.forEach(uri => URL.revokeObjectURL(uri));
  photos.clear();
};
