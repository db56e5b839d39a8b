import {decode, encodeURL} from 'js-base64';
import {z} from 'zod';

import {hexColour, studentInput, type Group, type Student} from 'domain/roster';
import {NAME_LIMIT, optionalLine, tidy} from 'domain/text';

export const LINK_SCHEME = 'lanetap://';
export const MAX_LINK_STUDENTS = 100;

const MAX_LINK_LENGTH = 128 * 1024;
const BROKEN_CHARACTER = '\ufffd';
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
 * Words after a link look like more of its base64url, and decode to noise, so
 * the payload ends where its first brace closes.
 */
function leadingObject(text: string) {
  let depth = 0;
  for (const {0: token, index} of text.matchAll(
    /[{}]|"[^"\\]*(\\.[^"\\]*)*"?/g,
  )) {
    depth += Number(token === '{') - Number(token === '}');
    if (depth === 0) {
      return text.slice(0, index + 1);
    }
  }
  return '';
}

/** Finds a link in any text. Null if there is none, or it can't be trusted. */
export function readLink(text: string): SharedStudent[] | null {
  if (text.length > MAX_LINK_LENGTH) {
    return null;
  }
  // Mail and messaging apps percent-encode, wrap lines and quote them with ">".
  const unwrapped = tidy(
    text.replace(/%[0-7][0-9a-f]/gi, decodeURIComponent),
  ).replace(/[ >]/g, '');
  const fragment = /import\/?#(e[\w+/-]+)/i.exec(unwrapped)?.[1] ?? '';
  try {
    // One character left over can only be noise, and would not decode.
    const json = leadingObject(
      decode(fragment.length % 4 === 1 ? fragment.slice(0, -1) : fragment),
    );
    return json.includes(BROKEN_CHARACTER)
      ? null
      : payload.parse(JSON.parse(json)).students;
  } catch {
    return null;
  }
}

export const pastedLinkInput = z.object({
  link: z
    .string()
    .transform(readLink)
    .refine(students => students !== null, 'link'),
});
