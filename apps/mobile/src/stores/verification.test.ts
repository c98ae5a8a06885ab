import { expect, test } from '@jest/globals';
import { MINUTE } from '@rigdeck/contract';
import { aChallenge } from '@/testing/fake-server';
import { nextVerification, startVerification, stepOf } from './verification';

const refused = (code, details = {}) => ({ type: 'refused', refusal: { code, ...details } });
const asked = refused('authenticator_required');
const wrongInApp = { fields: { authenticatorCode: 'Wrong.' } };
const lock = { retryAfterS: 900 };

test.each([
  ['signIn', 9, 'code', [refused('wrong_code'), refused('network')]],
  ['signIn', 10, 'codeExpired', []],
  ['signIn', 0, 'codeExpired', [asked, refused('wrong_code', { challengeState: 'code_expired' })]],
  [
    'signIn',
    0,
    'code',
    [refused('wrong_code', { challengeState: 'code_expired' }), { type: 'resent' }],
  ],
  ['signIn', 0, 'code', [refused('rate_limited', { retryAfterS: 30 })]],
  ['signIn', 0, 'authenticator', [asked, refused('wrong_code', wrongInApp), refused('network')]],
  ['signIn', 14, 'locked', [refused('account_locked', lock)]],
  ['signIn', 15, 'codeExpired', [asked, refused('wrong_code', { ...wrongInApp, ...lock })]],
  ['signIn', 15, 'codeExpired', [asked, refused('account_locked', lock)]],
  ['signIn', 0, 'resetRequired', [refused('wrong_code', { resetRequired: true })]],
  ['signIn', 0, 'resetRequired', [refused('password_reset_required')]],
  ['signIn', 0, 'code', [{ type: 'notMeRefused', refusal: { code: 'network' } }]],
  ['register', 0, 'registrationEnded', [refused('challenge_ended', { challengeState: 'ended' })]],
  ['newCountry', 0, null, [refused('wrong_code', { challengeState: 'ended' })]],
])('a %s is after %i minutes at %s (case %#)', (reason, minutes, step, events) => {
  const facts = { challenge: aChallenge(), email: 'owner@example.com', reason, attemptId: '' };
  const last = events.reduce(
    (before, event) => nextVerification(before, event, 0),
    startVerification(facts, 0),
  );
  expect(last && stepOf(last, minutes * MINUTE)).toBe(step);
});
