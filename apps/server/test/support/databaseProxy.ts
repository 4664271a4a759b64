import { connect, createServer } from "node:net"

import { Client } from "pg"

import { listenOnLoopback, LOOPBACK_HOST } from "../../dev/loopback"

/** A loopback TCP proxy in front of PostgreSQL, whose connections a test can cut or stall. */
export async function startDatabaseProxy(databaseUrl) {
  const { host, port, user, password, database } = new Client(databaseUrl)
  const target = host.startsWith("/") ? { path: `${host}/.s.PGSQL.${port}` } : { host, port }
  const sockets = new Set()
  const proxy = {
    /** Returns "forward", "discard" or "disconnect" for each chunk sent to PostgreSQL. */
    filterChunk: () => "forward",
  }
  const server = createServer((client) => {
    const upstream = connect(target)
    const closeSockets = () => [client, upstream].forEach((socket) => socket.destroy())
    for (const socket of [client, upstream]) {
      sockets.add(socket.on("error", closeSockets).on("close", closeSockets))
    }
    upstream.pipe(client)
    client.on("data", async (chunk) => {
      const action = await proxy.filterChunk(chunk)
      if (action === "forward") upstream.write(chunk)
      if (action === "disconnect") closeSockets()
    })
  })
  const proxyPort = await listenOnLoopback(server)
  const credentials = [user, password ?? ""].map(encodeURIComponent).join(":")
  return Object.assign(proxy, {
    url: `postgres://${credentials}@${LOOPBACK_HOST}:${proxyPort}/${database}`,
    start: () => listenOnLoopback(server, proxyPort),
    stop() {
      server.close()
      for (const socket of sockets) socket.destroy()
    },
  })
}
