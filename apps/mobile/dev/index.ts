import { registerApp } from "@/registerApp"

import { createBrowserServices } from "./createBrowserServices"

registerApp(createBrowserServices())
