import { expect, test } from 'vitest';
import { Followers } from '@/server/db/followers';

test('a follower belongs to the account that it named last, and to no other', () => {
  const followers = new Followers();
  const [phone, room] = [followers.add('phone'), followers.add('room'), followers.add('stranger')];
  room.account('club');
  phone.account('club');
  phone.account('league');

  expect([...followers.of('club')]).toEqual(['room']);
  expect([...followers.of('league')]).toEqual(['phone']);
  expect([...followers.all].sort()).toEqual(['phone', 'room', 'stranger']);
});

test('one that stopped while its account was looked up stays stopped', () => {
  const followers = new Followers();
  const phone = followers.add('phone');
  phone.stop();
  phone.account('club');

  expect([...followers.all, ...followers.of('club')]).toEqual([]);
});
