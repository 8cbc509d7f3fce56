import { phone, placeFile } from '../phone';

export const errorCodes = { OPERATION_CANCELED: 'OPERATION_CANCELED' };

export const pick = async () => {
  if (!phone.document) {
    throw Object.assign(new Error('Cancelled'), {
      code: errorCodes.OPERATION_CANCELED,
    });
  }
  return [{ uri: placeFile(phone.document), name: phone.document.name }];
};

export const keepLocalCopy = async ({ files }) =>
  files.map(({ uri }) => ({
    status: 'success',
    sourceUri: uri,
    localUri: uri,
  }));
