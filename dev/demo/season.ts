import dayjs from 'dayjs';
import {v4 as uuid} from 'uuid';

import {nearestDistance} from 'domain/distance';
import type {Pool} from 'domain/pool';
import {RELAY_LEGS} from 'domain/relay';
import type {Student} from 'domain/roster';
import type {Session, Stroke, Swim} from 'domain/session';

import {cycle} from './squad';

interface Plan {
  title: string;
  style: Stroke;
  distanceM: number;
  repeats?: number;
  event?: 'individual' | 'relay';
  notes?: string;
}

/** Each makes a session of six swims. */
export const SINGLE_HEATS: Plan[] = [
  {title: 'Time trial', style: 'freestyle', distanceM: 100},
  {title: 'Sprints from the blocks', style: 'freestyle', distanceM: 50},
  {title: 'Backstroke pace work', style: 'backstroke', distanceM: 200},
  {
    title: 'Club night',
    style: 'breaststroke',
    distanceM: 100,
    event: 'individual',
  },
  {title: 'Medley test', style: 'medley', distanceM: 200},
];

export const CLUB_PROGRAMME: Plan[] = [
  {
    title: 'Threshold set',
    style: 'freestyle',
    distanceM: 100,
    repeats: 8,
    notes: 'On 1:45. Hold the stroke count through the last length.',
  },
  {title: 'Winter gala', style: 'medley', distanceM: 200, event: 'relay'},
  ...SINGLE_HEATS,
];

const LANES = 6;
const MS_PER_METRE = {
  competitive: 620,
  advanced: 720,
  intermediate: 880,
  beginner: 1150,
};
const STROKE_FACTOR = {
  freestyle: 1,
  backstroke: 1.12,
  breaststroke: 1.26,
  butterfly: 1.1,
  medley: 1.16,
};

/** Scattered over 0 to 1, and the same on every run. */
const noise = (seed: number) => Math.abs(Math.sin(seed * 91.7 + 1) * 1e4) % 1;

interface Season {
  count: number;
  plans: Plan[];
  hoursApart: number;
  pools: Pool[];
  students: Student[];
}

/** Sessions from yesterday backwards, in which everyone gets a little faster. */
export function demoSeason({
  count,
  plans,
  hoursApart,
  pools,
  students,
}: Season): Session[] {
  const latest = dayjs().subtract(1, 'day').hour(17).startOf('hour');
  return Array.from({length: count}, (_, age) => {
    const {
      title,
      style,
      repeats = 1,
      event,
      notes = '',
      ...plan
    } = cycle(plans, age);
    const {id, name, lengthM} = cycle(pools, age % 9 === 8 ? 1 : 0);
    const isRelay = event === 'relay';
    const distanceM = nearestDistance(plan.distanceM, lengthM, isRelay);
    const splitCount = isRelay ? RELAY_LEGS : distanceM / lengthM;
    const startedAt = latest.subtract(age * hoursApart, 'hour').toISOString();

    const swims = Array.from({length: LANES * repeats}, (__, index): Swim => {
      const lane = index % LANES;
      const student: Student | undefined = cycle(students, age * LANES + lane);
      const team = Array.from(
        {length: isRelay ? RELAY_LEGS : 0},
        (___, leg) => cycle(students, leg * LANES + lane).id,
      );
      const form =
        1 +
        0.08 * (age / count) +
        0.04 * noise(lane) +
        0.02 * noise(age * 97 + index);
      const paceMs =
        MS_PER_METRE[student?.level ?? 'intermediate'] *
        STROKE_FACTOR[style] *
        form;
      return {
        id: uuid(),
        laneNumber: lane + 1,
        repeat: Math.floor(index / LANES) + 1,
        studentId: isRelay ? null : (student?.id ?? null),
        team,
        style,
        distanceM,
        status: 'finished',
        cumulativeMs: Array.from({length: splitCount}, (___, split) =>
          Math.round(
            (paceMs *
              distanceM *
              (split + 0.92 + 0.05 * noise(age + index * 13 + split))) /
              splitCount,
          ),
        ),
        approximate: false,
      };
    });

    return {
      id: uuid(),
      title,
      notes,
      startedAt,
      createdAt: startedAt,
      pool: {id, name, lengthM},
      event: event
        ? {
            name: isRelay ? 'Mixed relay' : 'Open final',
            style,
            distanceM,
            isRelay,
          }
        : null,
      swims,
    };
  });
}
