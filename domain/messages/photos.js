export default {
  en: {
    error: {
      not_an_image:
        'This file is not a photo. Choose a JPEG, PNG or WebP image',
      photo_too_large: 'This photo is over 15 MB. Choose a smaller one',
      too_many_pixels: 'This photo is over 64 megapixels. Choose a smaller one',
      photo_missing: 'This photo is no longer on the device',
      camera_denied:
        'The camera is not allowed. Allow it in the phone’s settings, or send the note without a photo',
      camera_unavailable:
        'The camera did not open. Choose from the library, or send the note without a photo',
    },
    field: { not_a_stop: 'This container is not one of the task’s stops' },
    shiftService: {
      channel: 'Shift',
      title: 'You are on shift',
      sharing: 'Your supervisor can see where you are until you end the shift',
      listening: 'New tasks reach you. Your location is not shared',
    },
  },
  ar: {
    error: {
      not_an_image: 'هذا الملف ليس صورة. اختر صورة بصيغة JPEG أو PNG أو WebP',
      photo_too_large: 'حجم الصورة يتجاوز 15 ميغابايت. اختر صورة أصغر',
      too_many_pixels: 'دقة الصورة تتجاوز 64 ميغابكسل. اختر صورة أصغر',
      photo_missing: 'لم تعد هذه الصورة موجودة على الجهاز',
      camera_denied:
        'استخدام الكاميرا غير مسموح. اسمح به من إعدادات الهاتف، أو أرسل الملاحظة دون صورة',
      camera_unavailable:
        'تعذّر فتح الكاميرا. اختر من معرض الصور، أو أرسل الملاحظة دون صورة',
    },
    field: { not_a_stop: 'هذه الحاوية ليست من محطات المهمة' },
    shiftService: {
      channel: 'الوردية',
      title: 'أنت في الوردية',
      sharing: 'يرى مشرفك موقعك حتى تنهي الوردية',
      listening: 'تصلك المهام الجديدة دون مشاركة موقعك',
    },
  },
};
