import { registerApp } from "@/registerApp"
import { createNativeServices } from "@/services/createNativeServices"

registerApp(createNativeServices())
