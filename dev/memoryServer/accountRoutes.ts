import {setPassword} from './authRoutes';
import {HttpError} from './HttpError';
import type {MemoryAccount} from './MemoryAccount';
import {
  parseInput,
  passwordChangeSchema,
  recoveryCodeSchema,
  seenUnlocksSchema,
  settingsSchema,
} from './requestSchemas';
import {NO_CONTENT, type Routes, type SessionContext} from './Route';

function verifyPassword(account: MemoryAccount, password: string): void {
  if (account.password === null) {
    throw new HttpError('password_not_set');
  }
  if (account.password !== password) {
    throw new HttpError('wrong_password');
  }
}

export const accountRoutes: Routes<SessionContext> = {
  'POST /auth/refresh': ({accounts, session}) => ({
    status: 200,
    body: accounts.issueToken(session),
  }),

  'POST /auth/signout': ({session}) => {
    session.isRevoked = true;
    return NO_CONTENT;
  },

  'PUT /account/password': ({account, accounts, body, session}) => {
    const {currentPassword, newPassword} = parseInput(
      passwordChangeSchema,
      body,
    );
    verifyPassword(account, currentPassword);
    setPassword(account, newPassword);
    accounts.revokeSessions(account, session);
    return NO_CONTENT;
  },

  'POST /account/recovery-code': ({account, body, createUuid}) => {
    verifyPassword(
      account,
      parseInput(recoveryCodeSchema, body).currentPassword,
    );
    account.recoveryCode = createUuid()
      .replace(/-/g, '')
      .toUpperCase()
      .match(/.{4}/g)!
      .slice(0, 5)
      .join('-');
    return {status: 200, body: {recoveryCode: account.recoveryCode}};
  },

  'DELETE /account': ({account}) => {
    account.isDeleted = true;
    return NO_CONTENT;
  },

  'GET /settings': ({account}) => ({status: 200, body: account.settings}),

  'PUT /settings': ({account: {settings}, body}) => {
    const changes = parseInput(settingsSchema, body);
    settings.autoLocation = changes.autoLocation ?? settings.autoLocation;
    settings.notifications = changes.notifications ?? settings.notifications;
    settings.timezone = changes.timezone ?? settings.timezone;
    return {status: 200, body: settings};
  },

  'GET /book': ({account, now}) => ({status: 200, body: account.getBook(now)}),

  'POST /unlocks/seen': ({account, body}) => {
    const {achievementIds} = parseInput(seenUnlocksSchema, body);
    for (const unlock of account.unlocks) {
      unlock.seen ||= achievementIds.includes(unlock.achievementId);
    }
    return NO_CONTENT;
  },
};
