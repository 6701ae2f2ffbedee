import { expect, test } from 'vitest';
import { signUpSchema } from './auth';
import { supersedes } from './conflict';
import { creditsLeft, monthKeyOf } from './credits';
import { FREE_ENTITLEMENT, isLocked } from './entitlement';

const now = new Date('2027-01-31T23:59:59.999Z');
const nextMonth = new Date('2027-02-01T00:00:00Z');

test('the higher version wins, then the later time', () => {
  const held = { version: 2, updatedAt: '2027-01-06T10:00:00Z' };
  expect(supersedes({ version: 3, updatedAt: '2020-01-01T00:00:00Z' }, held)).toBe(true);
  expect(supersedes({ version: 1, updatedAt: '2030-01-01T00:00:00Z' }, held)).toBe(false);
  expect(supersedes({ version: 2, updatedAt: '2027-01-06T10:00:01Z' }, held)).toBe(true);
  expect(supersedes(held, held)).toBe(false);
});

test('credits turn at midnight UTC and do not carry over', () => {
  const credits = { monthKey: monthKeyOf(now), createdUsed: 12, editsUsed: 0, freeCreatedUsed: 0 };
  expect(credits.monthKey).toBe('2027-01');
  expect(creditsLeft(credits, 'createdUsed', now)).toBe(18);
  expect(creditsLeft(credits, 'createdUsed', nextMonth)).toBe(30);
});

test('only Pro workouts lock, and grace keeps them open until it expires', () => {
  const grace = {
    ...FREE_ENTITLEMENT,
    tier: 'pro',
    status: 'grace',
    expiresAt: nextMonth.toISOString(),
  };
  expect(isLocked('pro_coach', grace, now)).toBe(false);
  expect(isLocked('pro_coach', grace, nextMonth)).toBe(true);
  expect(isLocked('pro_coach', { ...grace, status: 'expired' }, now)).toBe(true);
  expect(isLocked('pro_coach', FREE_ENTITLEMENT, now)).toBe(true);
  expect(isLocked('free_coach', FREE_ENTITLEMENT, now)).toBe(false);
});

test('email ignores case and stray spaces', () => {
  const { email } = signUpSchema.parse({
    email: ' Rider@Example.COM\r\n',
    password: 'long enough',
  });
  expect(email).toBe('rider@example.com');
});
