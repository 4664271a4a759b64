import { getNetworkStateAsync, NetworkStateType } from "expo-network"

/**
 * Queries on every call, because expo-network's listener can stay at "offline". An unknown state
 * counts as online, so that the request itself decides.
 */
export async function isOnline(): Promise<boolean> {
  const state = await getNetworkStateAsync().catch(() => null)
  // Android reports a failed query as UNKNOWN with isConnected=false.
  if (!state || state.type === NetworkStateType.UNKNOWN) return true
  return state.isConnected !== false && state.isInternetReachable !== false
}
