import {newRecord, touched} from 'data/redux/records';
import type {Level, Roster} from 'domain/roster';
import {GROUP_COLOURS} from 'theme/palettes';

// The two lengths share no factor, so a full name comes round only after 667.
const FIRST_NAMES =
  'Lucía Noah Amara Mateo Freya Kenji Sofía Oliver Inés Tariq Maya Hugo Elena Liam Aisha Pablo Nora Iván Chloe Diego Yara Tomás Ruby'.split(
    ' ',
  );
const LAST_NAMES =
  'Fernández Bennett Okafor Ruiz Lindqvist Sato Muñoz Clarke Navarro Haddad Patel Moreau Petrova Walsh Khan Ibáñez Jensen Costa Martin Herrera Silva Vega Evans Rossi Kim Duarte Novak Peña Reid'.split(
    ' ',
  );

const GROUPS: [name: string, colorHex: string, level: Level][] = [
  ['Sharks', GROUP_COLOURS.blue, 'competitive'],
  ['Dolphins', GROUP_COLOURS.aqua, 'advanced'],
  ['Otters', GROUP_COLOURS.orange, 'intermediate'],
  ['Tadpoles', GROUP_COLOURS.green, 'beginner'],
];
const GROUP_RUN = 6;

export const cycle = <Item>(items: readonly Item[], index: number) =>
  items[index % items.length] as Item;

export function demoSquad(size: number): Roster {
  const groups = GROUPS.slice(0, Math.ceil(size / GROUP_RUN)).map(
    ([name, colorHex]) => newRecord({name, colorHex}),
  );
  const students = Array.from({length: size}, (_, index) => {
    const run = Math.floor(index / GROUP_RUN);
    return touched(
      newRecord({
        firstName: cycle(FIRST_NAMES, index),
        lastName: cycle(LAST_NAMES, index),
        level: cycle(GROUPS, run)[2],
        groupId: cycle(groups, run).id,
      }),
    );
  });
  return {students, groups};
}
