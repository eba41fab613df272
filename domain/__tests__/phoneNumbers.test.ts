import * as fc from 'fast-check';

import {
  formatPhoneNumber,
  isSamePhoneNumber,
  normalizePhoneNumber,
  toTelUrl,
  validatePhoneNumber,
} from '../phoneNumbers';
import { contactSchema } from '../schemas';

it.each([
  ['０９０−１２３４−５６７８', '09012345678'],
  ['090ー1234ｰ5678', '09012345678'],
  ['090‐1234–5678', '09012345678'],
  ['（03）1234　5678 ', '0312345678'],
  ['090.1234.5678', '09012345678'],
  ['\u202d090-1234-5678\u202c', '09012345678'],
  ['＋81 90-1234-5678', '+819012345678'],
  ['+81 (0)90 1234 5678', '+819012345678'],
  ['+1 (415) 555-0100', '+14155550100'],
])('accepts %s as %s', (input, expected) => {
  expect(validatePhoneNumber(input)).toBeNull();
  expect(normalizePhoneNumber(input)).toBe(expected);
});

it.each([
  [' - ', 'empty'],
  ['O90-1234-5678', 'invalidCharacter'],
  ['#8891', 'invalidCharacter'],
  ['09012345678;09087654321', 'invalidCharacter'],
  ['81+9012345678', 'misplacedPlus'],
  ['+12345', 'tooShort'],
  ['1234567890123456', 'tooLong'],
])('rejects "%s" as %s', (input, expected) => {
  expect(validatePhoneNumber(input)).toBe(expected);
});

it('accepts exactly the input whose normalised form can be stored', () => {
  const unit = fc.constantFrom(...'001588899０９+- ()ーa');
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 22, size: 'max' }), input => {
      const contact = {
        id: 1,
        name: 'Mum',
        phone: normalizePhoneNumber(input),
      };

      expect(contactSchema.isValidSync(contact, { strict: true })).toBe(
        validatePhoneNumber(input) === null
      );
    })
  );
});

it('treats the +81 and domestic forms as one number', () => {
  expect(isSamePhoneNumber('+81 90 1234 5678', '09012345678')).toBe(true);
  expect(isSamePhoneNumber('+82 90 1234 5678', '09012345678')).toBe(false);
});

it.each([
  ['09012345678', '090-1234-5678'],
  ['+819012345678', '+81 90-1234-5678'],
  ['0312345678', '0312345678'],
])('formats %s as %s, which normalises back', (phone, expected) => {
  expect(formatPhoneNumber(phone)).toBe(expected);
  expect(normalizePhoneNumber(expected)).toBe(phone);
});

it.each([
  ['#8891', 'tel:%238891'],
  ['0120-279-338', 'tel:0120279338'],
])('dials %s as %s', (phone, expected) => {
  expect(toTelUrl(phone)).toBe(expected);
});
