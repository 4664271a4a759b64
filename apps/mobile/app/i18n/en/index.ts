import { about } from "./about"
import { account } from "./account"
import { assessment } from "./assessment"
import { cloudResults } from "./cloudResults"
import { common } from "./common"
import { fitTools } from "./fitTools"
import { followUps } from "./followUps"
import { help } from "./help"
import { home } from "./home"
import { photo } from "./photo"
import { product } from "./product"
import { results } from "./results"
import { savedFits } from "./savedFits"
import { settings } from "./settings"
import { storage } from "./storage"
import { units } from "./units"

export const en = {
  about,
  account,
  assessment,
  cloudResults,
  common,
  fitTools,
  followUps,
  help,
  home,
  photo,
  product,
  results,
  savedFits,
  settings,
  storage,
  units,
}
