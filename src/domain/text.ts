import {z} from 'zod';

/** Pasted text carries zero-width spaces, direction marks and broken characters. */
const STRAY =
  /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufffc\ufffd]/g;

/** One line of text, however it was typed or pasted. */
export const tidy = (text: string) =>
  text.replace(STRAY, '').normalize('NFC').replace(/\s+/g, ' ').trim();

/** Equal for names that differ only in case, spacing or Unicode form. */
export const nameKey = (text: string) =>
  tidy(text).normalize('NFKC').replace(/[‘’]/g, "'").toLowerCase();

/** Like `nameKey`, and blind to accents too. */
export const searchKey = (text: string) =>
  nameKey(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');

export const NAME_LIMIT = 40;

/** Counts characters as people do, so that an emoji is not two. */
export const atMost = (limit: number) =>
  z.refine<string>(
    text => text.length <= limit * 2 && [...text].length <= limit,
    {error: 'tooLong', params: {limit}},
  );

export const optionalLine = (limit: number) =>
  z.string().overwrite(tidy).check(atMost(limit));

export const requiredLine = (limit: number) =>
  optionalLine(limit).min(1, 'required');
