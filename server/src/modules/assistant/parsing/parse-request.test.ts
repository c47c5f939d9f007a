import { describe, expect, it } from 'vitest';

import { formatDate, formatTime } from '../calendar.ts';
import { buildSchedule } from '../schedule.ts';
import { parseRequest } from './parse-request.ts';

/** The reference date is a Wednesday. */
function parseText(text, overrides = {}) {
  return parseRequest({
    text,
    referenceDate: '2027-01-06',
    timezone: 'UTC',
    locale: 'en-GB',
    ...overrides,
  });
}

function listPlanDates(text, answers = {}) {
  const { dates, dayCount } = buildSchedule(parseText(text), answers);
  return dates.slice(0, dayCount).map((date) => date.format('D MMM'));
}

describe('type', () => {
  it.each([
    ['roadtrip to Goa', 'roadTrip'],
    ['Delhi to Jaipur tomorrow', 'roadTrip'],
    ['LA to Joshua Tree', 'roadTrip'],
    ['toronto - ottawa - quebec city', 'roadTrip'],
    ['vegas > zion > grand canyon', 'roadTrip'],
    ['knitting for beginners', 'workshop'],
    ['hiking near Munich', 'trek'],
    ['West Highland Way in May', 'trek'],
    ['pottery class', 'workshop'],
    ['family reunion', 'family'],
    ['birthday dinner', 'other'],
  ])('reads "%s" as %s', (text, expectedType) => {
    expect(parseText(text).type).toBe(expectedType);
  });

  it('prefers the text to the hint', () => {
    expect(parseText('road trip to Goa', { typeHint: 'trek' }).type).toBe('roadTrip');
  });

  it('uses the hint if the text names no type', () => {
    expect(parseText('trip to Manali', { typeHint: 'trek' }).type).toBe('trek');
  });
});

describe('subject', () => {
  it('keeps the ordinal of a birthday', () => {
    expect(parseText('mums 70th in York').subject).toBe('mums 70th');
  });
});

describe('start date', () => {
  it.each([
    ['tmrw', '2027-01-07'],
    ['the day after tomorrow', '2027-01-08'],
    ['this Friday', '2027-01-08'],
    ['next Friday', '2027-01-15'],
    ['Friday next week', '2027-01-15'],
    ['this weekend', '2027-01-09'],
    ['in two weeks', '2027-01-20'],
    ['a week from Saturday', '2027-01-16'],
    ['Sat 6th March', '2027-03-06'],
    ['March 6, 2028', '2028-03-06'],
    ['2 Jan', '2028-01-02'],
    ['2027-03-06', '2027-03-06'],
    ['on the 20th', '2027-01-20'],
    ['the 20th of next month', '2027-02-20'],
    ['the last Friday in May', '2027-05-28'],
    ['the first weekend of June', '2027-06-05'],
    ['May twenty nine', '2027-05-29'],
    ['next week, maybe on Tuesday', '2027-01-12'],
    ['1/5-7/5/2028', '2028-05-01'],
    ['the third week of March', '2027-03-15'],
    ['Fri 12th to Sun 14th Feb', '2027-02-12'],
    ['Good Friday', '2027-03-26'],
    ['the Friday after Easter', '2027-04-02'],
    ['6 April, 10 bikes', '2027-04-06'],
    ['in May, start on the 8th', '2027-05-08'],
    ['over Easter', '2027-03-26'],
    ['not this weekend but the one after', '2027-01-16'],
    ['not Friday, Saturday', '2027-01-09'],
    ['€12 December 27', '2027-12-27'],
  ])('reads "%s" as %s', (phrase, expectedDate) => {
    expect(formatDate(parseText(`hike ${phrase}`).dates.start)).toBe(expectedDate);
  });

  it.each([
    ['en-GB', '2027-04-03'],
    ['en-US', '2027-03-04'],
  ])('reads 3/4 in the order of the locale %s', (locale, expectedDate) => {
    expect(formatDate(parseText('hike on 3/4', { locale }).dates.start)).toBe(expectedDate);
  });

  it.each(['next month', 'next week', 'mid March', 'this summer'])(
    'reads "%s" as vague',
    (phrase) => {
      expect(parseText(`hike ${phrase}`).dates).toEqual({
        vaguePeriod: expect.objectContaining({ phrase }),
      });
    },
  );

  it.each(['Friday 6 March', 'Friday or Saturday', 'w/c 9 March', 'sat 17th'])(
    'reads "%s" as two conflicting dates',
    (phrase) => {
      expect(parseText(`hike ${phrase}`).dates.conflictingDates).toHaveLength(2);
    },
  );

  it.each([
    'for 4 days from the city',
    'we may want some sun',
    'for my 30th',
    'to Goa, back on Sunday',
    'on 31 February',
    'on 31st April',
  ])('finds no date in "%s"', (phrase) => {
    expect(parseText(`road trip ${phrase}`).dates.start).toBeUndefined();
  });
});

