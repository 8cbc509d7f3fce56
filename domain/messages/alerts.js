export default {
  en: {
    notification: {
      container_full: {
        title: 'Container full',
        body: 'Container {{code}} is {{fillPct}}% full',
      },
      container_full_many: {
        title: 'Containers full',
        body_one: '{{count}} container is full',
        body_other: '{{count}} containers are full',
      },
      sensor_offline: {
        title: 'Sensor offline',
        body: 'The sensor of container {{code}} has gone silent',
      },
      sensor_offline_many: {
        title: 'Sensors offline',
        body_one: '{{count}} sensor has gone silent',
        body_other: '{{count}} sensors have gone silent',
      },
      vehicle_stale: {
        title: 'Vehicle stale',
        body: 'Vehicle {{plate}} has stopped reporting',
      },
      vehicle_stale_many: {
        title: 'Vehicles stale',
        body_one: '{{count}} vehicle has stopped reporting',
        body_other: '{{count}} vehicles have stopped reporting',
      },
      task_overdue: {
        title: 'Task overdue',
        body: '“{{title}}” is overdue',
      },
      task_overdue_many: {
        title: 'Tasks overdue',
        body_one: '{{count}} task is overdue',
        body_other: '{{count}} tasks are overdue',
      },
      task_blocked: {
        title: 'Task blocked',
        body: '“{{title}}” is blocked: {{reason}}',
      },
    },
  },
  ar: {
    notification: {
      container_full: {
        title: 'حاوية ممتلئة',
        body: 'امتلأت الحاوية {{code}} بنسبة {{fillPct}}%',
      },
      container_full_many: {
        title: 'حاويات ممتلئة',
        body_zero: 'امتلأت {{count}} حاوية',
        body_one: 'امتلأت حاوية واحدة',
        body_two: 'امتلأت حاويتان',
        body_few: 'امتلأت {{count}} حاويات',
        body_many: 'امتلأت {{count}} حاوية',
        body_other: 'امتلأت {{count}} حاوية',
      },
      sensor_offline: {
        title: 'حساس غير متصل',
        body: 'توقف حساس الحاوية {{code}} عن الإرسال',
      },
      sensor_offline_many: {
        title: 'حساسات غير متصلة',
        body_zero: 'توقف {{count}} حساس عن الإرسال',
        body_one: 'توقف حساس واحد عن الإرسال',
        body_two: 'توقف حساسان عن الإرسال',
        body_few: 'توقفت {{count}} حساسات عن الإرسال',
        body_many: 'توقف {{count}} حساسًا عن الإرسال',
        body_other: 'توقف {{count}} حساس عن الإرسال',
      },
      vehicle_stale: {
        title: 'مركبة منقطعة',
        body: 'توقفت المركبة {{plate}} عن إرسال موقعها',
      },
      vehicle_stale_many: {
        title: 'مركبات منقطعة',
        body_zero: 'انقطعت إشارة {{count}} مركبة',
        body_one: 'انقطعت إشارة مركبة واحدة',
        body_two: 'انقطعت إشارة مركبتين',
        body_few: 'انقطعت إشارة {{count}} مركبات',
        body_many: 'انقطعت إشارة {{count}} مركبة',
        body_other: 'انقطعت إشارة {{count}} مركبة',
      },
      task_overdue: {
        title: 'مهمة متأخرة',
        body: 'تأخرت المهمة «{{title}}»',
      },
      task_overdue_many: {
        title: 'مهام متأخرة',
        body_zero: 'تأخرت {{count}} مهمة',
        body_one: 'تأخرت مهمة واحدة',
        body_two: 'تأخرت مهمتان',
        body_few: 'تأخرت {{count}} مهام',
        body_many: 'تأخرت {{count}} مهمة',
        body_other: 'تأخرت {{count}} مهمة',
      },
      task_blocked: {
        title: 'مهمة متعثرة',
        body: 'تعثرت المهمة «{{title}}»: {{reason}}',
      },
    },
  },
};
