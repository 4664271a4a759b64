import type { AccountServices } from "@/services/account/accountServices"

export function createBrowserAccountServices(): AccountServices {
  return {}
}
