// Each name is [English, Arabic]. The districts are real; every person, client and contract is made up.
export const ORGANISATION = [
  'Demo Clean City Co.',
  'شركة المدينة النظيفة (تجريبية)',
];

export const ZONES = [
  ['Al Sahafa', 'الصحافة'],
  ['Al Rabi', 'الربيع'],
  ['Al Nada', 'الندى'],
  ['Al Yasmin', 'الياسمين'],
  ['Al Narjis', 'النرجس'],
  ['Al Arid', 'العارض'],
];

export const TEAMS = [
  ['Falcon crew', 'فريق الصقر'],
  ['Palm crew', 'فريق النخلة'],
  ['Oasis crew', 'فريق الواحة'],
  ['Dune crew', 'فريق الكثيب'],
  ['Wadi crew', 'فريق الوادي'],
  ['Night crew', 'الفريق الليلي'],
];

export const ADMIN = ['Demo Admin', 'مسؤول تجريبي'];
export const OPERATOR = ['Demo Supervisor', 'مشرف تجريبي'];

const GIVEN = [
  ['Omar', 'عمر'],
  ['Yusuf', 'يوسف'],
  ['Bilal', 'بلال'],
  ['Karim', 'كريم'],
  ['Imran', 'عمران'],
  ['Tariq', 'طارق'],
  ['Hamza', 'حمزة'],
  ['Salim', 'سليم'],
  ['Nabil', 'نبيل'],
  ['Rashid', 'راشد'],
  ['Anwar', 'أنور'],
  ['Faris', 'فارس'],
];
const FAMILY = [
  ['Nasser', 'ناصر'],
  ['Hadi', 'هادي'],
  ['Saleh', 'صالح'],
  ['Jaber', 'جابر'],
  ['Amin', 'أمين'],
];

export const workerName = index =>
  [0, 1].map(
    script =>
      `${GIVEN[index % GIVEN.length][script]} ${FAMILY[index % FAMILY.length][script]}`,
  );

export const FACILITY_KINDS = [
  ['Park', 'حديقة'],
  ['Market', 'سوق'],
];

export const ROUND = ['round', 'جولة'];

export const ERRANDS = [
  { serviceType: 'collection', title: ['Empty container', 'تفريغ الحاوية'] },
  {
    serviceType: 'collection',
    title: ['Collect bulky waste at', 'رفع مخلفات كبيرة عند'],
  },
  {
    serviceType: 'cleaning',
    title: ['Clear overflow around', 'تنظيف محيط الحاوية'],
  },
  {
    serviceType: 'repair',
    title: ['Replace the lid of', 'استبدال غطاء الحاوية'],
  },
  {
    serviceType: 'maintenance',
    title: ['Wash and disinfect', 'غسل وتعقيم الحاوية'],
  },
  {
    serviceType: 'inspection',
    title: ['Check the sensor of', 'فحص حساس الحاوية'],
  },
];

export const BLOCK_REASONS = [
  ['A parked car is in the way', 'سيارة متوقفة تعيق الوصول'],
  ['The road is closed', 'الطريق مغلق'],
  ['The truck broke down', 'تعطلت المركبة'],
];

export const CANCEL_REASON = ['Covered by a later visit', 'غُطّيت بزيارة لاحقة'];
export const HOLIDAY = ['Road resurfacing', 'إعادة سفلتة الطرق'];
export const DONE_NOTE = [
  'Emptied, and the pavement swept',
  'تم التفريغ وكنس الرصيف',
];

export const CLIENTS = [
  {
    type: 'municipality',
    name: ['Sample North Municipality', 'بلدية الشمال (مثال)'],
  },
  { type: 'district', name: ['Sample Residents’ Council', 'مجلس الحي (مثال)'] },
  { type: 'company', name: ['Sample Markets Co.', 'شركة الأسواق (مثال)'] },
  {
    type: 'facility_owner',
    name: ['Sample Parks Trust', 'وقف الحدائق (مثال)'],
  },
];

export const CONTACT = ['Contracts manager', 'مدير العقود'];
