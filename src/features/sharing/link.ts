import {decode, encodeURL} from 'js-base64';
import {z} from 'zod';

import {hexColour, studentInput, type Group, type Student} from 'domain/roster';
import {NAME_LIMIT, optionalLine, tidy} from 'domain/text';

export const LINK_SCHEME = 'lanetap://';
export const MAX_LINK_STUDENTS = 100;
export const MAX_LINK_LENGTH = 128 * 1024;

const LINK_VERSION = 1;

const sharedStudent = studentInput.omit({groupId: true}).extend({
  groupName: optionalLine(NAME_LIMIT).nullish(),
  colorHex: hexColour.nullish(),
});

export type SharedStudent = z.output<typeof sharedStudent>;

const payload = z.object({
  version: z.literal(LINK_VERSION),
  students: z
    .unknown()
    .array()
    .min(1)
    .max(MAX_LINK_STUDENTS)
    .pipe(sharedStudent.array()),
});

export function buildLink(
  students: readonly Student[],
  groups: readonly Group[],
) {
  const shared = students.map(({firstName, lastName, level, groupId}) => {
    const group = groups.find(({id}) => id === groupId);
    return {
      firstName,
      lastName,
      level,
      groupName: group?.name ?? null,
      colorHex: group?.colorHex ?? null,
    };
  });
  return `${LINK_SCHEME}import#${encodeURL(JSON.stringify({version: LINK_VERSION, students: shared}))}`;
}

/**
 * A payload may be broken over lines and followed by words, and both look like
 * base64url. It ends at the first break where it is whole: where the text so
 * far closes with a brace, and parses.
 */
function firstWholeJson(pieces: readonly string[]): unknown {
  const joined = pieces.join('');
  let end = 0;
  for (const piece of pieces) {
    end += piece.length;
    const lastTwoQuartets = joined.slice(
      Math.max(0, Math.ceil(end / 4) - 2) * 4,
      end,
    );
    try {
      if (end % 4 !== 1 && decode(lastTwoQuartets).trimEnd().endsWith('}')) {
        return JSON.parse(decode(joined.slice(0, end)));
      }
    } catch {
      // Cut inside a character or between students: read on.
    }
  }
  return undefined;
}

/** Finds a link in any text. Null if there is none, or it can't be trusted. */
export function readLink(text: string): SharedStudent[] | null {
  if (text.length > MAX_LINK_LENGTH) {
    return null;
  }
  const plain = tidy(text.replace(/%[0-7][0-9a-f]/gi, decodeURIComponent));
  const fragment = /import ?\/? ?#([\w+/ >-]+)/i.exec(plain)?.[1] ?? '';
  return (
    payload.safeParse(firstWholeJson(fragment.split(/[ >]+/))).data?.students ??
    null
  );
}

export const pastedLinkInput = z.object({
  link: z
    .string()
    .transform(readLink)
    .refine(students => students !== null, 'link'),
});
