export default {
  en: {
    error: {
      invalid_key: 'This ingest key is unknown or was revoked',
      wrong_key_kind: 'This key does not send this kind of data',
      wrong_device: 'This key is for another device',
      unknown_sensor: 'No container has this sensor ID',
      unknown_tracker: 'No vehicle has this tracker ID',
      future_time: 'The time is more than 10 minutes in the future',
    },
    field: { future_time: 'Must not be more than 10 minutes in the future' },
    autoTask: { title: 'Empty container {{code}}' },
  },
  ar: {
    error: {
      invalid_key: 'مفتاح الإرسال هذا غير معروف أو أُبطل',
      wrong_key_kind: 'هذا المفتاح لا يرسل هذا النوع من البيانات',
      wrong_device: 'هذا المفتاح مخصص لجهاز آخر',
      unknown_sensor: 'لا توجد حاوية بمعرّف الحساس هذا',
      unknown_tracker: 'لا توجد مركبة بمعرّف جهاز التتبع هذا',
      future_time: 'الوقت متقدم على الوقت الحالي بأكثر من 10 دقائق',
    },
    field: { future_time: 'يجب ألا يتقدم على الوقت الحالي بأكثر من 10 دقائق' },
    autoTask: { title: 'تفريغ الحاوية {{code}}' },
  },
};
