import { createRequiredContext } from "@/utils/createRequiredContext"

import type { AppServices } from "./appServices"

export const [ServicesContext, useServices] = createRequiredContext<AppServices>("ServicesContext")
