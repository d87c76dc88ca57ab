// Loaded into the server's process, so that a test can set its clock and read its memory.
const realNow = Date.now;

process.on('message', ({ clockAheadMs }) => {
  Date.now = () => realNow() + clockAheadMs;
  process.send(process.memoryUsage.rss());
});
// The server must neither outlive a test that crashed nor be kept alive by this channel.
process.on('disconnect', () => process.exit(1));
process.channel.unref();
