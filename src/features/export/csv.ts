import dayjs from 'dayjs';
import Papa from 'papaparse';

import {rankSwims} from 'domain/ranking';
import {sessionType} from 'domain/session';
import {splitsOf, totalMs} from 'domain/splits';
import type {MessageKey} from 'i18n';
import {createSwimLabels} from 'i18n/swimLabels';

import type {ExportSource} from './source';

const HEADER: MessageKey[] = [
  'document.session',
  'document.date',
  'document.type',
  'document.event',
  'document.pool',
  'document.poolLengthM',
  'document.repeat',
  'document.lane',
  'swim.student',
  'swim.style',
  'document.distanceM',
  'swim.status',
  'document.place',
  'document.split',
  'document.splitDistanceM',
  'document.relaySwimmer',
  'document.lapS',
  'document.cumulativeS',
  'document.totalS',
  'document.approximate',
];

/** A header and a row for each split, as the device's spreadsheet expects them. */
export function sessionCsv({
  session,
  students,
  translator,
}: ExportSource): string {
  const {t, locale} = translator;
  const labels = createSwimLabels(t, students);
  const [decimalMark, delimiter] =
    locale.decimalSeparator === ',' ? [',', ';'] : ['.', ','];
  const seconds = (ms: number) =>
    (ms / 1000).toFixed(2).replace('.', decimalMark);
  const places = new Map(
    rankSwims(session.event ? session.swims : []).map(row => [
      row.swim,
      row.place,
    ]),
  );

  const sessionCells = [
    session.title,
    dayjs(session.startedAt).format('YYYY-MM-DD HH:mm'),
    t(`swim.${sessionType(session)}`),
    session.event?.name,
    session.pool.name,
    session.pool.lengthM,
  ];
  const data = session.swims.flatMap(swim => {
    const swimCells = [
      swim.repeat,
      swim.laneNumber,
      labels.entrant(swim),
      t(`swim.${swim.style}`),
      swim.distanceM,
      t(`swim.${swim.status}`),
      places.get(swim),
    ];
    const approximate = t(swim.approximate ? 'document.yes' : 'document.no');
    return splitsOf(swim, session.pool.lengthM).map(split => [
      ...sessionCells,
      ...swimCells,
      split.number,
      split.distanceM,
      split.swimmerId && labels.student(split.swimmerId),
      seconds(split.lapMs),
      seconds(split.cumulativeMs),
      seconds(totalMs(swim)),
      approximate,
    ]);
  });

  const fields = HEADER.map(key => t(key));
  return (
    Papa.BYTE_ORDER_MARK +
    Papa.unparse({fields, data}, {delimiter, escapeFormulae: true})
  );
}
