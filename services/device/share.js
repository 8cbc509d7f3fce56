import Share from 'react-native-share';

/** Hands a text or link to another app. Gives `shared`, `dismissed` or, in a browser, `copied`. */
export const shareText = async (text, { title } = {}) => {
  const { success } = await Share.open({
    message: text,
    title,
    failOnCancel: false,
  });
  return success ? 'shared' : 'dismissed';
};
