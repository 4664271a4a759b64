import { randomUUID } from "node:crypto"

export const createCredentials = () => ({
  email: `ana.${randomUUID().slice(0, 8)}@example.com`,
  password: "violet staircase 41",
})

export function createCloudResult(
  userId,
  createdAt = "2026-11-14T12:00:00.000Z",
  topVariantIds = [],
) {
  const targets = [
    { position: "side", minCm: 12, maxCm: 15, midCm: 13.5 },
    { position: "back", minCm: 6, maxCm: 9, midCm: 7.5 },
  ]
  return { id: randomUUID(), userId, createdAt, summary: { targets, topVariantIds } }
}
