export default {
  en: {
    error: {
      import_format: 'Choose a CSV, xlsx or GeoJSON file',
      import_zone_format: 'Zones are imported from a GeoJSON file',
      import_empty: 'The file has no rows to import',
      import_encoding:
        'The file is not Unicode text, so its letters cannot be read. Save it as “CSV UTF-8” or as xlsx',
      import_open_quote:
        'A quotation mark in row {{row}} is never closed. Close or remove it',
      import_not_workbook:
        'The file is not a readable xlsx workbook. Remove any password and save it as xlsx again',
      import_not_geojson:
        'The file is not valid GeoJSON. Export it again as GeoJSON in UTF-8',
      import_several_sheets:
        'Several sheets hold containers ({{names}}). Save each as a file of its own',
      import_no_headings:
        'The file has no headings. Add a first row such as: code, lat, lng',
      import_no_coordinates:
        'No latitude and longitude columns were recognised among: {{headings}}. Head them “lat” and “lng”, or choose the columns',
      import_no_such_column: 'The file has no column “{{heading}}”',
      import_no_name_property:
        'No property of the file was recognised as the zone name. Choose one',
      import_too_big:
        'The file is over {{max}} MB. Split it into smaller files',
      import_too_many_rows:
        'The file has over {{max}} rows. Split it into smaller files',
      import_workbook_too_large:
        'The workbook unpacks to over {{max}} MB. Save only the list, as “CSV UTF-8”',
      import_too_heavy:
        'The file needs too much time or memory to read. Split it into smaller files',
    },
    field: {
      coordinates_needed:
        'Choose latitude and longitude columns, or one column that holds both',
      column_repeated: 'Latitude and longitude need different columns',
    },
    importRow: {
      named: '{{name}}: {{cause}}',
      extra_cells:
        'The row has more cells than there are headings. Put a value that holds a comma in quotation marks',
      mangled:
        'A spreadsheet has turned this into “{{value}}”. Format the column as text and enter it again',
      control_characters:
        'The value holds invisible control characters. Type it again',
      not_coordinate:
        '“{{value}}” is not a coordinate. Use decimal degrees, such as 24.7136',
      not_degrees:
        '“{{value}}” is out of range for degrees. Convert projected coordinates, such as UTM, to WGS 84 latitude and longitude',
      not_location:
        '“{{value}}” is not a latitude and longitude, such as 24.7136, 46.6753',
      not_litres: '“{{value}}” is not a number of litres',
      unknown_type:
        '“{{value}}” is not a container type. Use bin240, bin1100, skip or underground',
      no_type: 'The row has no container type. Choose a type for such rows',
      zero_position: 'The position is 0, 0, which stands for none',
      swapped: 'Latitude and longitude seem to be swapped',
      no_zone:
        'The position is outside every zone. Add its zone, or choose a zone for such rows',
      repeated_code: 'The code {{code}} is also in row {{row}}',
      sensor_taken: 'This sensor belongs to container {{code}}',
      not_point: 'The feature is not a point',
      not_polygon: 'The feature is not a polygon',
      no_name: 'The feature has no name',
    },
  },
  ar: {
    error: {
      import_format: 'اختر ملف CSV أو xlsx أو GeoJSON',
      import_zone_format: 'تُستورد المناطق من ملف GeoJSON',
      import_empty: 'لا توجد في الملف صفوف للاستيراد',
      import_encoding:
        'ترميز الملف ليس Unicode فتعذّرت قراءة حروفه. احفظه بصيغة «CSV UTF-8» أو xlsx',
      import_open_quote:
        'في الصف {{row}} علامة اقتباس لم تُغلق. أغلقها أو احذفها',
      import_not_workbook:
        'تعذّرت قراءة الملف كمصنّف xlsx. أزل كلمة المرور إن وُجدت واحفظه بصيغة xlsx من جديد',
      import_not_geojson:
        'الملف ليس GeoJSON صالحًا. صدّره من جديد بصيغة GeoJSON وترميز UTF-8',
      import_several_sheets:
        'توجد حاويات في أكثر من ورقة ({{names}}). احفظ كل ورقة في ملف مستقل',
      import_no_headings:
        'ليس في الملف صف عناوين. أضف صفًا أول مثل: الرمز، خط العرض، خط الطول',
      import_no_coordinates:
        'لم يُعثر على عمودي خط العرض وخط الطول بين: {{headings}}. سمّهما «خط العرض» و«خط الطول» أو اختر الأعمدة',
      import_no_such_column: 'ليس في الملف عمود باسم «{{heading}}»',
      import_no_name_property:
        'لم يُعثر في الملف على خاصية تحمل اسم المنطقة. اختر واحدة',
      import_too_big: 'حجم الملف يتجاوز {{max}} ميغابايت. قسّمه إلى ملفات أصغر',
      import_too_many_rows:
        'عدد صفوف الملف يتجاوز {{max}}. قسّمه إلى ملفات أصغر',
      import_workbook_too_large:
        'حجم المصنّف بعد فك ضغطه يتجاوز {{max}} ميغابايت. احفظ القائمة وحدها بصيغة «CSV UTF-8»',
      import_too_heavy:
        'تحتاج قراءة الملف إلى وقت أو ذاكرة أكثر من المسموح. قسّمه إلى ملفات أصغر',
    },
    field: {
      coordinates_needed:
        'اختر عمودي خط العرض وخط الطول، أو عمودًا واحدًا يجمعهما',
      column_repeated: 'اختر عمودين مختلفين لخط العرض وخط الطول',
    },
    importRow: {
      named: '{{name}}: {{cause}}',
      extra_cells:
        'خلايا الصف أكثر من العناوين. ضع القيمة التي تحوي فاصلة بين علامتي اقتباس',
      mangled:
        'حوّل برنامج الجداول هذه القيمة إلى «{{value}}». نسّق العمود كنص وأدخلها من جديد',
      control_characters: 'في القيمة رموز تحكم غير مرئية. اكتبها من جديد',
      not_coordinate:
        '«{{value}}» ليس إحداثيًا. استخدم الدرجات العشرية مثل 24.7136',
      not_degrees:
        '«{{value}}» خارج نطاق الدرجات. حوّل الإحداثيات المسقطة مثل UTM إلى خطي عرض وطول بنظام WGS 84',
      not_location: '«{{value}}» ليس خط عرض يليه خط طول',
      not_litres: '«{{value}}» ليس عددًا من اللترات',
      unknown_type:
        '«{{value}}» ليس نوع حاوية. استخدم 240 أو 1100 أو «كبيرة» أو «أرضية»',
      no_type: 'ليس في الصف نوع حاوية. اختر نوعًا لهذه الصفوف',
      zero_position: 'الإحداثيان كلاهما صفر، أي أن الموقع غير محدد',
      swapped: 'يبدو أن خط العرض وخط الطول معكوسان',
      no_zone: 'الموقع خارج كل المناطق. أضف منطقته أو اختر منطقة لهذه الصفوف',
      repeated_code: 'الرمز {{code}} مذكور أيضًا في الصف {{row}}',
      sensor_taken: 'هذا الحساس تابع للحاوية {{code}}',
      not_point: 'هذا العنصر ليس نقطة',
      not_polygon: 'هذا العنصر ليس مضلّعًا',
      no_name: 'هذا العنصر بلا اسم',
    },
  },
};
