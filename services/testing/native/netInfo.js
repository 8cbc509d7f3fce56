import { phone } from '../phone';

export default {
  configure: () => {},
  addEventListener: listener => {
    listener({ isConnected: true, type: 'wifi' });
    return phone.on('netInfo', listener);
  },
};
