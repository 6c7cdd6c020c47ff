import { Transform } from 'node:stream';
import { MessageChannel } from 'node:worker_threads';

/** Far more than the streams further on can hold while they apply backpressure. */
const inUseBytes = 4 * 1024 * 1024;

// Memory that is transferred to a closed port is freed at once.
const { port1: nowhere } = new MessageChannel();
nowhere.close();

/**
 * Passes a file on, and frees each chunk once it is long gone: the garbage collector would let 32 MB
 * of them pile up. Whatever reads from it must write the chunks out, not keep them.
 */
export function freeSpentChunks(): Transform {
  const recent: ArrayBuffer[] = [];
  let recentBytes = 0;

  return new Transform({
    transform(chunk: Buffer<ArrayBuffer>, _encoding, passOn) {
      const ownsItsMemory = chunk.length === chunk.buffer.byteLength;
      if (ownsItsMemory) {
        while (recentBytes > inUseBytes) {
          const oldest = recent.shift() as ArrayBuffer;
          recentBytes -= oldest.byteLength;
          nowhere.postMessage(null, [oldest]);
        }
        recent.push(chunk.buffer);
        recentBytes += chunk.length;
      }
      passOn(null, chunk);
    },
  });
}
