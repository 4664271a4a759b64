import { account } from "./account"
import { assessment } from "./assessment"
import { cloudResults } from "./cloudResults"
import { common } from "./common"
import { help } from "./help"
import { home } from "./home"
import { photo } from "./photo"
import { product } from "./product"
import { results } from "./results"
import { settings } from "./settings"
import { units } from "./units"

export const en = {
  account,
  assessment,
  cloudResults,
  common,
  help,
  home,
  photo,
  product,
  results,
  settings,
  units,
}
