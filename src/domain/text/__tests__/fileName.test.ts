import { createFileName } from '../fileName';

it.each([
  ['Corner A', 'Corner A.png'],
  ['Zoë 守門員 ⚽', 'Zoë 守門員 ⚽.png'],
  ['U9/U10: 100% press?', 'U9 U10 100 press.png'],
  ['../../secret', 'secret.png'],
  ['???', 'Chalkwhistle.png'],
])('names the file of "%s" "%s"', (title, expectedFileName) => {
  expect(createFileName(title, 'png')).toBe(expectedFileName);
});
