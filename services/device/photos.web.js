import { PHOTO_SIDE, PHOTO_TYPES } from '../../domain/fieldLimits';
import storage from './storage';

const QUALITY = 0.7;

const keyOf = id => `unsentPhoto:${id}`;

export const pickPhotos = (source, limit) =>
  new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = PHOTO_TYPES.join();
    if (source === 'camera') input.setAttribute('capture', 'environment');
    else input.multiple = true;
    input.onchange = () =>
      resolve({ picked: [...input.files].slice(0, limit) });
    input.oncancel = () => resolve({ picked: [] });
    input.click();
  });

export const keepPhoto = async (file, id) => {
  const image = await createImageBitmap(file).catch(() => null);
  if (!image) return false;
  const scale = Math.min(1, PHOTO_SIDE / Math.max(image.width, image.height));
  const canvas = document.createElement('canvas');
  canvas.width = Math.ceil(image.width * scale);
  canvas.height = Math.ceil(image.height * scale);
  const context = canvas.getContext('2d');
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
  image.close();
  await storage.setItem(keyOf(id), canvas.toDataURL('image/jpeg', QUALITY));
  return true;
};

export const keptPhotoUri = id => storage.getItem(keyOf(id));

export const discardPhoto = id => storage.removeItem(keyOf(id)).catch(() => {});
