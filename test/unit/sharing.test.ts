import fc from 'fast-check';

import {LEVELS, studentInput} from 'domain/roster';
import {buildLink, planImport, readLink} from 'features/sharing';

import {aStudent} from '../fixtures/builders';

const SEEDED = {seed: 2027, numRuns: 150};

const SHARKS = {id: 'sharks', name: 'Tiburones 🦈', colorHex: '#2563eb'};
const ANA = {firstName: 'Ana }', lastName: 'Muñoz', level: 'advanced'};
const SHARED = [{...ANA, groupName: SHARKS.name, colorHex: SHARKS.colorHex}];
const LINK = buildLink([aStudent({...ANA, groupId: 'sharks'})], [SHARKS]);

const linkOf = payload =>
  `lanetap://import#${Buffer.from(JSON.stringify(payload)).toString('base64url')}`;

test('a link is the documented payload in base64url', () => {
  expect(LINK).toBe(linkOf({version: 1, students: SHARED}));
});

test.each([
  ['text around it', `Here are 100% of my swimmers: ${LINK} see you at six`],
  ['brackets and a full stop', `<${LINK}>.`],
  ['line breaks', LINK.replace(/.{13}/g, '$&\r\n')],
  [
    'line breaks, then a signature',
    `${LINK.replace(/.{60}/g, '$&\n')}\nThanks\nPat`,
  ],
  ['an email’s quote marks', LINK.replace(/.{1,60}/g, '> $&\n')],
  ['invisible break points', LINK.replace(/.{20}/g, '$&\u200b')],
  ['padding', `${LINK}==`],
  ['percent-encoding', encodeURIComponent(`${LINK}=`)],
  ['capitals', LINK.replace('lanetap://import', 'Lanetap://Import')],
  ['italic marks', `_${LINK}_`],
  ['a mention before it', `The import #2 you wanted: ${LINK}`],
])('a link with %s reads as the clean one', (_, text) => {
  expect(readLink(text)).toEqual(SHARED);
});

test.each([
  ['no link', 'hello'],
  ['no payload', 'lanetap://import#'],
  ['a cut-off end', LINK.slice(0, -2)],
  ['another version', linkOf({version: 2, students: SHARED})],
  ['no students', linkOf({version: 1, students: []})],
  ['101 students', linkOf({version: 1, students: Array(101).fill(SHARED[0])})],
  [
    'an unknown level',
    linkOf({version: 1, students: [{...ANA, level: 'elite'}]}),
  ],
  [
    'an overlong name',
    linkOf({version: 1, students: [{...ANA, lastName: 'a'.repeat(41)}]}),
  ],
  [
    'over 128 KB',
    linkOf({version: 1, students: SHARED, filler: 'a'.repeat(100_000)}),
  ],
])('text with %s is invalid', (_, text) => {
  expect(readLink(text)).toBeNull();
});

test('any valid roster survives a link', () => {
  const name = fc
    .string({unit: 'grapheme', minLength: 1, maxLength: 40, size: 'max'})
    .map(text => studentInput.shape.firstName.safeParse(text).data)
    .filter(Boolean);
  const student = fc.record({
    firstName: name,
    lastName: name,
    level: fc.constantFrom(...LEVELS),
    groupId: fc.constantFrom('sharks', null),
  });
  fc.assert(
    fc.property(
      fc.array(student, {minLength: 1, maxLength: 100, size: 'max'}),
      name,
      (students, groupName) => {
        expect(
          readLink(buildLink(students, [{...SHARKS, name: groupName}])),
        ).toEqual(
          students.map(({groupId, ...rest}) => ({
            ...rest,
            groupName: groupId && groupName,
            colorHex: groupId && SHARKS.colorHex,
          })),
        );
      },
    ),
    {...SEEDED, numRuns: 50},
  );
});

test('a mangled link is refused, or gives only valid students', () => {
  const place = fc.nat(LINK.length);
  fc.assert(
    fc.property(
      place,
      fc.nat(20),
      fc.string({
        unit: fc.oneof(
          fc.string({unit: 'binary', maxLength: 1}),
          fc.constantFrom(...'Az9_%# '),
        ),
      }),
      (at, cut, junk) => {
        const students =
          readLink(LINK.slice(0, at) + junk + LINK.slice(at + cut)) ?? [];
        const {additions} = planImport(students, {students: [], groups: []});
        expect(
          additions.students.filter(
            added => !studentInput.safeParse(added).success,
          ),
        ).toEqual([]);
        expect(JSON.stringify(additions)).not.toContain('\ufffd');
      },
    ),
    {...SEEDED, numRuns: 3000},
  );
});

test('an import skips duplicates, within the link too, and makes only the missing groups', () => {
  const ben = {
    firstName: 'Ben',
    lastName: 'Cole',
    level: 'beginner',
    groupName: 'Otters',
    colorHex: '#f97316',
  };
  const {rows, additions} = planImport(
    [
      {...ANA, lastName: ' MUN\u0303OZ', groupName: 'Unused'},
      {...ANA, level: 'beginner', groupName: 'tiburones 🦈'},
      ben,
      {...ben, firstName: 'BEN'},
    ],
    {students: [aStudent(ANA)], groups: [SHARKS]},
  );
  expect(rows.map(row => row.isDuplicate)).toEqual([true, false, false, true]);
  expect(additions.groups).toMatchObject([
    {name: 'Otters', colorHex: '#f97316'},
  ]);
  expect(additions.students.map(({groupId}) => groupId)).toEqual([
    'sharks',
    additions.groups[0].id,
  ]);
});
