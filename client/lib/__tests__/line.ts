import { once } from "node:events";
import { connect, createServer } from "node:net";

import { onTestFinished } from "vitest";

/** The network between one device and the test's own server, to be cut at any point. */
export async function openLine(serverUrl) {
  const sockets = new Set();
  const line = {
    isUp: true,
    /** The next request that matches gets through, but its answer does not. */
    loseReplyTo: null,
    /** The connection breaks after this many more bytes from the device. */
    bytesLeft: Infinity,
    onBreak: () => {},
    requests: [],
    bytesSent: 0,
    dropConnections: () => sockets.forEach((socket) => socket.destroy()),
    down() {
      line.isUp = false;
      line.dropConnections();
    },
    up: () => (line.isUp = true),
  };

  const relay = createServer({ noDelay: true }, (device) => {
    if (!line.isUp) return device.destroy();
    const server = connect({ port: Number(new URL(serverUrl).port), host: "127.0.0.1", noDelay: true });
    let losesReply = false;
    for (const [socket, other] of [
      [device, server],
      [server, device],
    ]) {
      sockets.add(socket);
      socket.on("error", () => {}).on("close", () => (sockets.delete(socket), other.destroy()));
    }
    device.on("data", (bytes) => {
      const request = /^([A-Z]+ \/\S*) HTTP/.exec(bytes.toString("latin1", 0, 300))?.[1];
      if (request) line.requests.push(request);
      if (request && line.loseReplyTo?.test(request)) [losesReply, line.loseReplyTo] = [true, null];
      server.write(bytes.subarray(0, line.bytesLeft));
      line.bytesSent += Math.min(bytes.length, line.bytesLeft);
      line.bytesLeft -= bytes.length;
      if (line.bytesLeft > 0) return;
      line.bytesLeft = Infinity;
      device.destroy();
      line.onBreak();
    });
    server.on("data", (bytes) => (losesReply ? server.destroy() : device.write(bytes)));
  });
  await once(relay.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => {
    line.down();
    relay.close();
  });
  return Object.assign(line, { url: `http://127.0.0.1:${relay.address().port}` });
}
