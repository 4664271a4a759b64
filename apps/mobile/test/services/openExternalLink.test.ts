import { getNetworkStateAsync } from "expo-network"

import { openExternalLink } from "@/services/links/openExternalLink"
import { isOnline } from "@/services/network/isOnline"

jest.mock("expo-network", () => ({
  ...jest.requireActual("expo-network"),
  getNetworkStateAsync: jest.fn(async () => ({})),
}))

test.each(["http://example.com", "javascript:alert(1)", "tel:123", " https://example.com"])(
  "%j is not opened",
  async (url) => {
    const openUrl = jest.fn()
    expect(await openExternalLink({ isOnline, openUrl }, url)).toBe("failed")
    expect(openUrl).not.toHaveBeenCalled()
  },
)

test("the network state is queried on each tap, and an unknown state counts as online", async () => {
  const services = { isOnline, openUrl: jest.fn() }
  getNetworkStateAsync.mockResolvedValueOnce({ isConnected: false })
  expect(await openExternalLink(services, "https://example.com")).toBe("offline")
  expect(await openExternalLink(services, "https://example.com")).toBeNull()
  expect(services.openUrl).toHaveBeenCalledTimes(1)
})

test("a query that failed on Android counts as online", async () => {
  getNetworkStateAsync.mockResolvedValueOnce({ type: "UNKNOWN", isConnected: false })
  expect(await isOnline()).toBe(true)
})

test("a rejection from the system is reported", async () => {
  const openUrl = jest.fn().mockRejectedValue(new Error("No activity handles the intent"))
  expect(await openExternalLink({ isOnline, openUrl }, "https://example.com")).toBe("failed")
})
