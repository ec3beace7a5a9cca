import { quickBoard } from './support/boards';
import { test } from './support/test';

async function centreOf(target) {
  const { x, y, width, height } = await target.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

test('each touch counts once, and one that slides off a half not at all', async ({
  page,
  context,
}) => {
  const board = await quickBoard(page);
  for (const team of 'AAABA') await board.half(team).tap();
  await board.undoButton.tap();
  await board.expectScore(3, 1);

  const screen = await context.newCDPSession(page);
  const touch = (type, ...touchPoints) =>
    screen.send('Input.dispatchTouchEvent', { type, touchPoints });
  await touch('touchStart', await centreOf(board.half('A')));
  await touch('touchMove', await centreOf(board.statusLine));
  await touch('touchEnd');
  await board.play('B');
  await board.expectScore(3, 2);
});
