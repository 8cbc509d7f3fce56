import { addDays, eachDay } from '../../domain/time.js';

// Phones lack this calendar, so Hijri dates come from the server.
const ummAlQura = new Intl.DateTimeFormat('en-u-ca-islamic-umalqura-nu-latn', {
  timeZone: 'UTC',
  year: 'numeric',
  month: 'numeric',
  day: 'numeric',
});

const LONGEST_MONTH_DAYS = 30;
const SEASONS = [
  { key: 'ramadan', month: 9, first: 1, last: 30, action: 'window' },
  { key: 'eid_al_fitr', month: 10, first: 1, last: 3, action: 'skip' },
  { key: 'eid_al_adha', month: 12, first: 10, last: 13, action: 'skip' },
];

/** A day in the Umm al-Qura calendar, as the numbers `{year, month, day}`. */
export const hijriOf = day => {
  const parts = ummAlQura.formatToParts(new Date(day));
  const numberOf = type => Number(parts.find(part => part.type === type).value);
  return {
    year: numberOf('year'),
    month: numberOf('month'),
    day: numberOf('day'),
  };
};

/** Each Ramadan and Eid that touches a range, whole: `{key, year, from, to, action}`. */
export const seasonsBetween = (from, to) => {
  const found = new Map();
  for (const day of eachDay(
    addDays(from, -LONGEST_MONTH_DAYS),
    addDays(to, LONGEST_MONTH_DAYS),
  )) {
    const hijri = hijriOf(day);
    const season = SEASONS.find(
      ({ month, first, last }) =>
        month === hijri.month && first <= hijri.day && hijri.day <= last,
    );
    if (!season) continue;
    const { key, action } = season;
    const name = key + hijri.year;
    const begun = found.get(name) ?? {
      key,
      action,
      year: hijri.year,
      from: day,
    };
    found.set(name, { ...begun, to: day });
  }
  return [...found.values()].filter(
    season => season.to >= from && season.from <= to,
  );
};
