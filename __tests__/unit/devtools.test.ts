import { PassThrough } from 'node:stream';
import { COMMAND_TIMEOUT_MS, connect } from '~/desktop/chromium/devtools';

test('an unanswered command rejects, and only the browser’s own means that it hangs', async () => {
  jest.useFakeTimers();
  const onHang = jest.fn();
  const { browser, openSession } = connect(new PassThrough(), new PassThrough(), onHang);
  for (const [hangs, session] of [openSession('page'), browser].entries()) {
    const outcome = session.send('Browser.getVersion').catch(({ message }) => message);
    await jest.advanceTimersByTimeAsync(COMMAND_TIMEOUT_MS);
    expect([await outcome, onHang.mock.calls.length]).toEqual(['The web engine does not answer.', hangs]);
  }
});
