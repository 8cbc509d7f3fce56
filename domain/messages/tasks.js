export default {
  en: {
    error: {
      illegal_transition: 'This task cannot move to that status now',
      reason_too_short: 'Give a reason of at least 5 characters',
      task_closed: 'This task is already done or cancelled',
    },
    field: {
      reason_too_short: 'Give a reason of at least 5 characters',
      one_assignee: 'Choose a person or a team, not both',
      one_site: 'Choose a container, a facility or a route, not several',
      assignee_required: 'An assigned task needs a person or a team',
      assignee_disabled: 'This account is disabled',
      same_assignee: 'Choose someone other than who holds these tasks',
      set_by_schedule: 'The contract’s schedule sets this',
      route_fixed: 'A task’s route cannot be changed',
      both_coordinates: 'Give latitude and longitude together',
    },
    timeline: {
      conflict: 'changed by another user',
    },
    notification: {
      task_assigned: {
        title: 'New task',
        body: '{{title}}',
      },
      task_urgent: {
        title: 'Urgent task',
        body: '{{title}}',
      },
      task_assigned_many: {
        title: 'New tasks',
        body_one: 'You have {{count}} new task',
        body_other: 'You have {{count}} new tasks',
      },
      task_urgent_many: {
        title: 'Urgent tasks',
        body_one: 'You have {{count}} new urgent task',
        body_other: 'You have {{count}} new urgent tasks',
      },
      task_taken: {
        title: 'Task reassigned',
        body: '“{{title}}” went to someone else',
      },
      task_taken_many: {
        title: 'Tasks reassigned',
        body_one: '{{count}} task went to someone else',
        body_other: '{{count}} tasks went to someone else',
      },
      task_cancelled: {
        title: 'Task cancelled',
        body: '{{title}}',
      },
      task_cancelled_many: {
        title: 'Tasks cancelled',
        body_one: '{{count}} task was cancelled',
        body_other: '{{count}} tasks were cancelled',
      },
      task_edited: {
        title: 'Task changed',
        body: '{{title}}',
      },
      task_edited_many: {
        title: 'Tasks changed',
        body_one: '{{count}} task was changed',
        body_other: '{{count}} tasks were changed',
      },
      task_not_applied: {
        title: 'Action not applied',
        body: '“{{title}}” was already closed when the action of {{name}} arrived. It is kept on the timeline.',
      },
    },
  },
  ar: {
    error: {
      illegal_transition: 'لا يمكن نقل المهمة إلى هذه الحالة الآن',
      reason_too_short: 'اكتب سببًا من 5 أحرف على الأقل',
      task_closed: 'هذه المهمة منجزة أو ملغاة',
    },
    field: {
      reason_too_short: 'اكتب سببًا من 5 أحرف على الأقل',
      one_assignee: 'اختر شخصًا أو فريقًا، لا كليهما',
      one_site: 'اختر حاوية أو مرفقًا أو مسارًا، لا أكثر من واحد',
      assignee_required: 'المهمة المسندة تحتاج إلى شخص أو فريق',
      assignee_disabled: 'هذا الحساب معطّل',
      same_assignee: 'اختر غير من أُسندت إليه هذه المهام',
      set_by_schedule: 'جدول العقد هو الذي يحدد هذا',
      route_fixed: 'لا يمكن تغيير مسار المهمة',
      both_coordinates: 'أدخل خط العرض وخط الطول معًا',
    },
    timeline: {
      conflict: 'غيّرها مستخدم آخر',
    },
    notification: {
      task_assigned: {
        title: 'مهمة جديدة',
        body: '{{title}}',
      },
      task_urgent: {
        title: 'مهمة عاجلة',
        body: '{{title}}',
      },
      task_assigned_many: {
        title: 'مهام جديدة',
        body_zero: 'أُسندت إليك {{count}} مهمة',
        body_one: 'أُسندت إليك مهمة واحدة',
        body_two: 'أُسندت إليك مهمتان',
        body_few: 'أُسندت إليك {{count}} مهام',
        body_many: 'أُسندت إليك {{count}} مهمة',
        body_other: 'أُسندت إليك {{count}} مهمة',
      },
      task_urgent_many: {
        title: 'مهام عاجلة',
        body_zero: 'أُسندت إليك {{count}} مهمة',
        body_one: 'أُسندت إليك مهمة واحدة',
        body_two: 'أُسندت إليك مهمتان',
        body_few: 'أُسندت إليك {{count}} مهام',
        body_many: 'أُسندت إليك {{count}} مهمة',
        body_other: 'أُسندت إليك {{count}} مهمة',
      },
      task_taken: {
        title: 'أُعيد إسناد مهمة',
        body: 'أُسندت المهمة «{{title}}» إلى غيرك',
      },
      task_taken_many: {
        title: 'أُعيد إسناد مهام',
        body_zero: 'أُسندت إلى غيرك {{count}} مهمة',
        body_one: 'أُسندت إلى غيرك مهمة واحدة',
        body_two: 'أُسندت إلى غيرك مهمتان',
        body_few: 'أُسندت إلى غيرك {{count}} مهام',
        body_many: 'أُسندت إلى غيرك {{count}} مهمة',
        body_other: 'أُسندت إلى غيرك {{count}} مهمة',
      },
      task_cancelled: {
        title: 'أُلغيت مهمة',
        body: '{{title}}',
      },
      task_cancelled_many: {
        title: 'أُلغيت مهام',
        body_zero: 'أُلغيت {{count}} مهمة',
        body_one: 'أُلغيت مهمة واحدة',
        body_two: 'أُلغيت مهمتان',
        body_few: 'أُلغيت {{count}} مهام',
        body_many: 'أُلغيت {{count}} مهمة',
        body_other: 'أُلغيت {{count}} مهمة',
      },
      task_edited: {
        title: 'عُدّلت مهمة',
        body: '{{title}}',
      },
      task_edited_many: {
        title: 'عُدّلت مهام',
        body_zero: 'عُدّلت {{count}} مهمة',
        body_one: 'عُدّلت مهمة واحدة',
        body_two: 'عُدّلت مهمتان',
        body_few: 'عُدّلت {{count}} مهام',
        body_many: 'عُدّلت {{count}} مهمة',
        body_other: 'عُدّلت {{count}} مهمة',
      },
      task_not_applied: {
        title: 'لم يُطبَّق الإجراء',
        body: 'كانت المهمة «{{title}}» مغلقة عند وصول إجراء {{name}}. حُفظ الإجراء في سجل المهمة.',
      },
    },
  },
};
