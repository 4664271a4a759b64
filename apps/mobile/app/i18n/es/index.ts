import type { en } from "../en"
import type { Translation } from "../types"
import { assessment } from "./assessment"
import { common } from "./common"
import { home } from "./home"
import { product } from "./product"
import { results } from "./results"
import { settings } from "./settings"
import { units } from "./units"

export const es: Translation<typeof en> = {
  assessment,
  common,
  home,
  product,
  results,
  settings,
  units,
}
