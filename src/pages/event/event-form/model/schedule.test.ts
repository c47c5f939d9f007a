import { applyPlan, applyStartTime } from './schedule';

function buildPlan(dayOffsets, startTime = '10:00') {
  const days = dayOffsets.map((dayOffset) => ({ dayOffset, startTime, stops: [], notes: '' }));
  return { days, agenda: [] };
}

const schedule = {
  startDate: '2027-03-06',
  startTime: '10:00',
  endDate: '2027-03-20',
  plan: buildPlan([0, 7, 14]),
};

describe('applyPlan', () => {
  it.each([
    [[0, 7, 21], '2027-03-06', '2027-03-27', [0, 7, 21]],
    [[0, 7, 13], '2027-03-06', '2027-03-19', [0, 7, 13]],
    [[0, 7], '2027-03-06', '2027-03-13', [0, 7]],
    [[7, 14, 21], '2027-03-13', '2027-03-27', [0, 7, 14]],
    [[-1, 7, 14], '2027-03-05', '2027-03-20', [0, 8, 15]],
  ])(
    'spans the sessions at offsets %j from %s to %s',
    (offsets, startDate, endDate, expectedOffsets) => {
      expect(applyPlan(schedule, buildPlan(offsets), true)).toMatchObject({
        startDate,
        endDate,
        plan: buildPlan(expectedOffsets),
      });
    },
  );

  it("keeps a trip's dates when its first and last day are removed", () => {
    expect(applyPlan(schedule, buildPlan([7]), false)).toMatchObject({
      startDate: '2027-03-06',
      endDate: '2027-03-20',
    });
  });

  it('keeps a shortened endDate when the days after it are unchanged', () => {
    const shortenedSchedule = { ...schedule, endDate: '2027-03-13' };

    expect(applyPlan(shortenedSchedule, schedule.plan, true).endDate).toBe('2027-03-13');
  });

  it('moves startTime with the start of the first day', () => {
    expect(applyPlan(schedule, buildPlan([0, 7, 14], '11:00'), false).startTime).toBe('11:00');
  });
});

describe('applyStartTime', () => {
  it('shifts only the first day', () => {
    const { days } = applyStartTime(schedule, '08:30');

    expect(days.map((day) => day.startTime)).toEqual(['08:30', '10:00', '10:00']);
  });

  it('keeps a first day that has its own start time', () => {
    const { days } = applyStartTime({ ...schedule, startTime: '09:30' }, '08:30');

    expect(days[0].startTime).toBe('10:00');
  });
});
