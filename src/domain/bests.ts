import {STROKES, swimmersOf, type Session, type Swim} from './session';
import {isFinished, totalMs} from './splits';

export interface PastSwim {
  session: Session;
  swim: Swim;
}

const countsAsBest = ({session, swim}: PastSwim) =>
  swim.studentId !== null && isFinished(swim) && !session.event?.isRelay;

/** Equal for swims whose times compare. */
export const disciplineKey = ({session, swim}: PastSwim) =>
  `${swim.studentId} ${swim.style} ${swim.distanceM} ${session.pool.lengthM}`;

/** A student's swims, relays included, in the order of `sessions`. */
export function swimsOfStudent(
  sessions: readonly Session[],
  studentId: string,
): PastSwim[] {
  return sessions.flatMap(session =>
    session.swims
      .filter(swim => swimmersOf(swim).includes(studentId))
      .map(swim => ({session, swim})),
  );
}

function fastestByDiscipline(newestFirst: readonly PastSwim[]) {
  const fastest = new Map<string, PastSwim>();
  for (const past of newestFirst.filter(countsAsBest)) {
    const held = fastest.get(disciplineKey(past));
    // Equalling a best doesn't take it from the older swim.
    if (!held || totalMs(past.swim) <= totalMs(held.swim)) {
      fastest.set(disciplineKey(past), past);
    }
  }
  return fastest;
}

/** The best of each stroke, distance and pool length, in that order. */
export const personalBests = (newestFirst: readonly PastSwim[]): PastSwim[] =>
  [...fastestByDiscipline(newestFirst).values()].sort(
    (a, b) =>
      STROKES.indexOf(a.swim.style) - STROKES.indexOf(b.swim.style) ||
      a.swim.distanceM - b.swim.distanceM ||
      a.session.pool.lengthM - b.session.pool.lengthM,
  );

/** Every swim that `best` is the best of, oldest first. */
export const progressionOf = (swims: readonly PastSwim[], best: PastSwim) =>
  swims
    .filter(
      past => countsAsBest(past) && disciplineKey(past) === disciplineKey(best),
    )
    .sort(
      (a, b) =>
        Date.parse(a.session.startedAt) - Date.parse(b.session.startedAt) ||
        a.swim.repeat - b.swim.repeat,
    );

/**
 * By how much each swim, by id, lowered its student's best. Only a best from an
 * earlier session can be lowered, so a student's first set is not full of them.
 */
export function bestImprovements(
  session: Session,
  history: readonly Session[],
): Map<string, number> {
  const students = new Set(session.swims.map(swim => swim.studentId));
  const standing = fastestByDiscipline(
    history
      .filter(other => other.startedAt < session.startedAt)
      .flatMap(other =>
        other.swims
          .filter(swim => students.has(swim.studentId))
          .map(swim => ({session: other, swim})),
      ),
  );
  const improvements = new Map<string, number>();
  for (const swim of session.swims) {
    const past = {session, swim};
    const held = standing.get(disciplineKey(past));
    if (held && countsAsBest(past) && totalMs(swim) < totalMs(held.swim)) {
      improvements.set(swim.id, totalMs(held.swim) - totalMs(swim));
      standing.set(disciplineKey(past), past);
    }
  }
  return improvements;
}
