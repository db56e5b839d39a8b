import {poolInput} from 'domain/pool';
import {groupInput, indexByName, studentInput} from 'domain/roster';
import {sessionTextInput} from 'domain/session';
import {createTranslator} from 'i18n';
import en from 'i18n/en';
import es from 'i18n/es';

import {aStudent} from '../fixtures/builders';

const read = (schema, text) => {
  const {data, error} = schema.safeParse(text);
  return error ? `!${error.issues[0].message}` : data;
};

test.each([
  ['  María \u00a0 José\n', 'María José'],
  ['Mari\u0301a', 'María'],
  ['\u202aAna\u202c', 'Ana'],
  ['🏊'.repeat(40), '🏊'.repeat(40)],
  ['a'.repeat(41), '!tooLong'],
  [' \u200b ', '!required'],
])('the name %j reads as %j', (typed, result) => {
  expect(read(studentInput.shape.firstName, typed)).toBe(result);
});

test.each([
  [' 25 m', 25],
  ['50M', 50],
  ['25,0', 25],
  ['100', 100],
  ['9', '!wholeNumber'],
  ['101', '!wholeNumber'],
  ['33.3', '!wholeNumber'],
  ['25 yd', '!wholeNumber'],
  ['', '!wholeNumber'],
])('the pool length %j reads as %j', (typed, result) => {
  expect(read(poolInput.shape.lengthM, typed)).toBe(result);
});

test.each([
  ['1E90FF', '#1e90ff'],
  [' #1e90ff ', '#1e90ff'],
  ['#F80', '#ff8800'],
  ['#12345', '!hexColour'],
  ['#1e90ff00', '!hexColour'],
])('the colour %j reads as %j', (typed, result) => {
  expect(read(groupInput([]).shape.colorHex, typed)).toBe(result);
});

test('a group’s name is taken whatever its case, spacing or Unicode form', () => {
  const {name} = groupInput([{name: 'Delfín'}]).shape;
  expect([' DELFI\u0301N ', 'Delfin'].map(typed => read(name, typed))).toEqual([
    '!groupNameTaken',
    'Delfin',
  ]);
});

test.each([
  ['title', 80],
  ['notes', 2000],
])('a session’s %s holds %i characters', (field, limit) => {
  expect(read(sessionTextInput.shape[field], 'ñ'.repeat(limit))).toHaveLength(
    limit,
  );
  expect(read(sessionTextInput.shape[field], 'ñ'.repeat(limit + 1))).toBe(
    '!tooLong',
  );
});

test('search ignores case, accents and word order, and sorts by name', () => {
  const search = indexByName([
    aStudent({firstName: 'Zoe'}),
    aStudent({firstName: 'Álvaro', lastName: 'Muñoz'}),
  ]);
  const found = query => search(query).map(student => student.firstName);
  expect(found('')).toEqual(['Álvaro', 'Zoe']);
  expect(found(' MUNOZ, alv ')).toEqual(['Álvaro']);
});

describe('translations', () => {
  test('take the same values in both languages', () => {
    const placeholders = dictionary =>
      Object.values(dictionary)
        .flatMap(Object.entries)
        .map(([key, message]) => [
          key,
          JSON.stringify(message)
            .match(/%\{\w+\}/g)
            ?.sort(),
        ]);
    expect(placeholders(es)).toEqual(placeholders(en));
  });

  test('name the strokes as the coach’s country does', () => {
    const breaststroke = country =>
      createTranslator({language: 'es', country}).t('swim.breaststroke');
    expect(['ES', 'MX'].map(breaststroke)).toEqual(['Braza', 'Pecho']);
  });

  test('leave a name that looks like a placeholder as typed', () => {
    const {t} = createTranslator({language: 'en'});
    expect(
      t('session.deleteConsequence', {title: '%{count} $& $1', count: 2}),
    ).toContain('“%{count} $& $1”');
  });
});
