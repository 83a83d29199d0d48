import {
  bar,
  bareSlots,
  column,
  dial,
  meter,
  modeGauge,
  number,
  row,
  slot,
  slots,
  speed,
  stackedTiles,
  tape,
  tiles,
  trace,
  type Design,
} from './cells';

/** Settings store the id, so an id never changes. The first design is the free one. */
export const DESIGNS: readonly Design[] = [
  {
    id: 'standard',
    name: 'Standard',
    tall: column([2, row(speed, modeGauge)], [4.2, meter('rings')], [1.1, tiles]),
    wide: row([1.3, column([2.2, row(speed, modeGauge)], tiles)], meter('rings')),
  },
  {
    id: 'big-speed',
    name: 'Big speed',
    tall: column([5, speed], [2, modeGauge], [1.2, tiles]),
    wide: row([2.6, speed], [1.4, modeGauge], stackedTiles),
  },
  {
    id: 'classic',
    name: 'Classic',
    tall: column([5, dial('speed', 'needle')], [1.8, modeGauge], [1.1, tiles]),
    wide: row([1.4, dial('speed', 'needle')], column([1.8, modeGauge], ...slots('row'))),
  },
  {
    id: 'arc',
    name: 'Arc',
    tall: column(
      [4, dial('speed', 'arc')],
      [1.5, row(bar('longG', 'headed'), bar('totalG', 'headed'))],
      [1.6, modeGauge],
      [1.2, bareSlots],
    ),
    wide: row(
      column(bar('longG', 'headed'), modeGauge, bar('totalG', 'headed')),
      [2, dial('speed', 'arc')],
      column(...slots('plain')),
    ),
  },
  {
    id: 'twin',
    name: 'Twin',
    tall: row(
      [2, column(dial('speed', 'needle'), meter('radar', false))],
      column(...slots('plain'), modeGauge),
    ),
    wide: column(
      [3.2, row(dial('speed', 'needle'), modeGauge, meter('radar', false))],
      row(...slots('row')),
    ),
  },
  {
    id: 'g-force',
    name: 'G-force',
    tall: column(
      [5, meter('radar')],
      [1.7, modeGauge],
      [1.8, row(speed, column(...slots('line')))],
    ),
    wide: row(column(speed, modeGauge), [2.2, meter('radar')], column(...slots('plain'))),
  },
  {
    id: 'lap-first',
    name: 'Lap first',
    tall: column(
      [2.2, slot('first', 'plain')],
      [2, slot('second', 'tile')],
      [1.3, row(slot('third', 'tile'), number('speed', 'tile'), modeGauge)],
    ),
    wide: column(
      [2, row([1.2, slot('first', 'plain')], slot('second', 'tile'))],
      row(slot('third', 'tile'), number('speed', 'tile'), modeGauge),
    ),
  },
  {
    id: 'head-up',
    name: 'Head-up',
    mirrored: true,
    tall: column(
      [3, speed],
      [1.6, row(slot('first', 'plain'), modeGauge)],
      [1.1, row(slot('second', 'plain'), slot('third', 'plain'))],
    ),
    wide: row([1.8, speed], modeGauge, column(...slots('plain'))),
  },
  {
    id: 'bars',
    name: 'Bars',
    tall: column(
      [2.2, row(bar('speed', 'headed'), modeGauge)],
      bar('longG', 'level'),
      bar('latG', 'level'),
      bareSlots,
    ),
    wide: column(
      [
        2.4,
        row(bar('speed', 'headed'), modeGauge, column(bar('longG', 'level'), bar('latG', 'level'))),
      ],
      bareSlots,
    ),
  },
  {
    id: 'columns',
    name: 'Columns',
    tall: column(
      [5, row(bar('longG', 'upright'), [1.5, bar('speed', 'upright')], bar('totalG', 'upright'))],
      [1.8, modeGauge],
      [1.1, tiles],
    ),
    wide: row(bar('longG', 'upright'), [1.3, bar('speed', 'upright')], bar('totalG', 'upright'), [
      2.2,
      column([1.8, modeGauge], ...slots('row')),
    ]),
  },
  {
    id: 'aviator',
    name: 'Aviator',
    tall: row(tape, [
      1.25,
      column([2.4, meter('rings', false)], [1.3, modeGauge], ...slots('plain')),
    ]),
    wide: row(tape, [1.6, meter('rings')], [1.3, column([1.8, modeGauge], ...slots('line'))]),
  },
  {
    id: 'trace',
    name: 'Trace',
    tall: column([5, trace('speed')], [1.8, modeGauge], [1.1, tiles]),
    wide: column([2.4, trace('speed')], [1.1, row(...slots('tile'), modeGauge)]),
  },
  {
    id: 'telemetry',
    name: 'Telemetry',
    tall: column(trace('speed'), trace('longG'), trace('latG'), modeGauge, [0.6, bareSlots]),
    wide: row(
      [2.4, column(trace('speed'), trace('longG'), trace('latG'))],
      column(...slots('plain')),
      modeGauge,
    ),
  },
  {
    id: 'grid',
    name: 'Grid',
    tall: column(
      [1.5, row(number('speed', 'tile'), modeGauge)],
      row(slot('first', 'tile'), slot('second', 'tile')),
      row(slot('third', 'tile'), number('totalG', 'tile')),
      row(number('longG', 'tile'), number('latG', 'tile')),
    ),
    wide: column(
      row(number('speed', 'tile'), modeGauge, number('longG', 'tile'), number('latG', 'tile')),
      tiles,
    ),
  },
  {
    id: 'pit-board',
    name: 'Pit board',
    tall: column(...slots('row'), number('speed', 'row'), [1.3, modeGauge]),
    wide: row([1.7, column(...slots('row'))], column(speed, modeGauge)),
  },
  {
    id: 'cluster',
    name: 'Cluster',
    tall: column(
      [2.8, dial('speed', 'sweep')],
      [2.2, row(dial('longG', 'arc'), dial('latG', 'arc'))],
      [1.6, modeGauge],
      [1.1, tiles],
    ),
    wide: column(
      [2.4, row(dial('longG', 'arc'), [1.9, dial('speed', 'sweep')], dial('latG', 'arc'))],
      [1.1, row(...slots('tile'), modeGauge)],
    ),
  },
];

/** A stored id that this release does not know reads as the first design. */
export const designById = (id: string): Design =>
  DESIGNS.find((design) => design.id === id) ?? DESIGNS[0];
