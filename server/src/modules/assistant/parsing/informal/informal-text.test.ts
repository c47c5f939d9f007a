import { describe, expect, it } from 'vitest';

import { formatDate, formatTime } from '../../calendar.ts';
import { buildSchedule } from '../../schedule.ts';
import { parseRequest } from '../parse-request.ts';

/** The reference date is a Wednesday. */
const REQUEST = { referenceDate: '2027-01-06', timezone: 'UTC', locale: 'en-GB' };

function readText(text) {
  const parsed = parseRequest({ ...REQUEST, text });
  const { type, dates, times, groupSize, mentions } = parsed;
  return {
    type,
    groupSize,
    startDate: dates.start && formatDate(dates.start),
    startTime: times.startMinutes && formatTime(times.startMinutes),
    dayCount: buildSchedule(parsed, {}).dayCount,
    mentionTexts: mentions.map((mention) => mention.text),
  };
}

describe('shorthand', () => {
  it.each([
    ['hike nxt sat', { startDate: '2027-01-16' }],
    ['hike this wknd', { startDate: '2027-01-09' }],
    ['hike febuary 13', { startDate: '2027-02-13' }],
    ['workshop 11 n 12 feb', { dayCount: 2 }],
    ['drive march 24 through 29', { dayCount: 6 }],
    ['drive march 24 until 29', { dayCount: 6 }],
    ['hike 16 17 jan', { startDate: '2027-01-16' }],
    ['hike 16-17/1', { startDate: '2027-01-16' }],
    ['workshop 6-7 feb 9.30am', { startDate: '2027-02-06' }],
    ['workshop at 9 feb 6', { startDate: '2027-02-06' }],
    ['drive jan 30 kids tournament', { startDate: '2027-01-30' }],
    ['kolkata 2 digha', { mentionTexts: ['kolkata', 'digha'] }],
  ])('reads "%s" as %o', (text, expected) => {
    expect(readText(text)).toMatchObject(expected);
  });
});

describe('negations and corrections', () => {
  it.each([
    ['cant do saturday so hike sunday', { startDate: '2027-01-10' }],
    ['hike saturday actually no sunday', { startDate: '2027-01-10' }],
    ['hike moved from the 16th to the 23rd', { startDate: '2027-01-23' }],
    ['friday doesnt work, hike sunday', { startDate: '2027-01-10' }],
    ['hike at 7 actually make it 8', { startTime: '08:00' }],
    ['trek for 5 days no wait 4 days', { dayCount: 4 }],
    ['hike, was 6 of us now 4', { groupSize: 4 }],
    ['not a hike, just a drive', { type: 'roadTrip' }],
    ['drive to jaipur, avoid gurgaon', { mentionTexts: ['jaipur'] }],
    ['drive from pune sorry mumbai', { mentionTexts: ['mumbai'] }],
  ])('reads "%s" as %o', (text, expected) => {
    expect(readText(text)).toMatchObject(expected);
  });
});

describe('remarks', () => {
  it.each([
    ['workshop 20 feb rsvp by 10 feb', { startDate: '2027-02-20' }],
    ['hike 13 feb backup day 14 feb', { startDate: '2027-02-13' }],
    ['trip for jakes 30th on 12 feb', { startDate: '2027-02-12' }],
    ['trip, the hotel is 240 a night', { dayCount: undefined }],
    ['workshop at 2 ages 12-16', { startTime: '14:00' }],
    ['workshop 10 to 12.30 rs 800', { startTime: '10:00' }],
    ['catch up, its a 10 min walk from ours', { type: 'other' }],
  ])('reads "%s" as %o', (text, expected) => {
    expect(readText(text)).toMatchObject(expected);
  });
});

describe('type words', () => {
  it.each([
    ['toy drive at the school', { type: 'other' }],
    ['driving lesson done, road trip next', { type: 'roadTrip' }],
    ['trip to prague, maybe some hiking', { type: 'roadTrip' }],
    ['london to paris by train', { type: 'other' }],
    ['mums 70th lunch', { type: 'family' }],
  ])('reads "%s" as %o', (text, expected) => {
    expect(readText(text)).toMatchObject(expected);
  });
});

describe('clock forms', () => {
  it.each([
    ['workshop jan 27 noon to 1:30', { startTime: '12:00' }],
    ['drive fri midnight', { startTime: '23:59' }],
    ['hike half 8', { startTime: '08:30' }],
    ['dinner 7ish', { startTime: '19:00' }],
    ['ride 6 30 am', { startTime: '06:30' }],
    ['ride 0600', { startTime: '06:00' }],
    ['dinner 19 uhr', { startTime: '19:00' }],
    ['dinner friday 7.30', { startTime: '19:30' }],
    ['drive, leave by 5', { startTime: '05:00' }],
    ['salsa class thursdays at 8', { startTime: '20:00' }],
  ])('reads "%s" as %o', (text, expected) => {
    expect(readText(text)).toMatchObject(expected);
  });
});

describe('several times', () => {
  it.each([
    ['drive, game starts at 7pm so leave at noon', { startTime: '12:00' }],
    ['hike, sunrise is 7.20 so start at 4am', { startTime: '04:00' }],
    ['drive, reach by 1pm', { startTime: undefined }],
    ['drive for the concert, 7pm', { startTime: undefined }],
  ])('reads "%s" as %o', (text, expected) => {
    expect(readText(text)).toMatchObject(expected);
  });
});

describe('several dates', () => {
  it.each([
    ['trip next weekend, leaving friday', { startDate: '2027-01-15' }],
    ['trip 22-24 jan, leaving friday', { startDate: '2027-01-22' }],
    ['sunday lunch in bari 17 jan', { startDate: '2027-01-17' }],
    ['trip for valentines, 13 feb', { startDate: '2027-02-13' }],
  ])('reads "%s" as %o', (text, expected) => {
    expect(readText(text)).toMatchObject(expected);
  });
});

describe('lengths', () => {
  it.each([
    ['trip on fri 22nd for the weekend', { dayCount: 3 }],
    ['drive on saturday, back by 6pm', { dayCount: 1 }],
    ['drive on saturday, back the next day', { dayCount: 2 }],
    ['trip, 2 nights in rome, 3 nights in pisa', { dayCount: 6 }],
    ['drive to duluth in 10 days, 2 nights', { dayCount: 3 }],
    ['course, 4 weeks mon-fri from 1 feb', { dayCount: 20 }],
    ['class, 3 afternoons from 2 feb', { dayCount: 3 }],
  ])('reads "%s" as %o', (text, expected) => {
    expect(readText(text)).toMatchObject(expected);
  });
});

describe('head counts', () => {
  it.each([
    ['hike, we r 6', { groupSize: 6 }],
    ['hike, 10 of us, 3 kids', { groupSize: 10 }],
    ['hike, 3 friends and me', { groupSize: 4 }],
    ['hike, me austin and charlotte', { groupSize: 3 }],
    ['hike, 4 adults plus the kids', { groupSize: undefined }],
    ['hike, 6 people, maybe 9 people', { groupSize: undefined }],
  ])('reads "%s" as %o', (text, expected) => {
    expect(readText(text)).toMatchObject(expected);
  });
});

describe('dates that need a question', () => {
  it.each([
    'hike 16 or 23 jan',
    'hike after the 20th',
    'hike on a saturday',
    'hike the weekend of holi',
    'trip for 27 april, going the day before',
    'hike in march, on 2/4',
    'dinner friday 7',
    'bbq this weekend',
  ])('finds no start in "%s"', (text) => {
    expect(readText(text).startDate).toBeUndefined();
  });
});
