// What the app says by itself, off screen, where the server has no say.
export default {
  en: {
    error: {
      network: 'Cannot reach the server. Check your connection and try again',
      timeout: 'The server took too long to answer. Try again',
      invalid_server_url: 'Enter an address such as https://ops.example.com',
      https_required: 'The address must start with https://',
      no_server: 'No server answered at this address',
      device_storage: 'This device could not save. Free some space and retry',
    },
    push: { channel: 'Tasks and alerts' },
  },
  ar: {
    error: {
      network: 'تعذّر الوصول إلى الخادم. تحقق من الاتصال وأعد المحاولة',
      timeout: 'تأخر الخادم في الرد. أعد المحاولة',
      invalid_server_url: 'أدخل عنوانًا مثل https://ops.example.com',
      https_required: 'يجب أن يكون العنوان آمنًا ببروتوكول HTTPS',
      no_server: 'لم يستجب أي خادم على هذا العنوان',
      device_storage: 'تعذّر الحفظ على هذا الجهاز. وفّر مساحة وأعد المحاولة',
    },
    push: { channel: 'المهام والتنبيهات' },
  },
};