describe('day count', () => {
  it.each([
    ['for 4 days', 4],
    ['a five-day', 5],
    ['3 nights', 4],
    ['2N/3D', 3],
    ['for a week', 7],
    ['long weekend', 3],
    ['Memorial Day weekend', 3],
    ['Easter weekend', 4],
    ['April 6, 10 bikes, 2 days', 2],
    ['day trip', 1],
    ['12-15 March', 4],
    ['March 12 to 15', 4],
    ['30 Dec to 2 Jan', 4],
    ['next Friday, back on Sunday', 3],
    ['from Chicago to Denver in 5 days', 5],
  ])('reads "%s" as %i days', (phrase, expectedDayCount) => {
    expect(buildSchedule(parseText(`road trip ${phrase}`), {}).dayCount).toBe(expectedDayCount);
  });
});

describe('session dates', () => {
  it.each([
    ['three Saturdays from 6 March, 10 to 4', ['6 Mar', '13 Mar', '20 Mar']],
    ['on 6, 13 and 27 March', ['6 Mar', '13 Mar', '27 Mar']],
    ['on March 6, 13 and 27', ['6 Mar', '13 Mar', '27 Mar']],
    ['Tuesdays and Thursdays for 2 weeks from 1 March', ['2 Mar', '4 Mar', '9 Mar', '11 Mar']],
    ['every other Monday, 3 sessions, from 1 March', ['1 Mar', '15 Mar', '29 Mar']],
    ['weekly from 1 March until 15 March', ['1 Mar', '8 Mar', '15 Mar']],
    ['every Sunday in May', ['2 May', '9 May', '16 May', '23 May', '30 May']],
    ['two Monday evenings from 1 March', ['1 Mar', '8 Mar']],
    ['Monday evenings from 1 March for 2 weeks', ['1 Mar', '8 Mar']],
  ])('reads "%s"', (phrase, expectedDates) => {
    expect(listPlanDates(`workshop ${phrase}`)).toEqual(expectedDates);
  });

  it('moves a range to the start date of an answer', () => {
    expect(listPlanDates('workshop 6-7 March', { startDate: '2027-04-01' })).toEqual([
      '1 Apr',
      '2 Apr',
    ]);
  });
});

describe('times', () => {
  it.each([
    ['10 to 4', '10:00', '16:00'],
    ['6 March 10 to 4', '10:00', '16:00'],
    ['7-9pm', '19:00', '21:00'],
    ['Saturdays in May 10am-2pm', '10:00', '14:00'],
    ['9-11am', '09:00', '11:00'],
    ['9:30 – 17:00', '09:30', '17:00'],
    ['from 8pm till 1am', '20:00', '01:00'],
  ])('reads "%s" as %s to %s', (phrase, expectedStart, expectedEnd) => {
    const { startMinutes, endMinutes } = parseText(`workshop ${phrase}`).times;

    expect([startMinutes, endMinutes].map(formatTime)).toEqual([expectedStart, expectedEnd]);
  });

  it.each([
    ['hike at 6', '06:00'],
    ['Snowdon at 7', '07:00'],
    ['night trek', '20:00'],
    ['ride back on Sunday night, leaving Saturday at 6', '06:00'],
    ['dinner at 8', '20:00'],
    ['drive at 5.30pm', '17:30'],
    ['drive on Friday evening', '18:00'],
  ])('starts "%s" at %s', (text, expectedStart) => {
    expect(formatTime(parseText(text).times.startMinutes)).toBe(expectedStart);
  });
});

describe('group size', () => {
  it.each([
    ['6 people', 6],
    ['six of us', 6],
    ['for 4', 4],
    ['with 3 friends', 4],
    ['a family of five', 5],
    ['2 adults and 3 kids', 5],
    ['3 couples', 6],
    ['me + 3', 4],
    ['w/ my wife and 2 kids', 4],
    ['with my parents', 3],
    ['for 4 days', undefined],
  ])('reads "%s" as %s', (phrase, expectedGroupSize) => {
    expect(parseText(`road trip ${phrase}`).groupSize).toBe(expectedGroupSize);
  });
});

describe('capacity', () => {
  it.each([
    ['max 12', 12],
    ['12 people max', 12],
    ['12 seats', 12],
    ['10 places', 10],
    ['limited to 8', 8],
    ['up to 20 students', 20],
    ['9 people', undefined],
    ['a group of 9', undefined],
    ['max 3 hours', undefined],
  ])('reads "%s" as %s', (phrase, expectedCapacity) => {
    expect(parseText(`workshop, ${phrase}`).capacity).toBe(expectedCapacity);
  });
});

describe('place mentions', () => {
  it('assigns a role by preposition', () => {
    expect(parseText('we want to drive from St. Paul to Paris, Texas via Tulsa').mentions).toEqual([
      { role: 'origin', text: 'St. Paul' },
      { role: 'destination', text: 'Paris, Texas' },
      { role: 'via', text: 'Tulsa' },
    ]);
  });

  it.each([
    ['easy rajgad trek', [{ role: 'location', text: 'rajgad' }]],
    ['company hike', [{ role: 'bare', text: 'company' }]],
    ['road trip in a camper', []],
  ])('tells a name from a description in "%s"', (text, expectedMentions) => {
    expect(parseText(text).mentions).toEqual(expectedMentions);
  });

  it('does not take "the city" for a name', () => {
    expect(parseText('road trip from the city').mentions).toEqual([]);
  });
});
