import sortBy from 'lodash/sortBy';
import tinycolor from 'tinycolor2';
import {z} from 'zod';

import {NAME_LIMIT, nameKey, requiredLine, searchKey} from './text';

// These keep the stored roster far below the 2 MB that Android can read back.
export const MAX_STUDENTS = 2000;
export const MAX_GROUPS = 500;

export const LEVELS = [
  'beginner',
  'intermediate',
  'advanced',
  'competitive',
] as const;
export type Level = (typeof LEVELS)[number];

export interface Student {
  id: string;
  firstName: string;
  lastName: string;
  level: Level;
  groupId: string | null;
  createdAt: string;
  updatedAt: string;
}

export interface Group {
  id: string;
  name: string;
  colorHex: string;
  createdAt: string;
}

export interface Roster {
  students: Student[];
  groups: Group[];
}

export const studentInput = z.object({
  firstName: requiredLine(NAME_LIMIT),
  lastName: requiredLine(NAME_LIMIT),
  level: z.enum(LEVELS),
  groupId: z.string().nullable(),
});

/** Reads "1E90FF", " #1e90ff" and "#f80" alike. */
export const hexColour = z
  .string()
  .refine(text => tinycolor(text).getFormat() === 'hex', 'hexColour')
  .transform(text => tinycolor(text).toHexString());

export const groupInput = (otherGroups: readonly Group[]) =>
  z.object({
    name: requiredLine(NAME_LIMIT).refine(
      name => !otherGroups.some(group => nameKey(group.name) === nameKey(name)),
      'groupNameTaken',
    ),
    colorHex: hexColour,
  });

type Named = Pick<Student, 'firstName' | 'lastName'>;

export const fullName = ({firstName, lastName}: Named) =>
  `${firstName} ${lastName}`;

/** "Ana V." for Ana de la Vega. */
export function shortName({firstName, lastName}: Named) {
  const letters = [...lastName];
  const initial =
    letters.find(letter => letter !== letter.toLowerCase()) ?? letters[0];
  return `${firstName} ${initial}.`;
}

/** Returns a search over the students, whose results are in name order. */
export function indexByName(students: readonly Student[]) {
  const entries = sortBy(
    students.map(student => ({student, key: searchKey(fullName(student))})),
    'key',
  );
  return (query: string): Student[] => {
    const words = searchKey(query).split(/[ ,]+/);
    return entries
      .filter(({key}) => words.every(word => key.includes(word)))
      .map(({student}) => student);
  };
}
