/** The screens that the capture opens online, each with a text from its cached data. */
export const CACHED_SCREENS = [
  { path: '/', text: 'Alps road trip' },
  { path: '/chats', text: 'Alps road trip' },
  { path: '/expenses', text: /€60\.00/ },
  { path: '/profile', text: 'Mira' },
  { path: '/profile/sign-in-methods', text: /@example\.com/ },
  { path: '/groups', text: 'Climbers' },
  { path: '/events/:eventId', text: 'Alps road trip' },
  { path: '/events/:eventId/plan', text: /Dachau/ },
  { path: '/events/:eventId/participants', text: 'Jonas' },
  { path: '/events/:eventId/invite', text: /wayfolk\.example\/join/ },
  { path: '/events/:eventId/expenses', text: 'Group total €120.00' },
  { path: '/events/:eventId/settle-up', text: /€30\.00/ },
  { path: '/events/:eventId/spending', text: /€120\.00/ },
  { path: '/events/:eventId/map', text: 'Jonas' },
  { path: '/events/:eventId/summary', text: /740 m/ },
  { path: '/chats/:chatId', text: 'The hut code is 4711' },
];

export function buildPath(pathPattern, { eventId, chatId }) {
  return pathPattern.replace(':eventId', eventId).replace(':chatId', chatId);
}
