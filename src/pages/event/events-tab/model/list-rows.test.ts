import { buildListRows } from './list-rows';

const NOW_MS = Date.parse('2027-06-15');

function createEvent(id, startAt, endAt, status = 'published') {
  return { id, startAt, endAt, status };
}

const household = createEvent('household', '2027-01-01', '2027-12-31');
const august = createEvent('august', '2027-08-01', '2027-08-03');
const cancelled = createEvent('cancelled', '2027-06-16', '2027-07-20', 'cancelled');
const july = createEvent('july', '2027-07-01', '2027-07-03');
const idea = createEvent('idea', '2027-06-20', '2027-06-21', 'draft');
const june = createEvent('june', '2027-06-14', '2027-06-17');
const may = createEvent('may', '2027-05-01', '2027-05-03');

function listRowNames(events) {
  return buildListRows({ events }, NOW_MS).map((row) => `${row.kind} ${row.key}`);
}

it('puts the live event first and each other event in its section', () => {
  expect(listRowNames([household, august, cancelled, july, idea, june, may])).toEqual([
    'hero june',
    'heading upcoming',
    'event july',
    'event august',
    'heading ongoing',
    'event household',
    'heading draft',
    'event idea',
    'heading past',
    'event cancelled',
    'event may',
  ]);
});

it('prefers the next event to an ongoing one as the hero', () => {
  expect(listRowNames([household, august, july])[0]).toBe('hero july');
});

it('has no hero if every event is past', () => {
  expect(listRowNames([may])).toEqual(['heading past', 'event may']);
});
