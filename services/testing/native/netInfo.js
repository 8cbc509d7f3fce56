import { phone } from '../phone';

export default {
  configure: () => {},
  addEventListener: listener => {
    listener(phone.netInfo);
    return phone.on('netInfo', listener);
  },
};
