// Loaded into every server that a test starts. The server ends with its test, and may reach loopback only.
import net from 'node:net';

process.on('disconnect', () => process.kill(process.pid, 'SIGKILL'));
process.channel?.unref();

const LOOPBACK = ['127.0.0.1', '::1', 'localhost'];
const { connect } = net.Socket.prototype;

net.Socket.prototype.connect = function (...args) {
  const [first, second] = args.flat();
  const host = typeof first === 'object' ? first.host : typeof second === 'string' && second;
  if (host && !LOOPBACK.includes(host)) {
    console.error(`The server tried to connect to ${host}`);
    process.exit(70);
  }
  return connect.apply(this, args);
};
