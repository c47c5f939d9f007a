import { createFormValues } from './form-values';

afterEach(() => jest.useRealTimers());

it.each(['00:05', '17:31', '23:55'])(
  "dates a new expense by the phone's calendar day at %s",
  (time) => {
    jest.useFakeTimers({ now: new Date(`2027-07-03T${time}`) });

    expect(createFormValues([], 'user-1', 'EUR').date).toBe('2027-07-03');
  },
);
