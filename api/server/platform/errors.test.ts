import { DrizzleQueryError } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { describeForLog } from './errors';

test.for([
  ['550 <ivan@zavod.ru>: no such user', '550 <[address]>: no such user'],
  ['Bad phone +7 (912) 345-67-89', 'Bad phone +[number]'],
  ['inn 7707083893, code 123456', 'inn [number], code [number]'],
  [`Bearer ${'aB3-'.repeat(11)} expired`, 'Bearer [token] expired'],
  ['Unexpected token in "Иванов И. И., ул. Мира" at 5', 'Unexpected token in "[text]" at 5'],
  ['connect ECONNREFUSED 127.0.0.1:5432', 'connect ECONNREFUSED 127.0.0.1:5432'],
])('the log has %j as %j', ([message, logged]) => {
  const described = describeForLog(new Error(message));
  expect(described.message).toBe(logged);
  expect(described.stack).toMatch(/^\s+at /);
});

test('a failed query is logged without its parameters', () => {
  const error = new DrizzleQueryError('select $1', ['Ivanov'], new Error('Connection terminated'));
  expect(describeForLog(error).message).toBe('Connection terminated');
  expect(JSON.stringify(describeForLog(error))).not.toContain('Ivanov');
});
