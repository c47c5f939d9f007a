import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';

import { and, desc, eq, ne } from 'drizzle-orm';
import sharp from 'sharp';

import type { ServerContext } from '../../src/context.ts';
import { dayjs } from '../../src/dates.ts';
import { messages } from '../../src/db/tables/chats.ts';
import { users } from '../../src/db/tables/users.ts';
import { verificationRequests } from '../../src/db/tables/verification.ts';
import { createUpload } from '../../src/modules/media/service.ts';
import { storeUploadContent } from '../../src/modules/media/upload-content.ts';
import { reportMessage } from '../../src/modules/moderation/service.ts';
import { submitVerification } from '../../src/modules/verification/service.ts';
import demo from './demo.json' with { type: 'json' };

const APPLICANTS = [
  {
    displayName: 'Tomás',
    legalName: 'Tomás Ferreira Lima',
    payoutNote: 'Bank transfer before each ride. I refund to the same account within a week.',
    ageHours: 52,
  },
  {
    displayName: 'Anke',
    legalName: 'Anke Vogelsang',
    payoutNote: 'Cash at the studio, with a receipt.',
    ageHours: 3,
  },
];

function drawSpecimenDocument(legalName: string): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1000" height="630" font-family="sans-serif">
    <rect width="1000" height="630" fill="#E3EDF5"/>
    <rect width="1000" height="120" fill="#34488A"/>
    <text x="50" y="78" font-size="44" font-weight="bold" fill="#FFFFFF">SPECIMEN ID</text>
    <rect x="50" y="170" width="290" height="400" rx="20" fill="#BFD0EE"/>
    <circle cx="195" cy="320" r="78" fill="#566FB4"/>
    <path d="M75 570a120 145 0 0 1 240 0z" fill="#566FB4"/>
    <text x="390" y="225" font-size="46" font-weight="bold" fill="#1E2C5C">${legalName}</text>
    <path d="M402 310h420M402 390h300M402 470h480M402 550h220" stroke="#BFD0EE" stroke-width="26" stroke-linecap="round"/>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

async function seedVerificationRequests(context: ServerContext): Promise<void> {
  for (const { displayName, ageHours, ...details } of APPLICANTS) {
    const userId = randomUUID();
    const documentKey = randomUUID();
    const document = await drawSpecimenDocument(details.legalName);
    await context.db.insert(users).values({ id: userId, displayName });
    await createUpload(context, userId, {
      id: documentKey,
      purpose: 'idDocument',
      mime: 'image/jpeg',
      bytes: document.length,
    });
    await storeUploadContent(context, userId, documentKey, { stream: Readable.from(document) });
    await submitVerification(context, userId, { ...details, id: randomUUID(), documentKey });
    await context.db
      .update(verificationRequests)
      .set({ createdAt: dayjs().subtract(ageHours, 'hour').toISOString() })
      .where(eq(verificationRequests.userId, userId));
  }
}

async function seedReports(context: ServerContext): Promise<void> {
  const reporterId = demo.users.leo.id;
  const rows = await context.db
    .select({ id: messages.id })
    .from(messages)
    .where(
      and(
        eq(messages.chatId, demo.events.extremes.chatId),
        eq(messages.kind, 'text'),
        ne(messages.senderId, reporterId),
      ),
    )
    .orderBy(desc(messages.sequence))
    .limit(2);
  for (const [index, { id }] of rows.entries()) {
    await reportMessage(context, reporterId, id, { reason: index === 0 ? 'other' : 'spam' });
  }
}

/** Fills both staff queues. */
export async function seedAccounts(context: ServerContext): Promise<void> {
  await seedVerificationRequests(context);
  await seedReports(context);
}
