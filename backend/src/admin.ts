import { randomBytes } from 'node:crypto';
import { emailSchema } from '@smart-trainer/core/account/auth';
import {
  ENTITLEMENT_STATUSES,
  PRO_PERIODS,
  type Entitlement,
  type EntitlementStatus,
  type ProPeriod,
} from '@smart-trainer/core/account/entitlement';
import { Option, type Command } from 'commander';
import { hashPassword } from './auth/passwords';
import type { Database, Db } from './database/database';
import { OperatorError } from './failures';
import { grantPro, setProStatus } from './models/entitlements';
import { endAllSessions } from './models/sessions';
import { findUserByEmail, setPasswordHash, withAccount, type UserRow } from './models/users';

const describePro = (email: string, { period, status, expiresAt }: Entitlement) =>
  status === 'expired'
    ? `${email}: Pro has expired.`
    : `${email}: Pro (${period}, ${status}) until ${expiresAt}.`;

async function resetPassword(db: Db, { id, email }: UserRow) {
  const password = randomBytes(10).toString('hex');
  const hash = await hashPassword(password);
  await withAccount(db, id, async (tx) => {
    await setPasswordHash(tx, id, hash);
    await endAllSessions(tx, id);
  });
  return `${email} is signed out everywhere. New password: ${password}`;
}

export function addAdminCommands(admin: Command, openDatabase: () => Promise<Database>) {
  async function forRider(typedEmail: string, task: (db: Db, user: UserRow) => Promise<string>) {
    const { db, close } = await openDatabase();
    try {
      const email = emailSchema.safeParse(typedEmail).data;
      const user = email && (await findUserByEmail(db, email));
      if (!user) throw new OperatorError(`No account has the email ${typedEmail}.`);
      console.log(await task(db, user));
    } finally {
      await close();
    }
  }

  admin
    .command('grant-pro <email>')
    .description('give a rider Pro for one period from now')
    .addOption(new Option('--period <period>').choices(PRO_PERIODS).default('monthly'))
    .action((typedEmail: string, { period }: { period: ProPeriod }) =>
      forRider(typedEmail, async (db, { id, email }) =>
        describePro(email, await grantPro(db, id, period, new Date())),
      ),
    );

  admin
    .command('set-pro <email>')
    .description("set the status of a rider's Pro")
    .addOption(new Option('--status <status>').choices(ENTITLEMENT_STATUSES).makeOptionMandatory())
    .action((typedEmail: string, { status }: { status: EntitlementStatus }) =>
      forRider(typedEmail, async (db, { id, email }) =>
        describePro(email, await setProStatus(db, id, status, new Date())),
      ),
    );

  admin
    .command('reset-password <email>')
    .description('print a new password for a rider, and sign them out everywhere')
    .action((typedEmail: string) => forRider(typedEmail, resetPassword));
}
