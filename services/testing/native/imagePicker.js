import { phone, placeFile } from '../phone';

export const launchImageLibrary = async () => {
  const assets = phone.photos.splice(0).map(photo => ({
    uri: placeFile(photo),
    fileName: photo.name,
    fileSize: Buffer.byteLength(photo.content),
    type: 'image/jpeg',
  }));
  return assets.length > 0 ? { assets } : { didCancel: true };
};

export const launchCamera = async () =>
  phone.permissions.camera ? launchImageLibrary() : { errorCode: 'permission' };
