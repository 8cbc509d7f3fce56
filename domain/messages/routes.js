export default {
  en: { error: { stop_count: 'Select 2–25 containers' } },
  ar: { error: { stop_count: 'اختر من 2 إلى 25 حاوية' } },
};
