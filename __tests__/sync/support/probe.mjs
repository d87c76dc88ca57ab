// Loaded into the server's process, so that a test can set its clock and read its memory and its count of fsync calls.
import fs from 'node:fs';

const realNow = Date.now;
const { fsyncSync } = fs;
let fsyncs = 0;
fs.fsyncSync = (descriptor) => (fsyncs++, fsyncSync(descriptor));

process.on('message', ({ clockAheadMs }) => {
  Date.now = () => realNow() + clockAheadMs;
  process.send({ memoryBytes: process.memoryUsage.rss(), fsyncs });
});
// The server must neither outlive a test that crashed nor be kept alive by this channel.
process.on('disconnect', () => process.exit(1));
process.channel.unref();
