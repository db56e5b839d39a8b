import {RELAY_LEGS} from 'domain/relay';
import {fullName, type Student} from 'domain/roster';
import type {Session, Swim} from 'domain/session';
import {totalMs, type Split} from 'domain/splits';
import {formatTime} from 'domain/time';

import type {Translate} from './index';

export const APPROXIMATE_MARK = '≈';

export type SwimLabels = ReturnType<typeof createSwimLabels>;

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
    split: ({distanceM, number}: Split) =>
      distanceM === null ? String(number) : metres(distanceM),
    finalTime: (swim: Swim) =>
      (swim.approximate ? APPROXIMATE_MARK : '') + formatTime(totalMs(swim)),
  };
}
