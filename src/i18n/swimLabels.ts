import type {Pool} from 'domain/pool';
import {legStroke, RELAY_LEGS} from 'domain/relay';
import {fullName, type Student} from 'domain/roster';
import type {Session, Stroke, Swim} from 'domain/session';
import {totalMs, type Split} from 'domain/splits';
import {formatTime} from 'domain/time';

import type {Translate} from './index';

export const APPROXIMATE_MARK = '≈';

/** A time that stands for several swims is approximate if any of them is. */
export const timeFrom = (swims: readonly Swim[], ms: number) =>
  (swims.some(swim => swim.approximate) ? APPROXIMATE_MARK : '') +
  formatTime(ms);

/** Joins the parts that are there: "Lane 3 · 100 m Freestyle". */
export const dotted = (...parts: (string | false | null | undefined)[]) =>
  parts.filter(Boolean).join(' · ');

/** How screens, PDFs and CSVs all name the parts of a swim. */
export function createSwimLabels(
  t: Translate,
  students: ReadonlyMap<string, Student>,
) {
  const metres = (distanceM: number) => t('swim.metres', {distanceM});

  const distance = (distanceM: number, isRelay = false) =>
    isRelay
      ? `${RELAY_LEGS} × ${metres(distanceM / RELAY_LEGS)}`
      : metres(distanceM);

  function student(id: string | null) {
    if (id === null) {
      return t('swim.unassigned');
    }
    const found = students.get(id);
    return found ? fullName(found) : t('swim.deletedStudent');
  }

  return {
    distance,
    student,
    /** The student, or "Lane 3 team" for a relay. */
    entrant: (swim: Pick<Swim, 'studentId' | 'team' | 'laneNumber'>) =>
      swim.team.length > 0
        ? t('swim.team', {lane: swim.laneNumber})
        : student(swim.studentId),
    /** "200 m Backstroke", "4 × 100 m Medley" */
    discipline: (
      swim: Pick<Swim, 'style' | 'distanceM'> & {isRelay?: boolean},
    ) => `${distance(swim.distanceM, swim.isRelay)} ${t(`swim.${swim.style}`)}`,
    /** "Main pool · 25 m" */
    pool: ({name, lengthM}: Session['pool']) => `${name} · ${metres(lengthM)}`,
    /** "25 m · 6 lanes" */
    poolSize: ({lengthM, laneCount}: Pool) =>
      `${metres(lengthM)} · ${t('swim.lanes', {count: laneCount})}`,
    /** "Leg 2 · Breaststroke" */
    leg: (style: Stroke, index: number) =>
      dotted(
        t('swim.leg', {leg: index + 1}),
        t(`swim.${legStroke(style, index)}`),
      ),
    split: ({distanceM, number}: Split) =>
      distanceM === null ? String(number) : metres(distanceM),
    finalTime: (swim: Swim) => timeFrom([swim], totalMs(swim)),
  };
}
