export default {
  en: {
    field: {
      shift_too_long: 'A shift lasts at most {{hours}} hours',
      shift_in_future: 'This time has not come yet',
      shift_overlaps: 'This overlaps another of the worker’s shifts',
    },
  },
  ar: {
    field: {
      shift_too_long: 'لا تزيد الوردية على {{hours}} ساعة',
      shift_in_future: 'لم يحن هذا الوقت بعد',
      shift_overlaps: 'يتداخل هذا الوقت مع وردية أخرى للعامل',
    },
  },
};
