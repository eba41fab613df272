import { readFileSync } from 'node:fs';

import { dependencies } from '@/package.json';

import { findLicenseNotice } from '../licenseNotices';

const listWords = text => text.match(/\w+/g);

it.each([
  ['Zen Maru Gothic', 'zen-maru-gothic.txt'],
  ['Material Design Icons', 'material-design-icons.txt'],
  ['tohoku-f01', 'tohoku-f01.txt'],
  ['CMU ARCTIC SLT', 'cmu-slt.txt'],
])('retains every word of the %s notice', (name, fileName) => {
  const originalText = readFileSync(`assets/licenses/${fileName}`, 'utf8');

  expect(listWords(findLicenseNotice(name).text)).toEqual(
    listWords(originalText)
  );
});

it('has a notice for every dependency', () => {
  const missingNames = Object.keys(dependencies).filter(
    name => !findLicenseNotice(name)
  );

  expect(missingNames).toEqual([]);
});
