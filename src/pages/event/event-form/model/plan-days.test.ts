import {
  buildPlanInput,
  changeStartTime,
  createNextDay,
  moveAgendaItem,
  swapStops,
} from './plan-days';

const MUNICH = { label: 'Munich', lat: 48, lng: 11, kind: 'meetup', time: '09:00' };
const SALZBURG = { label: 'Salzburg', lat: 47, lng: 13, kind: 'overnight', time: '11:00' };
const LUNCH = { start: '12:00', end: '13:00', title: 'Lunch' };

function buildDay(overrides) {
  return { dayOffset: 0, startTime: '09:00', stops: [], notes: '', agenda: [], ...overrides };
}

it('keeps an agenda item with its day when that day moves after another', () => {
  const days = [
    buildDay({ dayOffset: 9, agenda: [{ ...LUNCH, dayIndex: 0 }] }),
    buildDay({ dayOffset: 7 }),
  ];

  expect(buildPlanInput(days).agenda).toEqual([{ ...LUNCH, dayIndex: 1 }]);
});

it('repeats the interval of the last two days', () => {
  expect(createNextDay([buildDay(), buildDay({ dayOffset: 7 })], '08:00').dayOffset).toBe(14);
});

it('starts a new day at the last stop of the previous one', () => {
  const { stops } = createNextDay([buildDay({ stops: [MUNICH, SALZBURG] })], '08:00');

  expect(stops).toEqual([{ ...SALZBURG, kind: 'start', time: null }]);
});

it('shifts stops and agenda items with the start time', () => {
  const day = changeStartTime(buildDay({ stops: [SALZBURG], agenda: [LUNCH] }), '09:30');

  expect(day).toMatchObject({
    stops: [{ time: '11:30' }],
    agenda: [{ start: '12:30', end: '13:30' }],
  });
});

it('keeps the duration of an agenda item when its start moves', () => {
  expect(moveAgendaItem(LUNCH, '13:30')).toMatchObject({ start: '13:30', end: '14:30' });
});

it('keeps the times in order when two stops swap', () => {
  expect(swapStops([MUNICH, SALZBURG], 0, 1)).toMatchObject([
    { label: 'Salzburg', time: '09:00' },
    { label: 'Munich', time: '11:00' },
  ]);
});
