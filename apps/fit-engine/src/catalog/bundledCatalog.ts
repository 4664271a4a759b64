import catalogJson from "./catalog.json"
import type { SourcedModel } from "./types"

// JSON imports widen literal types. test/catalog.test.ts validates the file against this type.
export const bundledCatalog = catalogJson as SourcedModel[]
