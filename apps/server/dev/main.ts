import { runDevServer } from "./runDevServer"
import { runCommand } from "../src/processLifecycle"

runCommand(() => runDevServer(process.env))
