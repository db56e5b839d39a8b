import {newRecord, touched} from 'data/redux/records';
import type {Group, Roster, Student} from 'domain/roster';
import {nameKey} from 'domain/text';
import {GROUP_COLOURS} from 'theme/palettes';

import type {SharedStudent} from './link';

interface ImportRow {
  shared: SharedStudent;
  /** Already on the roster, or earlier in the same link. */
  isDuplicate: boolean;
}

const shareKey = ({firstName, lastName, level}: SharedStudent) =>
  [nameKey(firstName), nameKey(lastName), level].join('\n');

/** What importing would do: a row for each student in the link, and the records to add. */
export function planImport(incoming: readonly SharedStudent[], roster: Roster) {
  const known = new Set(roster.students.map(shareKey));
  const groupIds = new Map(
    roster.groups.map(({id, name}) => [nameKey(name), id]),
  );
  const groups: Group[] = [];
  const students: Student[] = [];

  function groupIdFor({groupName, colorHex}: SharedStudent) {
    if (groupName && !groupIds.has(nameKey(groupName))) {
      const group = newRecord({
        name: groupName,
        colorHex: colorHex ?? GROUP_COLOURS.grey,
      });
      groups.push(group);
      groupIds.set(nameKey(groupName), group.id);
    }
    return groupIds.get(nameKey(groupName ?? '')) ?? null;
  }

  const rows = incoming.map((shared): ImportRow => {
    const isDuplicate = known.has(shareKey(shared));
    if (!isDuplicate) {
      const {firstName, lastName, level} = shared;
      known.add(shareKey(shared));
      students.push(
        touched(
          newRecord({firstName, lastName, level, groupId: groupIdFor(shared)}),
        ),
      );
    }
    return {shared, isDuplicate};
  });

  return {rows, additions: {students, groups}};
}
