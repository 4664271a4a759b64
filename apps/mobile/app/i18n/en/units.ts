export const units = {
  label: "Units",
  system: { metric: "Metric", us: "US" },
  decimalSeparator: ".",
  symbol: { cm: "cm", in: "in", ft: "ft", kg: "kg", lb: "lb" },
  name: { cm: "centimeters", in: "inches", ft: "feet", kg: "kilograms", lb: "pounds" },
  feetAndInches: "%{feet} ft %{inches} in",
  spokenRange: { cm: "%{min} to %{max} centimeters", in: "%{min} to %{max} inches" },
  spokenLength: {
    cm: { one: "%{value} centimeter", other: "%{value} centimeters" },
    in: { one: "%{value} inch", other: "%{value} inches" },
  },
} as const
