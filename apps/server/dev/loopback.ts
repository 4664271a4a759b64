import { once } from "node:events"
import type { AddressInfo, Server } from "node:net"

export const LOOPBACK_HOST = "127.0.0.1"

/** Resolves to the bound port, which the system chooses when `port` is 0. */
export async function listenOnLoopback(server: Server, port = 0): Promise<number> {
  await once(server.listen(port, LOOPBACK_HOST), "listening")
  return (server.address() as AddressInfo).port
}
