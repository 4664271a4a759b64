import type { units as english } from "../en/units"
import type { Translation } from "../types"

export const units: Translation<typeof english> = {
  label: "Unidades",
  system: { metric: "Métricas", us: "EE. UU." },
  decimalSeparator: ",",
  symbol: { cm: "cm", in: "pulg", ft: "pies", kg: "kg", lb: "lb" },
  name: { cm: "centímetros", in: "pulgadas", ft: "pies", kg: "kilogramos", lb: "libras" },
  feetAndInches: "%{feet} pies %{inches} pulg",
  spokenRange: { cm: "de %{min} a %{max} centímetros", in: "de %{min} a %{max} pulgadas" },
  spokenLength: {
    cm: { one: "%{value} centímetro", other: "%{value} centímetros" },
    in: { one: "%{value} pulgada", other: "%{value} pulgadas" },
  },
}
