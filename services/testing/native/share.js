import { pathOf, phone } from '../phone';

export default {
  open: async options => {
    const content = options.url && phone.files.get(pathOf(options.url));
    phone.shared.push({ ...options, content: content?.toString() });
    return { success: true };
  },
};
