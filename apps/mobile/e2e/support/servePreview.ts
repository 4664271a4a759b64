import { createServer } from "node:http"
import path from "node:path"

import sirv from "sirv"

import { PREVIEW_PORT } from "./environment"

const exportDirectory = path.join(__dirname, "../../dev/dist")

createServer(sirv(exportDirectory, { etag: true })).listen(PREVIEW_PORT, "127.0.0.1")
