/** @server none */
import { postVideo } from '@/src/api/chat';
import { api } from '@/src/api/client';

test('an upload may take minutes, and times out only after 15 s without progress', async () => {
  jest.useFakeTimers();
  const post = jest
    .spyOn(api, 'post')
    .mockImplementation(
      (url, form, { signal }) => new Promise((_, reject) => signal.addEventListener('abort', reject)),
    );
  const onProgress = jest.fn();
  const outcome = postVideo('package.json', { signal: new AbortController().signal, onProgress }).catch(
    (error) => error,
  );
  await jest.advanceTimersByTimeAsync(0);
  const { signal, timeout, onUploadProgress } = post.mock.lastCall[2];

  for (let tenth = 1; tenth <= 9; tenth++) {
    await jest.advanceTimersByTimeAsync(14_000);
    onUploadProgress({ progress: tenth / 10 });
  }
  expect([signal.aborted, timeout]).toEqual([false, 0]);
  expect(onProgress).toHaveBeenLastCalledWith(0.9);

  await jest.advanceTimersByTimeAsync(15_000);
  expect(await outcome).toMatchObject({ message: 'The upload stalled.', refused: false });
});
