const en = {
  statement: {
    line: 'Service line',
    otherTasks: 'Other tasks',
    total: 'Total',
    planned: 'Planned',
    onTime: 'Done on time',
    late: 'Done late',
    missed: 'Missed',
    pending: 'Not yet due',
    scheduled: 'Planned, not yet generated',
    cancelledBefore: 'Cancelled before falling due',
    cancelledAfter: 'Cancelled after falling due',
    skipped: 'Skipped by exception',
    proven: 'Done with a photo or on site',
    withPhoto: 'Done with a photo',
    onSite: 'Done on site',
    number: 'Contract',
    beneficiaryName: 'Beneficiary',
    status: 'Status',
  },
};

const ar = {
  statement: {
    line: 'بند الخدمة',
    otherTasks: 'مهام أخرى',
    total: 'الإجمالي',
    planned: 'المخطط',
    onTime: 'أُنجزت في موعدها',
    late: 'أُنجزت متأخرة',
    missed: 'فائتة',
    pending: 'لم يحن موعدها',
    scheduled: 'مخططة ولم تُنشأ بعد',
    cancelledBefore: 'أُلغيت قبل موعدها',
    cancelledAfter: 'أُلغيت بعد موعدها',
    skipped: 'مستثناة',
    proven: 'أُنجزت بصورة أو في الموقع',
    withPhoto: 'أُنجزت بصورة',
    onSite: 'أُنجزت في الموقع',
    number: 'العقد',
    beneficiaryName: 'المستفيد',
    status: 'الحالة',
  },
};

export default { en, ar };
