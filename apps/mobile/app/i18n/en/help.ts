export const help = {
  title: "Help",
  loading: "Loading help",
  connection: "Help needs a connection",
} as const
