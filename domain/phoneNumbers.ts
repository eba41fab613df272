export const MIN_PHONE_DIGITS = 6;
export const MAX_PHONE_DIGITS = 15;

const DASH_PATTERN = /[-\u2010-\u2015\u2043\u2212\u2500\u2501\u30fc]/g;
const PUNCTUATION_PATTERN = /[\s.()[\]{}\u3010\u3011\u3014\u3015\u30fb]/g;
/** Address books wrap a copied number in zero-width and direction marks. */
const INVISIBLE_PATTERN = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g;
const MOBILE_PATTERN = /^(0|\+81)([5-9]0)(\d{4})(\d{4})$/;

type PhoneError =
  'empty' | 'invalidCharacter' | 'misplacedPlus' | 'tooShort' | 'tooLong';

/** Folds character width, and removes separators and the trunk 0 after +81. */
export function normalizePhoneNumber(input: string): string {
  return input
    .normalize('NFKC')
    .replace(DASH_PATTERN, '')
    .replace(PUNCTUATION_PATTERN, '')
    .replace(INVISIBLE_PATTERN, '')
    .replace(/^\+810+/, '+81');
}

export function validatePhoneNumber(input: string): PhoneError | null {
  const phone = normalizePhoneNumber(input);
  if (phone === '') return 'empty';
  if (/[^\d+]/.test(phone)) return 'invalidCharacter';
  if (phone.lastIndexOf('+') > 0) return 'misplacedPlus';
  const digitCount = phone.replace('+', '').length;
  if (digitCount < MIN_PHONE_DIGITS) return 'tooShort';
  return digitCount > MAX_PHONE_DIGITS ? 'tooLong' : null;
}

export function toDomesticNumber(input: string): string {
  return normalizePhoneNumber(input).replace(/^\+81/, '0');
}

/** Treats the +81 and domestic forms of a Japanese number as equal. */
export function isSamePhoneNumber(first: string, second: string): boolean {
  return toDomesticNumber(first) === toDomesticNumber(second);
}

/** Groups a Japanese mobile number; area codes vary in length, so others stay as stored. */
export function formatPhoneNumber(phone: string): string {
  return phone.replace(MOBILE_PATTERN, '$1$2-$3-$4').replace(/^\+81/, '+81 ');
}

/** Encodes `#` as %23, because Android reads a raw `#` as a URL fragment. */
export function toTelUrl(phone: string): string {
  return `tel:${normalizePhoneNumber(phone).replace(/#/g, '%23')}`;
}
