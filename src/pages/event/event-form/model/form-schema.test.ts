import { eventFormSchema } from './form-schema';

const values = {
  title: 'Songkran',
  type: 'other',
  origin: { label: 'Bangkok', lat: 13.75, lng: 100.5 },
  meetup: null,
  startDate: '2027-04-13',
  startTime: '09:00',
  endDate: '2027-04-13',
  endTime: '18:00',
  timezone: 'Asia/Bangkok',
  capacity: '',
  currency: 'EUR',
  isPaid: false,
  price: '',
  plan: { days: [], agenda: [] },
};

it("reads the times on the wall clock of the event's time zone", () => {
  expect(eventFormSchema.parse(values)).toMatchObject({
    startAt: '2027-04-13T02:00:00.000Z',
    endAt: '2027-04-13T11:00:00.000Z',
  });
});

it('reads a price with a decimal comma', () => {
  expect(eventFormSchema.parse({ ...values, isPaid: true, price: '86,40' }).priceMinor).toBe(8640);
});

it('ignores the price of a free event', () => {
  expect(eventFormSchema.parse({ ...values, price: 'abc' }).priceMinor).toBe(0);
});

it.each([
  ['title', { title: '  ' }],
  ['title', { title: 'x'.repeat(81) }],
  ['origin', { origin: null }],
  ['endDate', { endTime: '08:59' }],
  ['timezone', { timezone: 'Mars/Olympus' }],
  ['capacity', { capacity: '0' }],
  ['capacity', { capacity: '501' }],
  ['capacity', { capacity: '2.5' }],
  ['price', { isPaid: true, price: '0' }],
  ['price', { isPaid: true, price: 'abc' }],
])('reports the field %s for %j', (expectedField, overrides) => {
  const { error } = eventFormSchema.safeParse({ ...values, ...overrides });

  expect(error.issues.map((issue) => issue.path)).toEqual([[expectedField]]);
});
