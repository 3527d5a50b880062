const MONTH =
  '(jan(uary)?|feb(ruary)?|mar(ch)?|apr(il)?|may|june?|july?|aug(ust)?|sep(t|tember)?|oct(ober)?|(nov|dec)(ember)?)\\.?';
const DAY = '\\d{1,2}(st|nd|rd|th)?';
const YEAR = "(19|20|['’])\\d\\d";
const MONTH_AND_DAY = `(${MONTH}[ -]?${DAY}|${DAY}( of)?[ -]?${MONTH})`;
const LABEL =
  '(\\b(dob|d\\.o\\.b|born|birth ?(day|date)|phone|tel|cell|mobile|e-?mail)|생년월일|생일|연락처|전화(번호)?|휴대폰|이메일)[.: ]*';

const CONTACT_SOURCES = [
  '[^\\s,;:/()[\\]]{1,64}@[^\\s,;/()[\\]]+',
  'https?:\\S+',
  '\\+\\d[\\d ().-]{4,}\\d\\d\\d',
  '(\\b(1-|0\\d[ .)-])|\\(0\\d\\) ?)?(\\(\\d{3,}\\)|\\b\\d{3,}\\)?)([ ./–-]{0,3}\\d{3,})+',
];
/** A month's name counts only with a year or in brackets, since May and June are also players. */
const DATE_SOURCES = [
  '\\b\\d{4}[./-] ?\\d{1,2}[./-] ?\\d{1,2}\\b\\.?생?',
  '\\b\\d{1,2}[./-]\\d{1,2}[./-]\\d{1,4}\\b\\.?생?',
  '(\\d{2,4} ?년 ?)?\\d{1,2} ?월( ?\\d{1,2} ?일)?생?',
  '\\d{2,4}년생?',
  `\\b(${MONTH_AND_DAY}|\\d{1,2}/${MONTH}),?[ /-]?${YEAR}\\b`,
  `\\b\\d{1,2}-${MONTH}-\\d\\d\\b`,
  `\\((${LABEL})?${MONTH_AND_DAY}\\)`,
];
const DETAIL_PATTERN = new RegExp(
  `(${LABEL})?(${[...CONTACT_SOURCES, ...DATE_SOURCES].join('|')})`,
  'gi',
);
const BRACKETED_PATTERN = /[([（][^()[\]（）]*[)\]）]/g;
const YEAR_PATTERN = new RegExp(YEAR);
/** Stands for a removed detail until the punctuation around it is removed too. */
const PLACEHOLDER = '\uFFFC';
const PUNCTUATED_PLACEHOLDER_PATTERN = /[\s/|;:–—-]*\uFFFC[\s/|;:–—-]*/g;

/** Replaces each email address, URL, phone number and date, with its label if it has one. */
export function replacePersonalDetails(text: string, replacement: string): string {
  return text.replace(DETAIL_PATTERN, replacement);
}

/** Removes contact details and birth dates from a name, with any bracketed note that holds one. */
export function removePersonalDetails(name: string): string {
  // Every detail contains one of these characters, and most names contain none.
  if (!/[\d@:]/.test(name)) return name;
  return replacePersonalDetails(name, PLACEHOLDER)
    .replace(BRACKETED_PATTERN, (note) =>
      note.includes(PLACEHOLDER) || YEAR_PATTERN.test(note) ? ' ' : note,
    )
    .replace(PUNCTUATED_PLACEHOLDER_PATTERN, ' ');
}
