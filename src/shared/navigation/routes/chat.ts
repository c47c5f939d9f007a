export type ChatRoutes = { Chat: { chatId: string } };
