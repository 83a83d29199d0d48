// The library mirrors Node's sockets, so Node's own stand in for it, on loopback only.
const net = require('node:net');

exports.createConnection = jest.fn(({ host, port }, onConnect) => {
  if (host !== '127.0.0.1') throw new Error(`Tests connect to loopback only, not to ${host}.`);
  return net.createConnection({ host, port, noDelay: true }, onConnect);
});
